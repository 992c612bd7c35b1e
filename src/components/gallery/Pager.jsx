/**
 * Pages that advance from right to left. They move by transforms, which no platform mirrors,
 * whereas a right-to-left ScrollView reports its offset differently on each.
 */
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

// Distances are fractions of the page width.
const MIN_DRAG_DISTANCE = 0.05;
const MIN_PROJECTED_DISTANCE = 0.2;
const PROJECTION_SECONDS = 0.15;

/** `dragPages` is a worklet that takes the dragged distance; `releasePages` ends the drag. */
export function usePager({ index, pageCount, pageWidth, onIndexChange }) {
  const position = useSharedValue(index);

  useEffect(() => {
    position.set(withTiming(index));
  }, [index, position]);

  function dragPages(distance) {
    'worklet';
    position.set(clamp(index + distance / pageWidth, 0, pageCount - 1));
  }

  function releasePages({ velocityX }) {
    const distance = position.get() - index;
    const direction = Math.sign(distance);
    const projectedDistance = distance + (velocityX * PROJECTION_SECONDS) / pageWidth;
    const isPageTurn =
      distance * direction > MIN_DRAG_DISTANCE &&
      projectedDistance * direction > MIN_PROJECTED_DISTANCE;
    if (isPageTurn) onIndexChange(index + direction);
    else position.set(withTiming(index));
  }

  return { index, pageCount, pageWidth, position, dragPages, releasePages };
}

function Page({ pager: { index, pageWidth, position }, pageIndex, children }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - pageIndex) * pageWidth }],
  }));
  return (
    <Animated.View
      aria-hidden={pageIndex !== index}
      style={[StyleSheet.absoluteFill, styles.page, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Mounts the current page and its neighbors. */
export function Pager({ pager, renderPage }) {
  return [pager.index - 1, pager.index, pager.index + 1]
    .filter((pageIndex) => pageIndex >= 0 && pageIndex < pager.pageCount)
    .map((pageIndex) => (
      <Page key={pageIndex} pager={pager} pageIndex={pageIndex}>
        {renderPage(pageIndex)}
      </Page>
    ));
}

const styles = StyleSheet.create({ page: { overflow: 'hidden' } });
