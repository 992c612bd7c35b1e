/** The base of every control: it dims and springs to PRESSED_SCALE while pressed. */
import { useState } from 'react';
import { Animated, Pressable } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { animationDriver, PRESSED_SCALE } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const KEY_HANDLED_ROLES = ['link', 'checkbox', 'radio', 'tab'];
const DISABLED_OPACITY = 0.5;

function createPressAnimation() {
  const progress = new Animated.Value(0);
  const interpolateTo = (pressedValue, restValue = 1) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [restValue, pressedValue] });
  const springTo = (toValue) => () =>
    Animated.spring(progress, { toValue, speed: 40, bounciness: 4, ...animationDriver }).start();
  return {
    opacityStyle: { opacity: interpolateTo(0.8) },
    // Once the native driver has set a view's opacity, a static opacity no longer reaches the view.
    disabledStyle: { opacity: interpolateTo(DISABLED_OPACITY, DISABLED_OPACITY) },
    scaleStyle: { transform: [{ scale: interpolateTo(PRESSED_SCALE) }] },
    handlePressIn: springTo(1),
    handlePressOut: springTo(0),
  };
}

export function PressableScale({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  const [animation] = useState(createPressAnimation);

  // react-native-web presses on Space only for the button role, and never on Enter for a link.
  function pressOnKey(event) {
    if (event.key !== (role === 'link' ? 'Enter' : ' ') || isDisabled) return;
    event.preventDefault();
    if (!event.repeat) pressableProps.onPress?.(event);
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onKeyDown={KEY_HANDLED_ROLES.includes(role) ? pressOnKey : undefined}
      onPressIn={animation.handlePressIn}
      onPressOut={animation.handlePressOut}
      style={[
        style,
        isDisabled ? animation.disabledStyle : animation.opacityStyle,
        !isMotionReduced && animation.scaleStyle,
      ]}
      {...pressableProps}
    />
  );
}
