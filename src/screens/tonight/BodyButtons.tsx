import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BODY_COLORS } from '@/art/skyView/palette';
import { AppText } from '@/components/AppText';
import { TouchableSurface } from '@/components/Surface';
import type { SkyBody } from '@/domain/skyView/skyBodies';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';
import { describeBody } from '@/translations/skyTexts';

interface BodyButtonsProps {
  bodies: SkyBody[];
  onSelect(body: SkyBody): void;
}

/** One button for each body in the sky, also for those outside the view. */
export function BodyButtons({ bodies, onSelect }: BodyButtonsProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  if (bodies.length === 0) {
    return (
      <AppText variant="detail" color="textMuted" align="center" style={styles.emptyText}>
        {t('sky.tonight.noBodies')}
      </AppText>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.buttons}
    >
      {bodies.map((appearance) => (
        <TouchableSurface
          key={appearance.body}
          label={describeBody(localizer, appearance)}
          onPress={() => onSelect(appearance)}
          style={styles.button}
        >
          <View style={[styles.dot, { backgroundColor: BODY_COLORS[appearance.body] }]} />
          <AppText variant="detail" weight="medium" maxFontScale={1.6}>
            {t(`sky.bodies.${appearance.body}`)}
          </AppText>
        </TouchableSurface>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  emptyText: { padding: spacing.md },
  buttons: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  dot: { width: 9, height: 9, borderRadius: radii.round },
});
