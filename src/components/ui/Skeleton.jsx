/** Placeholders shown while content loads. */
import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { strings } from '../../i18n';
import { animationDriver } from '../../theme/motion';
import { Column } from './Layout';

export function SkeletonBlock({ height, style }) {
  const { colors, radii } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        isInteraction: false,
        ...animationDriver,
      });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={[{ height, opacity, borderRadius: radii.lg, backgroundColor: colors.tint }, style]}
    />
  );
}

export function SkeletonList({ rowCount = 4, rowHeight = 88 }) {
  return (
    <Column gap="gutter" role="progressbar" aria-label={strings.common.loading}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonBlock key={index} height={rowHeight} />
      ))}
    </Column>
  );
}
