import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SkyEvent } from '@/domain/sky/skyEvent';
import type { CloudOutlook } from '@/domain/skyView/cloudOutlook';
import { isCalendarEvent } from '@/domain/skyView/eventList';
import { spacing } from '@/styles/tokens';
import type { Translate } from '@/translations/translate';

import { Pill } from '../Pill';

export type PillContent = ComponentProps<typeof Pill>;

const OUTLOOK_STYLES = {
  good: { icon: 'checkmark-circle', tone: 'success' },
  fair: { icon: 'cloudy-night', tone: 'warning' },
  poor: { icon: 'cloud', tone: 'neutral' },
} satisfies Record<CloudOutlook, Partial<PillContent>>;

function getVisibilityPill(t: Translate, event: SkyEvent): PillContent {
  if (isCalendarEvent(event))
    return { text: t('sky.calendarEvent'), icon: 'calendar', tone: 'info' };
  if (event.visibleHere) return { text: t('sky.visible'), icon: 'eye', tone: 'success' };
  return { text: t('sky.notVisible'), icon: 'eye-off' };
}

/** Returns the event's visibility and, if there is one, its cloud outlook. */
export function listEventPills(
  t: Translate,
  event: SkyEvent,
  outlook: CloudOutlook | undefined,
): PillContent[] {
  const outlookPills = outlook
    ? [{ text: t(`sky.clouds.${outlook}`), ...OUTLOOK_STYLES[outlook] }]
    : [];
  return [getVisibilityPill(t, event), ...outlookPills];
}

export function EventPills({ pills }: { pills: PillContent[] }): ReactElement {
  return (
    <View style={styles.pills}>
      {pills.map((pill) => (
        <Pill key={pill.text} {...pill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
