import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';

// Two lines of a field's error.
const ERROR_HEIGHT = 48;

const getFocusedInput = () =>
  Platform.OS === 'web'
    ? TextInput.State.currentlyFocusedField()
    : TextInput.State.currentlyFocusedInput();

/**
 * Returns ScrollView props that keep its focused input and that input's error in view when the
 * keyboard or a notice shrinks it. The platforms ignore a footer that covers `footerOverlap` of it.
 */
export function useFocusedInputScroll(footerOverlap) {
  const scrollRef = useRef(null);
  const heightRef = useRef(Infinity);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    const heightLoss = heightRef.current - layout.height;
    heightRef.current = layout.height;
    const input = getFocusedInput();
    const scrollView = scrollRef.current;
    if (heightLoss <= 0 || !input || !scrollView?.contains(input)) return;
    const [inputRect, viewportRect, contentRect] = [
      input,
      scrollView,
      scrollView.getInnerViewRef(),
    ].map((element) => element.getBoundingClientRect());
    // The user had scrolled away from it.
    if (inputRect.top > viewportRect.bottom + heightLoss) return;
    // An input that is taller than the viewport keeps its top edge visible.
    const distance = Math.min(
      inputRect.bottom + ERROR_HEIGHT + footerOverlap - viewportRect.bottom,
      inputRect.top - viewportRect.top,
    );
    if (distance > 0)
      scrollView.scrollTo({ y: viewportRect.top - contentRect.top + distance, animated: false });
  }

  return { ref: scrollRef, onLayout: revealFocusedInput };
}
