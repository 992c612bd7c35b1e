/** The server's time in epoch ms: fetched on first use, then advanced by the monotonic clock. */
import { createEmitter } from '../utils/createEmitter';

const TICK_INTERVAL_MS = 30_000;
const MAX_DRIFT_MS = 60_000;

export function createServerClock(fetchServerTime) {
  const emitter = createEmitter();
  let reference = null;
  let syncPromise = null;
  let nowMs = null;
  let listenerCount = 0;
  let timer;

  const getElapsedMs = () => performance.now() - reference.monotonicMs;

  // The device's two clocks diverge when it sleeps and when its date is changed.
  const needsSync = () =>
    !reference || Math.abs(Date.now() - reference.deviceMs - getElapsedMs()) > MAX_DRIFT_MS;

  async function syncReference() {
    const serverMs = await fetchServerTime();
    reference = { serverMs, deviceMs: Date.now(), monotonicMs: performance.now() };
  }

  async function fetchNow() {
    if (needsSync()) {
      syncPromise ??= syncReference().finally(() => (syncPromise = null));
      await syncPromise.catch((error) => {
        if (!reference) throw error;
      });
    }
    nowMs = Math.round(reference.serverMs + getElapsedMs());
    emitter.emit();
    return nowMs;
  }

  // The next tick repeats a failed fetch.
  const runTick = () => fetchNow().catch(() => {});

  return {
    /** Rejects only if the server has never answered. */
    fetchNow,
    /** The time of the last tick, or null until the server has answered. */
    getNow: () => nowMs,
    /** The clock ticks while it has a listener. */
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      if (listenerCount === 1) {
        timer = setInterval(runTick, TICK_INTERVAL_MS);
        runTick();
      }
      return () => {
        unsubscribe();
        listenerCount -= 1;
        if (listenerCount === 0) clearInterval(timer);
      };
    },
  };
}
