import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/themes';
import { fontFamilies, textVariants, type FontWeight, type TextVariant } from '@/styles/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Replaces the variant's font size; the line height follows in proportion. */
  size?: number;
  /** Replaces the variant's limit on the system font scale. */
  maxFontScale?: number;
}

/**
 * The app's only text primitive. It applies the font scale from `useDisplay`, so text and the
 * layouts that depend on that scale always change in the same render.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  weight = textVariants[variant].weight,
  align,
  size = textVariants[variant].fontSize,
  maxFontScale = textVariants[variant].maxFontScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useDisplay();
  const { fontSize, lineHeight, letterSpacing } = textVariants[variant];
  const scaledSize = size * Math.min(fontScale, maxFontScale);
  const variantStyle: TextStyle = {
    color: colors[color],
    fontFamily: fontFamilies[weight],
    fontSize: scaledSize,
    lineHeight: Math.round((scaledSize * lineHeight) / fontSize),
    letterSpacing,
    textAlign: align,
    textTransform: variant === 'label' ? 'uppercase' : undefined,
  };
  return (
    <Text
      // The phone has one heading level; ARIA requires the level to be explicit.
      aria-level={textProps.role === 'heading' ? 1 : undefined}
      allowFontScaling={false}
      android_hyphenationFrequency={fontScale > 1 ? 'normal' : 'none'}
      style={[variantStyle, style]}
      {...textProps}
    />
  );
}
