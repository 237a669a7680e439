import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { drawDayNightGlobe } from '@/art/skyView/drawDayNightGlobe';
import { LabelledValue } from '@/components/sky/LabelledValue';
import { NightTheme } from '@/components/sky/NightTheme';
import { Surface } from '@/components/Surface';
import { computeWorldDaylight } from '@/domain/world/worldDaylight';
import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSkyTime } from '@/state/useSkyTime';
import { spacing } from '@/styles/tokens';

const ENTRIES = [
  { name: 'sunrise', icon: 'partly-sunny', iconColor: '#FDE047' },
  { name: 'overhead', icon: 'sunny', iconColor: '#FBBF24' },
  { name: 'polarDay', icon: 'infinite', iconColor: '#FB923C' },
  { name: 'polarNight', icon: 'moon', iconColor: '#A78BFA' },
] as const;

const MAX_GLOBE_SIZE = 200;

/** The width of the entries and the card's padding, at the default text size. */
const TEXT_WIDTH = 198;

export function WorldDaylightCard(): ReactElement {
  const { t, formatContent } = useLocalizer();
  const { isLargeText, fontScale } = useDisplay();
  const contentWidth = useContentWidth();
  const time = useSkyTime();
  const daylight = useMemo(() => computeWorldDaylight(time), [time]);
  const globe = useMemo(() => drawDayNightGlobe(daylight.overhead, daylight.sunrise), [daylight]);
  const globeSize = Math.min(
    MAX_GLOBE_SIZE,
    contentWidth - (isLargeText ? 0 : TEXT_WIDTH * fontScale),
  );
  const entries = ENTRIES.flatMap((entry) => {
    const point = daylight[entry.name];
    return point
      ? { ...entry, label: t(`world.${entry.name}`), value: formatContent(point, 'name') }
      : [];
  });

  return (
    <NightTheme>
      <Surface
        accessible
        role="group"
        aria-label={entries.map(({ label, value }) => `${label}: ${value}`).join('. ')}
        style={[styles.card, !isLargeText && styles.row]}
      >
        <DrawingView drawing={globe} width={globeSize} height={globeSize} />
        <View style={[styles.entries, isLargeText && styles.fullWidth]}>
          {entries.map(({ name, ...entry }) => (
            <LabelledValue key={name} {...entry} />
          ))}
        </View>
      </Surface>
    </NightTheme>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, padding: spacing.md, backgroundColor: '#0C1440' },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  entries: { flexShrink: 1, gap: spacing.sm },
  fullWidth: { alignSelf: 'stretch' },
});
