import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '../AppText';

interface ArtTextProps extends Omit<AppTextProps, 'color' | 'variant' | 'maxFontScale'> {
  size: number;
  /** A color value. */
  color?: string;
}

/** Lettering that is part of a picture: it follows neither the theme nor a larger font scale. */
export function ArtText({ color = '#FFFFFF', style, ...textProps }: ArtTextProps): ReactElement {
  return (
    <AppText
      variant="title"
      maxFontScale={1}
      numberOfLines={1}
      android_hyphenationFrequency="none"
      style={[{ color, letterSpacing: 0 }, style]}
      {...textProps}
    />
  );
}
