/** A Pressable that dims and scales through CSS. In a browser, Animated renders on every frame. */
import { Pressable, StyleSheet } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { DISABLED_OPACITY, PRESSED_OPACITY, PRESSED_SCALE } from '../../theme/motion';

export function FeedbackPressable({ style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      style={({ pressed }) => [
        styles.transition,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  transition: {
    transitionProperty: 'transform',
    transitionDuration: '150ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.4, 0.6, 1)',
  },
  dimmed: { opacity: PRESSED_OPACITY },
  scaled: { transform: `scale(${PRESSED_SCALE})` },
  disabled: { opacity: DISABLED_OPACITY },
});
