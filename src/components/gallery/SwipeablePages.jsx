/** The gestures of Product Detail's images. A swipe pages; a tap or a pinch calls `onOpen`. */
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { doubleTapGuard } from '../../hooks/useGuardedPress';
import { Pager, usePager } from './Pager';

const PAN_ACTIVATION_RANGE = [-10, 10];

/** Takes the options of `usePager`. `renderPage(pageIndex, isCurrent)` renders one image. */
export function SwipeablePages({ renderPage, onOpen, ...pagerOptions }) {
  const pager = usePager(pagerOptions);
  const { dragPages, releasePages } = pager;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const openOnTap = () => !doubleTapGuard.isSecondTapInProgress() && onOpen();

  const gesture = Gesture.Race(
    Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX(PAN_ACTIVATION_RANGE)
      .onUpdate((event) => dragPages(event.translationX))
      .onEnd(({ velocityX }) => scheduleOnRN(releasePages, { velocityX })),
    Gesture.Pinch()
      .onUpdate((event) => scale.set(Math.max(1, event.scale)))
      .onEnd(() => {
        if (scale.get() > 1) scheduleOnRN(onOpen);
        scale.set(withTiming(1));
      }),
    Gesture.Tap()
      .maxDistance(PAN_ACTIVATION_RANGE[1])
      .onStart(() => scheduleOnRN(openOnTap)),
  );

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
          <Pager
            pager={pager}
            renderPage={(pageIndex) => renderPage(pageIndex, pageIndex === pager.index)}
          />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
