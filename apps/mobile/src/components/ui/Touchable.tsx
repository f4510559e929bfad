import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { motion } from '@/constants';
import { useReducedMotion } from '@/state/motion';
import { keyboardProps, NATIVE_DRIVER, pressFeedback } from './pressBehaviour';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Anything that can be pressed: a button unless given another `role`, with press feedback and keyboard use. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...rest
}: TouchableProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const [pressed] = useState(() => new Animated.Value(0));
  const ease = (toValue: number, duration: number): void =>
    Animated.timing(pressed, { toValue, duration, useNativeDriver: NATIVE_DRIVER }).start();
  const towards = (value: number): Animated.AnimatedInterpolation<number> =>
    pressed.interpolate({ inputRange: [0, 1], outputRange: [1, value] });

  return (
    <AnimatedPressable
      role={role}
      {...keyboardProps(role)}
      {...rest}
      onPress={(event) => {
        pressFeedback();
        onPress?.(event);
      }}
      onPressIn={(event) => {
        ease(1, motion.quick / 2);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        ease(0, motion.quick);
        onPressOut?.(event);
      }}
      style={[
        reducedMotion ? { opacity: towards(0.7) } : { transform: [{ scale: towards(motion.pressScale) }] },
        style,
      ]}
    />
  );
}
