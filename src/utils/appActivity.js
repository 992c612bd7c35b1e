/** Lets background work wait for a pause in presses and image loads. */
const IDLE_DELAY_MS = 5000;

let lastActivityMs = 0;

export function recordActivity() {
  lastActivityMs = performance.now();
}

/** Resolves once IDLE_DELAY_MS have passed since the last `recordActivity`. */
export async function waitUntilIdle() {
  const getRemainingMs = () => lastActivityMs + IDLE_DELAY_MS - performance.now();
  while (getRemainingMs() > 0)
    await new Promise((resolve) => setTimeout(resolve, getRemainingMs()));
}
