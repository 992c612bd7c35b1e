import { act, renderHook } from '@testing-library/react-native';

import { useSubscription } from '../../src/state/useSubscription';

test('a late result of a replaced subscription does not discard the current data', () => {
  const previousSubscribe = jest.fn();
  const { result, rerender } = renderHook(useSubscription, { initialProps: previousSubscribe });
  rerender((onData) => void onData('current'));
  const [onPreviousData] = previousSubscribe.mock.lastCall;
  act(() => void onPreviousData('previous'));
  expect(result.current).toMatchObject({ data: 'current', isLoading: false });
});
