import { DomainError } from '@marmar/domain';
import { act, renderHook } from '@testing-library/react-native';

import { ErrorReporterProvider } from '../../src/state/errorReporting';
import { useFetch } from '../../src/state/useFetch';

function renderFetch(initialKey) {
  const fetches = [];
  const view = renderHook(
    (key) =>
      useFetch(key, () => new Promise((resolve, reject) => fetches.push({ resolve, reject }))),
    { initialProps: initialKey, wrapper: ErrorReporterProvider },
  );
  return { ...view, fetches };
}

test('fetches once per truthy key and ignores the late result of a replaced key', async () => {
  const { result, rerender, fetches } = renderFetch(null);
  ['first', 'first', 'second'].forEach((key) => rerender(key));
  expect(fetches).toHaveLength(2);
  expect(result.current.isLoading).toBe(true);

  await act(async () => fetches[1].resolve('current'));
  await act(async () => fetches[0].resolve('late'));
  expect(result.current).toMatchObject({ data: 'current', error: null, isLoading: false });
});

test('keeps the last data when the next fetch fails, until a retry succeeds', async () => {
  const error = new DomainError('unreachable', 'fetch failed');
  const { result, rerender, fetches } = renderFetch('first');
  await act(async () => fetches[0].resolve('previous'));
  rerender('second');
  await act(async () => fetches[1].reject(error));
  expect(result.current).toMatchObject({ data: 'previous', error });

  act(() => result.current.retry());
  await act(async () => fetches[2].resolve('current'));
  expect(result.current).toMatchObject({ data: 'current', error: null });
});
