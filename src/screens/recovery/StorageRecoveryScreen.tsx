import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useStorageRecovery, type LoadFailure } from '@/state/useStorageStatus';

import { RecoveryLayout } from './RecoveryLayout';

export function StorageRecoveryScreen({ failure }: { failure: LoadFailure }): ReactElement {
  const { t } = useLocalizer();
  const { retryLoad, continueWithoutInvalidValues } = useStorageRecovery();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  useAnnouncement(hasRetryFailed ? t('recovery.retryFailed') : null);

  async function handleRetry(): Promise<void> {
    setHasRetryFailed(false);
    await retryLoad();
    // A successful load has unmounted this screen.
    setHasRetryFailed(true);
  }

  return (
    <RecoveryLayout>
      <EmptyState
        expression="worried"
        badgeIcon="albums"
        title={t(`recovery.${failure}.title`)}
        message={t(`recovery.${failure}.message`)}
      >
        {hasRetryFailed && (
          <Notice tone="warning" icon="alert-circle" text={t('recovery.retryFailed')} />
        )}
        <Button icon="refresh" label={t('common.retry')} onPress={handleRetry} />
        {failure === 'invalidOther' && (
          <Button
            variant="secondary"
            label={t('recovery.continueWithout')}
            onPress={continueWithoutInvalidValues}
          />
        )}
        {failure === 'invalidAlbum' && (
          <Button
            variant="secondary"
            label={t('recovery.newAlbum.title')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </EmptyState>
      {isConfirming && (
        <ConfirmationSheet
          title={t('recovery.newAlbum.title')}
          first={{
            question: t('recovery.newAlbum.question'),
            message: t('recovery.newAlbum.message'),
            confirmLabel: t('recovery.newAlbum.confirm'),
          }}
          second={{
            question: t('recovery.newAlbum.finalQuestion'),
            message: t('recovery.newAlbum.finalMessage'),
            confirmLabel: t('recovery.newAlbum.finalConfirm'),
          }}
          onConfirm={continueWithoutInvalidValues}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </RecoveryLayout>
  );
}
