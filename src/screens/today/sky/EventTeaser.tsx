import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import { EventPills, listEventPills } from '@/components/sky/EventPills';
import { EventThumbnail } from '@/components/sky/EventThumbnail';
import { TouchableSurface } from '@/components/Surface';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { findCloudOutlook } from '@/domain/skyView/cloudOutlook';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useForecast } from '@/state/useForecast';
import { useToday } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { spacing } from '@/styles/tokens';
import { formatEventName, formatEventTiming } from '@/translations/skyTexts';

export function EventTeaser({ title, event }: { title: string; event: SkyEvent }): ReactElement {
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const navigation = useNavigation();
  const { timezone } = usePlace();
  const today = useToday();
  const outlook = findCloudOutlook(event, useForecast());

  const name = formatEventName(localizer, event);
  const timing = formatEventTiming(localizer, event, { today, timezone });
  const pills = outlook ? listEventPills(localizer.t, event, outlook) : [];

  return (
    <TouchableSurface
      label={`${title}: ${[name, timing, ...pills.map(({ text }) => text)].join(', ')}`}
      onPress={() =>
        navigation.navigate('EventDetail', { eventId: event.id, date: event.packDate })
      }
      style={[styles.teaser, !isLargeText && styles.row]}
    >
      <EventThumbnail event={event} />
      <View style={!isLargeText && layoutStyles.fill}>
        <AppText variant="label" color="primary">
          {title}
        </AppText>
        <AppText weight="medium" maxFontScale={1.75}>
          {name}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {timing}
        </AppText>
        {outlook && <EventPills pills={pills} />}
      </View>
      {!isLargeText && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </TouchableSurface>
  );
}

const styles = StyleSheet.create({
  teaser: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
});
