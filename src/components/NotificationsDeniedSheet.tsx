import type { ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Sheet } from './Sheet';

interface NotificationsDeniedSheetProps {
  onOpenSystemSettings(): void;
  onClose(): void;
}

export function NotificationsDeniedSheet({
  onOpenSystemSettings,
  onClose,
}: NotificationsDeniedSheetProps): ReactElement {
  const { t } = useLocalizer();

  function openSystemSettings(): void {
    onClose();
    onOpenSystemSettings();
  }

  return (
    <Sheet title={t('reminders.title')} onClose={onClose}>
      <EmptyState
        expression="curious"
        badgeIcon="notifications-off"
        title={t('reminders.deniedTitle')}
        message={t('reminders.deniedMessage')}
      >
        <Button
          icon="settings-outline"
          label={t('common.openSystemSettings')}
          onPress={openSystemSettings}
        />
      </EmptyState>
    </Sheet>
  );
}
