import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { drawPrivacyIllustration } from '@/art/onboarding/privacyIllustration';

/** `size` is the width and height in points. */
export function PrivacyIllustration({ size }: { size: number }): ReactElement {
  const drawing = useMemo(() => drawPrivacyIllustration(), []);
  return <DrawingView drawing={drawing} width={size} height={size} style={styles.illustration} />;
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', flexShrink: 0 },
});
