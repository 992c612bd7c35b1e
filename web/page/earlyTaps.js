/** Taps made before the app is ready. A control is identified by its accessible name. */

export const findControl = (label, appRoot) =>
  appRoot.querySelector(`[role][aria-label="${CSS.escape(label)}"]`);

/** Returns a function that lists the waiting taps' labels. One that leaves the screen comes last. */
export function recordTaps(firstView) {
  const listTappedButtons = () => [...firstView.querySelectorAll('button[aria-busy]')];
  const isNavigation = (button) => button.dataset.tapGroup === 'navigation';

  function cancelTaps(tapGroup) {
    for (const button of listTappedButtons())
      if (button.dataset.tapGroup === tapGroup) button.removeAttribute('aria-busy');
  }

  firstView.addEventListener('input', () => cancelTaps('navigation'));
  firstView.addEventListener('click', ({ target }) => {
    const button = target.closest('button');
    if (!button) return;
    const { tapGroup, shareText } = button.dataset;
    // A share sheet opens only during a user gesture. Closing it rejects.
    if (shareText && navigator.share) {
      navigator.share({ text: shareText }).catch(() => {});
      return;
    }
    cancelTaps(tapGroup);
    for (const element of [button, firstView]) element.setAttribute('aria-busy', 'true');
  });

  return () =>
    listTappedButtons()
      .sort((first, second) => isNavigation(first) - isNavigation(second))
      .map((button) => button.getAttribute('aria-label'));
}

/** Presses the app's control once it has mounted, unless the user presses something else first. */
export function replayTap(label, appRoot) {
  const observer = new MutationObserver(pressControl);
  const stopWaiting = () => observer.disconnect();

  function pressControl() {
    const control = findControl(label, appRoot);
    if (!control) return;
    stopWaiting();
    control.click();
  }

  observer.observe(appRoot, { childList: true, subtree: true });
  for (const type of ['pointerdown', 'keydown'])
    window.addEventListener(type, stopWaiting, { once: true, capture: true });
  pressControl();
}
