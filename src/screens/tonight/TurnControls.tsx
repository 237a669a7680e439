import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { layoutStyles } from '@/components/layoutStyles';
import { COMPASS_STEP_DEG } from '@/domain/skyView/directions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';
import { formatDirection } from '@/translations/skyTexts';

interface TurnControlsProps {
  azimuthDeg: SharedValue<number>;
  initialAzimuthDeg: number;
  onTurn(azimuthDeg: number): void;
}

function roundToCompassPoint(azimuthDeg: number): number {
  'worklet';
  return Math.round(azimuthDeg / COMPASS_STEP_DEG) * COMPASS_STEP_DEG;
}

/** The direction of view, between the buttons that are the alternative to dragging. */
export function TurnControls(props: TurnControlsProps): ReactElement {
  const { azimuthDeg, initialAzimuthDeg, onTurn } = props;
  const localizer = useLocalizer();
  const { t } = localizer;
  const [facingDeg, setFacingDeg] = useState(roundToCompassPoint(initialAzimuthDeg));
  useAnimatedReaction(
    () => roundToCompassPoint(azimuthDeg.get()),
    (currentDeg, previousDeg) => {
      if (currentDeg !== previousDeg) scheduleOnRN(setFacingDeg, currentDeg);
    },
  );
  const facing = t('sky.tonight.facing', { direction: formatDirection(localizer, facingDeg) });
  useAnnouncement(facing);

  return (
    <View style={[layoutStyles.column, styles.row]}>
      <IconButton
        icon="arrow-undo"
        label={t('sky.tonight.turnLeft')}
        onPress={() => onTurn(facingDeg - COMPASS_STEP_DEG)}
      />
      <View style={layoutStyles.fill}>
        <AppText weight="bold" align="center" maxFontScale={1.5}>
          {facing}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center" maxFontScale={1.5}>
          {t('sky.tonight.hint')}
        </AppText>
      </View>
      <IconButton
        icon="arrow-redo"
        label={t('sky.tonight.turnRight')}
        onPress={() => onTurn(facingDeg + COMPASS_STEP_DEG)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
