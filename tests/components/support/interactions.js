/** User actions and fake-timer steps of the component tests. */
import { act, fireEventAsync, screen } from '@testing-library/react-native';

export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressControl(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Taps one point twice, 150 ms apart: first on the button `firstName`, then on `secondName`. */
export async function doubleTapControls(firstName, secondName) {
  for (const name of [firstName, secondName]) {
    const button = await screen.findByRole('button', { name });
    const event = { nativeEvent: { pageX: 100, pageY: 100, timestamp: Date.now() } };
    await fireEventAsync(button, 'touchStartCapture', event);
    await fireEventAsync.press(button, event);
    await advanceTime(150);
  }
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
