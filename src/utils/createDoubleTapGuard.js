/** Detects the second tap of a double tap, so that it activates no control but that of the first. */
const MAX_INTERVAL_MS = 500;
// About half a touch target, so that quick taps on adjacent controls are separate taps.
const MAX_DISTANCE = 24;

/** Uses the event's own time, because rendering the first tap's result delays the second's handler. */
function readTap({ nativeEvent }) {
  const { pageX, pageY } = nativeEvent.changedTouches?.[0] ?? nativeEvent;
  const timeMs = nativeEvent.timestamp ?? nativeEvent.timeStamp;
  return { pageX, pageY, timeMs };
}

export function createDoubleTapGuard() {
  let lastPress = null;
  let hasTouchSinceLastPress = false;
  let secondTapDeadlineMs = 0;

  /**
   * A browser counts mouse clicks in `detail`, by the system's double-click setting. A key or a
   * screen reader's click has no touch and no count above 1.
   */
  function isSecondTap(event) {
    if (!lastPress || !(hasTouchSinceLastPress || event.nativeEvent.detail > 1)) return false;
    const { pageX, pageY, timeMs } = readTap(event);
    return (
      timeMs - lastPress.timeMs <= MAX_INTERVAL_MS &&
      Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) <= MAX_DISTANCE
    );
  }

  function startTap(event) {
    secondTapDeadlineMs = isSecondTap(event) ? Date.now() + MAX_INTERVAL_MS : 0;
  }

  return {
    /** Handlers for the root view, which the events of every screen and Modal reach. */
    rootViewProps: {
      onTouchStartCapture(event) {
        hasTouchSinceLastPress = true;
        startTap(event);
      },
      // A browser would focus the field, or select the text, that is now under the pointer.
      onMouseDown(event) {
        startTap(event);
        if (isSecondTap(event)) event.preventDefault();
      },
    },
    /** Returns whether `event` may activate the control `controlKey`, and if so records the press. */
    acceptPress(controlKey, event) {
      if (!event?.nativeEvent) return true;
      if (isSecondTap(event) && controlKey !== lastPress.controlKey) return false;
      lastPress = { controlKey, ...readTap(event) };
      hasTouchSinceLastPress = false;
      return true;
    },
    /** For a gesture or a switch, whose handler receives no press event. */
    isSecondTapInProgress: () => Date.now() < secondTapDeadlineMs,
  };
}
