import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setAlpha } from '@/art/drawing';
import { GROUND_COLOR } from '@/art/skyView/palette';
import type { SkyLabel } from '@/art/skyView/skyLabels';
import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/styles/tokens';

import { AppText } from '../AppText';

/** Gives every label color a contrast ratio of 4.5:1 even over white. */
const BACKING_ALPHA = 0.74;

/** A label's width is an estimate, so its text may exceed it by this much without wrapping. */
const TEXT_OVERFLOW = 16;

/** Text over a drawing of the sky, hidden from screen readers; `describeScene` names the picture. */
export const SkyLabels = memo(function SkyLabels({ labels }: { labels: SkyLabel[] }): ReactElement {
  const { isStrongContrast } = useTheme();
  const backgroundColor = isStrongContrast ? GROUND_COLOR : setAlpha(GROUND_COLOR, BACKING_ALPHA);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {labels.map(({ text, color, fontSize, weight, needsBacking, bounds }) => {
        const [left, top, width, height] = bounds;
        const hasBacking = needsBacking || isStrongContrast;
        return (
          <View
            key={text}
            style={[styles.label, { left, top, width, height }, hasBacking && { backgroundColor }]}
          >
            <AppText
              variant="caption"
              size={fontSize}
              maxFontScale={1}
              weight={weight}
              align="center"
              style={{ color, width: width + TEXT_OVERFLOW }}
            >
              {text}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
});
