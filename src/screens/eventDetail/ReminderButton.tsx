import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { NotificationsDeniedSheet } from '@/components/NotificationsDeniedSheet';
import { isSilentAt, planReminder } from '@/domain/reminders/reminder';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNow, useToday } from '@/state/useNow';
import { usePermissions } from '@/state/usePermissions';
import { usePlace } from '@/state/usePlace';
import { useReminders } from '@/state/useReminders';
import { useReminderToggle } from '@/state/useReminderToggle';
import { useSettings } from '@/state/useSettings';
import { spacing } from '@/styles/tokens';
import { formatMoment } from '@/translations/skyTexts';
import type { Translate } from '@/translations/translate';

function formatLead(t: Translate, leadMin: number): string {
  if (leadMin === 0) return t('sky.reminder.leadNone');
  if (leadMin * MINUTE_MS === DAY_MS) return t('sky.reminder.leadDay');
  return t('sky.reminder.leadHours', { count: leadMin / 60 });
}

/** Toggles the reminder and says when it fires or, while it is off, when it would. */
export function ReminderButton({ event }: { event: SkyEvent }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { timezone } = usePlace();
  const now = useNow();
  const today = useToday();
  const { reminderLeadMin } = useSettings();
  const areNotificationsDenied = usePermissions()?.notifications === 'denied';
  const { toggleReminder, deniedPrompt } = useReminderToggle();
  const reminder = useReminders().find(({ eventId }) => eventId === event.id);
  const isOn = reminder !== undefined;

  function describeSchedule(): string {
    const { fireAt, leadMin } = reminder ?? planReminder(event.peak, reminderLeadMin, now);
    if (isOn && areNotificationsDenied) return t('sky.reminder.blocked');
    if (fireAt <= now) return t('sky.reminder.sent');
    const time = formatMoment(localizer, fireAt, { today, timezone });
    const sentences = [t('sky.reminder.schedule', { time, lead: formatLead(t, leadMin) })];
    if (leadMin < reminderLeadMin) {
      sentences.push(t('sky.reminder.shortened', { lead: formatLead(t, reminderLeadMin) }));
    }
    if (isSilentAt(fireAt, timezone)) sentences.push(t('sky.reminder.silent'));
    return sentences.join(' ');
  }

  function handlePress(): void {
    playHaptic('light');
    void toggleReminder(event, !isOn);
  }

  return (
    <View style={styles.control}>
      <Button
        variant={isOn ? 'secondary' : 'primary'}
        icon={isOn ? 'checkmark-circle' : 'notifications'}
        label={t(isOn ? 'sky.reminder.isSet' : 'sky.reminder.set')}
        role="switch"
        aria-checked={isOn}
        onPress={handlePress}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {describeSchedule()}
      </AppText>
      {deniedPrompt && <NotificationsDeniedSheet {...deniedPrompt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.sm },
});
