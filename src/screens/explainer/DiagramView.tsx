import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, MARKER_DIAMETER } from '@/art/diagrams/diagram';
import { loadDiagram } from '@/art/diagrams/loadDiagram';
import { DrawingView } from '@/art/DrawingView';
import { isSouthernHemisphere } from '@/domain/place/place';
import { useContentWidth } from '@/hooks/useDisplay';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { usePlace } from '@/state/usePlace';
import { radii } from '@/styles/tokens';

import { StepBadge } from './StepBadge';

const MIN_MARKER_SIZE = 24;

function MarkedDrawing({ explainerId }: { explainerId: string }): ReactElement {
  const scale = useContentWidth() / DIAGRAM_WIDTH;
  const isSouthern = isSouthernHemisphere(usePlace());
  const diagram = useMemo(
    () => ({
      width: DIAGRAM_WIDTH,
      height: DIAGRAM_HEIGHT,
      ...loadDiagram(explainerId, { isSouthernHemisphere: isSouthern }),
    }),
    [explainerId, isSouthern],
  );
  const size = Math.max(MIN_MARKER_SIZE, Math.round(MARKER_DIAMETER * scale));
  return (
    <>
      <DrawingView drawing={diagram} />
      {diagram.markers.map(([x, y], index) => (
        <StepBadge
          key={index}
          stepNumber={index + 1}
          size={size}
          style={[styles.marker, { left: x * scale - size / 2, top: y * scale - size / 2 }]}
        />
      ))}
    </>
  );
}

interface DiagramViewProps {
  explainerId: string;
  description: string;
}

export function DiagramView({ explainerId, description }: DiagramViewProps): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  return (
    <View
      accessible
      role="img"
      aria-label={t('explainer.diagram', { description })}
      style={[styles.frame, { backgroundColor: colors.inset }]}
    >
      {isAfterFirstFrame && <MarkedDrawing explainerId={explainerId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT,
    borderRadius: radii.featured,
    overflow: 'hidden',
  },
  marker: { position: 'absolute', borderWidth: 2, borderColor: '#FFFFFF' },
});
