import { findControl } from './earlyTaps';

/** Gives the app's field of the same name the text, focus and selection of `input`. */
export function transferInput(input, appRoot) {
  const appInput = findControl(input.getAttribute('aria-label'), appRoot);
  if (!appInput) return;
  const { value, selectionStart, selectionEnd } = input;
  if (input === document.activeElement) appInput.focus();
  if (!value) return;
  // React ignores an input event that follows an assignment to `value`.
  appInput.setRangeText(value);
  appInput.dispatchEvent(new Event('input', { bubbles: true }));
  appInput.setSelectionRange(selectionStart, selectionEnd);
}

export function transferScrollPosition(firstView, appRoot) {
  const scrolledArea = [...firstView.querySelectorAll('main')].find(
    ({ scrollTop }) => scrollTop > 0,
  );
  if (!scrolledArea) return;
  [...appRoot.querySelectorAll('div')]
    .find((element) => getComputedStyle(element).overflowY === 'auto')
    ?.scrollBy(0, scrolledArea.scrollTop);
}
