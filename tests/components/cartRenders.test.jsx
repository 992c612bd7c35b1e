import { fireEventAsync } from '@testing-library/react-native';
import { act, screen } from 'expo-router/testing-library';

import { CART_LINES, createCartStorage } from './support/cartStorage';
import { renderApp } from './support/renderApp';

const mockRenderedNames = new Set();

// A line's root is a Column, so the Profiler reports a render of the line or of any part of it.
jest.mock('../../src/components/ui/Layout', () => {
  const { Profiler } = jest.requireActual('react');
  const actual = jest.requireActual('../../src/components/ui/Layout');
  const recordRender = (name) => name && mockRenderedNames.add(name);
  return {
    ...actual,
    Column: (props) => (
      <Profiler id={props.role === 'listitem' ? props['aria-label'] : ''} onRender={recordRender}>
        <actual.Column {...props} />
      </Profiler>
    ),
  };
});

async function listRenderedLines(buttonName) {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  mockRenderedNames.clear();
  await fireEventAsync.press(screen.getByRole('button', { name: buttonName }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return [...mockRenderedNames];
}

test('stepping, editing or removing a cart line renders no other line', async () => {
  const name = CART_LINES[1].productName;
  renderApp('/cart', { storage: createCartStorage() });
  await screen.findByRole('button', { name: `تعديل ${name}` });

  expect(await listRenderedLines(`زيادة كمية ${name}`)).toEqual([name]);
  expect(await listRenderedLines(`تعديل ${name}`)).toEqual([name]);
  await fireEventAsync.changeText(screen.getByLabelText('الكمية'), '35');
  expect(await listRenderedLines('حفظ التعديل')).toEqual([name]);
  expect(screen.getByLabelText(`كمية ${name}`)).toHaveDisplayValue('35');
  expect(await listRenderedLines(`حذف ${name}`)).toEqual([]);
  expect(screen.queryByText(name)).toBeNull();
});
