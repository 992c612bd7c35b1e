const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Runs `task(signal)` until it resolves, doubling the delay. Returns the function that aborts it. */
export function retryWithBackoff(task) {
  const controller = new AbortController();
  let timer;

  function runAttempt(delayMs) {
    task(controller.signal).catch(() => {
      if (controller.signal.aborted) return;
      timer = setTimeout(() => runAttempt(Math.min(delayMs * 2, MAX_DELAY_MS)), delayMs);
    });
  }

  runAttempt(INITIAL_DELAY_MS);
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}
