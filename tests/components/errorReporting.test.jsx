import { DomainError } from '@marmar/domain';
import { act, renderHook } from '@testing-library/react-native';

import { ToastProvider, useToast } from '../../src/context/ToastContext';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { ErrorReporterProvider } from '../../src/state/errorReporting';
import { useFetch } from '../../src/state/useFetch';
import { usePagedSubscription } from '../../src/state/usePagedSubscription';
import { useSubscription } from '../../src/state/useSubscription';

// Each returns a function that makes the hook under test catch the error.
const useActionTrigger = ({ rejectCall }) => useAsyncAction(rejectCall).run;
const useToastTrigger = () => useToast().showError;
const useFetchTrigger = ({ rejectCall }) => useFetch('key', rejectCall).retry;
const useSubscriptionTrigger = ({ failListener }) => useSubscription(failListener).retry;
const usePageTrigger = ({ failListener }) => usePagedSubscription(failListener).retry;

describe.each([
  ['useAsyncAction', useActionTrigger],
  ['showError', useToastTrigger],
  ['useFetch', useFetchTrigger],
  ['useSubscription', useSubscriptionTrigger],
  ['usePagedSubscription', usePageTrigger],
])('%s', (name, useTrigger) => {
  test.each([
    ['a programming error', 1, new TypeError('undefined is not a function')],
    ['a server error', 1, new DomainError('server-error', 'INTERNAL [500]')],
    ['a missing index', 1, Object.assign(new Error('no index'), { code: 'failed-precondition' })],
    ['a connection failure', 0, new DomainError('unreachable', 'internal [0]')],
    ['a refusal', 0, new DomainError('stale-revision', 'expectedRevision is 1')],
  ])('reports %s %i time(s)', async (description, expectedCount, error) => {
    const crashReporter = { captureError: jest.fn() };
    const { result } = renderHook(useTrigger, {
      initialProps: {
        rejectCall: () => Promise.reject(error),
        failListener(...parameters) {
          Promise.resolve(error).then(parameters.at(-1));
          return () => {};
        },
      },
      wrapper: ({ children }) => (
        <ErrorReporterProvider crashReporter={crashReporter}>
          <ToastProvider>{children}</ToastProvider>
        </ErrorReporterProvider>
      ),
    });
    await act(async () => result.current(error));
    await act(async () => result.current(error));
    expect(crashReporter.captureError.mock.calls).toEqual(Array(expectedCount).fill([error]));
  });
});
