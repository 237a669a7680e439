import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.5;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. For a row, one sentence with its values. */
  label: string;
  role?: Role;
  /** Use a value closer to 1 for a wide surface. */
  pressedScale?: number;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The app's only pressable primitive: it requires a name and springs when pressed. */
export function Touchable({
  label,
  role = 'button',
  pressedScale = 0.96,
  onPress,
  onPressIn,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { isReducedMotion } = useDisplay();
  // Lists mount many of these, and a natively driven value is cheaper to create than a worklet.
  const [pressProgress] = useState(() => new Animated.Value(0));
  const interpolatePress = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
    pressProgress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });

  function animatePress(toValue: number): void {
    Animated.spring(pressProgress, { toValue, speed: 40, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onPressIn={(event) => {
        animatePress(1);
        onPressIn?.(event);
      }}
      onPressOut={() => animatePress(0)}
      style={[
        style,
        {
          opacity: interpolatePress(
            pressableProps.disabled ? DISABLED_OPACITY : 1,
            PRESSED_OPACITY,
          ),
          transform: [{ scale: interpolatePress(1, isReducedMotion ? 1 : pressedScale) }],
        },
      ]}
      {...pressableProps}
    />
  );
}
