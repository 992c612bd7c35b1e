import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';

/**
 * Returns ScrollView props that keep its focused input `bottomClearance` above its bottom edge when
 * the keyboard shrinks it. Native scrolling does not account for a footer drawn over the content.
 */
export function useFocusedInputScroll(bottomClearance) {
  const scrollRef = useRef(null);

  function revealFocusedInput() {
    const input = TextInput.State.currentlyFocusedInput();
    const scrollView = scrollRef.current;
    if (!input || !scrollView?.contains(input)) return;
    const [inputRect, viewportRect, contentRect] = [
      input,
      scrollView,
      scrollView.getInnerViewRef(),
    ].map((element) => element.getBoundingClientRect());
    // An input that is taller than the viewport keeps its top edge visible.
    const distance = Math.min(
      inputRect.bottom + bottomClearance - viewportRect.bottom,
      inputRect.top - viewportRect.top,
    );
    if (distance > 0)
      scrollView.scrollTo({ y: viewportRect.top - contentRect.top + distance, animated: false });
  }

  return Platform.OS === 'web' ? null : { ref: scrollRef, onLayout: revealFocusedInput };
}
