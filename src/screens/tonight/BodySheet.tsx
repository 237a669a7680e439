import { Body } from 'astronomy-engine';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { drawBodyPortrait } from '@/art/skyView/drawBodyPortrait';
import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import { SafetyNotice } from '@/components/SafetyNotice';
import { Sheet } from '@/components/Sheet';
import { EventPills, type PillContent } from '@/components/sky/EventPills';
import { getAltitudeBand } from '@/domain/skyView/directions';
import type { SkyBody } from '@/domain/skyView/skyBodies';
import { getLitFraction } from '@/domain/skyView/skyScene';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { radii, spacing } from '@/styles/tokens';
import type { Localizer } from '@/translations/localizer';
import { formatDirection } from '@/translations/skyTexts';

function listPills(localizer: Localizer, appearance: SkyBody): PillContent[] {
  const { t, formatQuantity } = localizer;
  const direction = formatDirection(localizer, appearance.azimuthDeg);
  const pills: PillContent[] = [
    { icon: 'compass', tone: 'info', text: t('sky.detail.look', { direction }) },
    {
      icon: 'hand-right',
      tone: 'info',
      text: t(`sky.altitudes.${getAltitudeBand(appearance.altitudeDeg)}`),
    },
  ];
  if (appearance.body !== Body.Moon) return pills;
  const percent = formatQuantity(100 * getLitFraction(appearance), 'percent');
  const trend = appearance.phaseDeg < 180 ? 'waxing' : 'waning';
  return [...pills, { icon: 'moon', text: t(`sky.tonight.${trend}`, { percent }) }];
}

interface BodySheetProps {
  appearance: SkyBody;
  onClose(): void;
}

export function BodySheet({ appearance, onClose }: BodySheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isLargeText } = useDisplay();
  const portrait = useMemo(() => drawBodyPortrait(appearance), [appearance]);
  return (
    <Sheet title={t(`sky.bodies.${appearance.body}`)} onClose={onClose}>
      <View style={[styles.summary, !isLargeText && styles.row]}>
        <View style={styles.portrait}>
          <DrawingView drawing={portrait} />
        </View>
        <AppText color="textSecondary" style={!isLargeText && layoutStyles.fill}>
          {t(`sky.bodyDescriptions.${appearance.body}`)}
        </AppText>
      </View>
      {appearance.body === Body.Sun ? (
        <SafetyNotice topic="sun" />
      ) : (
        <EventPills pills={listPills(localizer, appearance)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  portrait: { width: 104, height: 104, borderRadius: radii.card, overflow: 'hidden' },
});
