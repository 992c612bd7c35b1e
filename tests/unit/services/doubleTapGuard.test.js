import { createDoubleTapGuard } from '../../../src/utils/createDoubleTapGuard';

const createEvent = (fields) => ({
  nativeEvent: { pageX: 100, pageY: 100, timeStamp: 0, ...fields },
  preventDefault() {
    this.defaultPrevented = true;
  },
});

function touchControl(guard, controlKey, fields) {
  const event = createEvent(fields);
  guard.rootViewProps.onTouchStartCapture(event);
  return guard.acceptPress(controlKey, event);
}

function createGuardAfterTouch() {
  const guard = createDoubleTapGuard();
  touchControl(guard, 'first');
  return guard;
}

test.each([
  ['another control at the same point', 'second', { timeStamp: 150 }, false],
  ['another control at both limits', 'second', { timeStamp: 500, pageX: 124 }, false],
  ['another control, with a click count of 1', 'second', { timeStamp: 150, detail: 1 }, false],
  ['the same control', 'first', { timeStamp: 150 }, true],
  ['another control after the interval', 'second', { timeStamp: 501 }, true],
  ['another control at another point', 'second', { timeStamp: 150, pageX: 125 }, true],
])('a second touch on %s', (_, controlKey, fields, isAccepted) => {
  expect(touchControl(createGuardAfterTouch(), controlKey, fields)).toBe(isAccepted);
});

test.each([
  ['a double click', { detail: 2 }, false],
  ['a single click', { detail: 1 }, true],
  ['a key', { detail: 0 }, true],
  ['a screen reader', { pageX: undefined, pageY: undefined }, true],
])('%s on another control, without a touch', (_, fields, isAccepted) => {
  expect(createGuardAfterTouch().acceptPress('second', createEvent(fields))).toBe(isAccepted);
});

test('an ignored tap does not extend the interval', () => {
  const guard = createGuardAfterTouch();
  const results = [200, 400, 600].map((timeStamp) => touchControl(guard, 'second', { timeStamp }));
  expect(results).toEqual([false, false, true]);
});

test('only a second tap is withheld from fields, gestures and switches', () => {
  const guard = createGuardAfterTouch();
  for (const detail of [2, 1]) {
    const event = createEvent({ detail });
    guard.rootViewProps.onMouseDown(event);
    expect(Boolean(event.defaultPrevented)).toBe(detail === 2);
    expect(guard.isSecondTapInProgress()).toBe(detail === 2);
  }
});
