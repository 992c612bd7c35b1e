/** A Pressable that dims and springs to PRESSED_SCALE, animated by the native driver. */
import { useState } from 'react';
import { Animated, Pressable } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import {
  animationDriver,
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  PRESSED_SCALE,
} from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

function createPressAnimation() {
  const progress = new Animated.Value(0);
  const interpolateTo = (pressedValue, restValue = 1) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [restValue, pressedValue] });
  const springTo = (toValue) => () =>
    Animated.spring(progress, { toValue, speed: 40, bounciness: 4, ...animationDriver }).start();
  return {
    opacityStyle: { opacity: interpolateTo(PRESSED_OPACITY) },
    // Once the native driver has set a view's opacity, a static opacity no longer reaches the view.
    disabledStyle: { opacity: interpolateTo(DISABLED_OPACITY, DISABLED_OPACITY) },
    scaleStyle: { transform: [{ scale: interpolateTo(PRESSED_SCALE) }] },
    handlePressIn: springTo(1),
    handlePressOut: springTo(0),
  };
}

export function FeedbackPressable({ style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  const [animation] = useState(createPressAnimation);
  return (
    <AnimatedPressable
      onPressIn={animation.handlePressIn}
      onPressOut={animation.handlePressOut}
      style={[
        style,
        pressableProps.disabled ? animation.disabledStyle : animation.opacityStyle,
        !isMotionReduced && animation.scaleStyle,
      ]}
      {...pressableProps}
    />
  );
}
