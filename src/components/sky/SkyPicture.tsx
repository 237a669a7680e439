import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { drawSkyView } from '@/art/skyView/drawSkyView';
import { listSkyLabels } from '@/art/skyView/skyLabels';
import type { SkyView } from '@/art/skyView/skyView';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';

import { SkyLabels } from './SkyLabels';

interface SkyPictureProps {
  /** Compared by reference. */
  view: SkyView;
  maxMinorLabelCount?: number;
  /** The height of the area at the top that is kept free of labels. */
  topInset?: number;
}

export function SkyPicture({ view, maxMinorLabelCount, topInset }: SkyPictureProps): ReactElement {
  const { t } = useLocalizer();
  const { fontScale } = useDisplay();
  const drawing = useMemo(() => drawSkyView(view), [view]);
  const labels = useMemo(
    () => listSkyLabels(view, { t, fontScale, maxMinorLabelCount, topInset }),
    [view, t, fontScale, maxMinorLabelCount, topInset],
  );
  return (
    <View style={{ width: drawing.width, height: drawing.height }}>
      <DrawingView drawing={drawing} />
      <SkyLabels labels={labels} />
    </View>
  );
}
