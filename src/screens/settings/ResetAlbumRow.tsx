import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { LinkRow } from '@/components/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOwnedCards, useResetAlbum } from '@/state/useAlbum';

export function ResetAlbumRow(): ReactElement {
  const { t } = useLocalizer();
  const count = Object.keys(useOwnedCards()).length;
  const resetAlbum = useResetAlbum();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <LinkRow
        icon="trash"
        tone="danger"
        title={t('settings.reset.title')}
        detail={count === 0 ? t('settings.reset.empty') : t('settings.reset.detail', { count })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('settings.reset.title')}
          first={{
            question: t('settings.reset.question'),
            message: t('settings.reset.message'),
            confirmLabel: t('settings.reset.confirm'),
          }}
          second={{
            question: t('settings.reset.finalQuestion'),
            message: t('settings.reset.finalMessage'),
            confirmLabel: t('settings.reset.finalConfirm'),
          }}
          onConfirm={resetAlbum}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
