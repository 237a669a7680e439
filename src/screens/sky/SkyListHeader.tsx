import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { StaleOutlookNotice } from '@/components/sky/StaleOutlookNotice';
import { isPending } from '@/domain/reminders/reminder';
import { useContentWidth } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecast } from '@/state/useForecast';
import { useNow } from '@/state/useNow';
import { usePermissions } from '@/state/usePermissions';
import { usePlace } from '@/state/usePlace';
import { useReminders } from '@/state/useReminders';
import { useOpenSystemSettings } from '@/state/useSettings';
import { useCurrentNightEvents } from '@/state/useSkyEvents';
import { radii, spacing } from '@/styles/tokens';

import { estimateTonightCardHeight, TonightCard } from './TonightCard';

/** The featured card, and notices that apply to every row. */
export const SkyListHeader = memo(function SkyListHeader(): ReactElement {
  const { t } = useLocalizer();
  const width = useContentWidth();
  const { timezone } = usePlace();
  const now = useNow();
  const events = useCurrentNightEvents();
  const forecast = useForecast();
  const hasPendingReminder = useReminders().some((reminder) => isPending(reminder, now));
  const areNotificationsDenied = usePermissions()?.notifications === 'denied';
  const openSystemSettings = useOpenSystemSettings();

  return (
    <View style={styles.header}>
      {events ? (
        <TonightCard events={events} />
      ) : (
        <Skeleton height={estimateTonightCardHeight(width)} borderRadius={radii.featured} />
      )}
      <StaleOutlookNotice forecast={forecast} now={now} timezone={timezone} />
      {hasPendingReminder && areNotificationsDenied && (
        <Notice
          tone="warning"
          icon="notifications-off"
          text={t('sky.reminder.blocked')}
          action={{ label: t('common.openSystemSettings'), onPress: openSystemSettings }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
