import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/ListRow';
import { NotificationsDeniedSheet } from '@/components/NotificationsDeniedSheet';
import { MORNING_NOTICE_HOUR } from '@/domain/reminders/reminder';
import { REMINDER_LEADS_MIN } from '@/domain/settings/settings';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNotificationPermissionRequest } from '@/state/usePermissions';
import { useOpenSystemSettings, useSettings, useUpdateSettings } from '@/state/useSettings';

import { ChoiceRow } from './ChoiceRow';

export function RemindersSection(): ReactElement {
  const { t, formatHourOfDay } = useLocalizer();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const openSystemSettings = useOpenSystemSettings();
  const { requestPermission, isDenied, dismissDenial } = useNotificationPermissionRequest();

  async function setMorningNotice(morningNotice: boolean): Promise<void> {
    if (morningNotice && !(await requestPermission())) return;
    await updateSettings({ morningNotice, morningNoticeOffered: true });
  }

  return (
    <>
      <ListGroup title={t('reminders.title')}>
        <SwitchRow
          icon="sunny"
          tone="warning"
          title={t('settings.morningNotice.title')}
          detail={t('settings.morningNotice.detail', {
            time: formatHourOfDay(MORNING_NOTICE_HOUR),
          })}
          isOn={settings.morningNotice}
          onChange={setMorningNotice}
        />
        <ChoiceRow<number>
          label={t('settings.leadTime.title')}
          options={REMINDER_LEADS_MIN.map((value) => ({
            value,
            label: t(`settings.leadTime.minutes${value}`),
          }))}
          selectedValue={settings.reminderLeadMin}
          onSelect={(reminderLeadMin) => updateSettings({ reminderLeadMin })}
        />
      </ListGroup>
      {isDenied && (
        <NotificationsDeniedSheet
          onOpenSystemSettings={openSystemSettings}
          onClose={dismissDenial}
        />
      )}
    </>
  );
}
