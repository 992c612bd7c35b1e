/** User actions and fake-timer steps of the component tests. */
import { act, fireEventAsync, screen } from '@testing-library/react-native';

export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressControl(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
