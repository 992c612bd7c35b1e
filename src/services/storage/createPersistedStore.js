/** A store whose `value` is kept on the device as `{ version, value }` and validated on load. */
import { DomainError } from '@marmar/domain/errors';

import { createStore } from '../../utils/createStore';
import { writeUserEntry } from './writeUserEntry';

// Android writes a larger entry, and then fails every read of it.
const MAX_ENTRY_BYTE_COUNT = 2_000_000;

const getStorageKey = (name) => `marmar.${name}`;
const getBackupKey = (name) => `${getStorageKey(name)}.unreadable`;

export const removeStoredValue = (storage, name) => storage.removeItem(getStorageKey(name));

/** Removes the copy that a store keeps of an entry that it could not read. */
export const removeBackup = (storage, name) => storage.removeItem(getBackupKey(name));

export function createPersistedStore({ storage, name, initialValue, onError }) {
  const key = getStorageKey(name);
  const store = createStore({ value: initialValue, isLoaded: false });
  let format = null;
  // Updates made before the stored value was read; null afterwards. They are replayed on top of it.
  let earlyUpdaters = [];
  let operationQueue = Promise.resolve();
  // A write that has not started. It stores the latest value, so later updates share it.
  let queuedWrite = null;
  let isOversized = false;

  /** Serializes storage access. Resolves to the result of `operation`, or to false if it throws. */
  function enqueueOperation(operation, errorCode) {
    operationQueue = operationQueue.then(operation).catch((error) => {
      onError(new DomainError(errorCode, `storage key ${key}: ${error.message}`));
      return false;
    });
    return operationQueue;
  }

  async function readValue() {
    const text = await storage.getItem(key);
    if (text === null) return initialValue;
    try {
      return format.parseEntry(JSON.parse(text));
    } catch (error) {
      await writeUserEntry(storage, getBackupKey(name), text);
      await storage.removeItem(key);
      onError(
        new DomainError('storage-read-failed', `storage key ${key} is unreadable: ${error.name}`),
      );
      return initialValue;
    }
  }

  function replayUpdater(value, updater) {
    try {
      return updater(value);
    } catch (error) {
      onError(error);
      return value;
    }
  }

  async function hydrateValue() {
    const storedValue = await readValue();
    const updaters = earlyUpdaters;
    if (updaters === null && queuedWrite) return;
    earlyUpdaters = null;
    store.setState({ value: (updaters ?? []).reduce(replayUpdater, storedValue) });
    if (updaters?.length > 0) writeValue();
  }

  /** An oversized value stays in memory only, which is reported once. */
  async function writeEntry(text) {
    const byteCount = new TextEncoder().encode(text).length;
    if (byteCount <= MAX_ENTRY_BYTE_COUNT) {
      isOversized = false;
      await writeUserEntry(storage, key, text);
    } else if (!isOversized) {
      await storage.removeItem(key);
      isOversized = true;
      onError(
        new DomainError(
          'storage-entry-too-large',
          `storage key ${key}: byteCount must be at most ${MAX_ENTRY_BYTE_COUNT}, got ${byteCount}`,
        ),
      );
    }
    return !isOversized;
  }

  function writeValue() {
    queuedWrite ??= enqueueOperation(async () => {
      queuedWrite = null;
      // After a failed read, writing without reading again would overwrite the stored value.
      if (earlyUpdaters) await hydrateValue();
      return writeEntry(JSON.stringify({ version: format.version, value: store.getState().value }));
    }, 'storage-write-failed');
    return queuedWrite;
  }

  return {
    key,
    getState: store.getState,
    subscribe: store.subscribe,
    /** Reads the stored value with `{ version, parseEntry }`; see storedFormats.js. */
    async load(storedFormat) {
      format = storedFormat;
      await enqueueOperation(hydrateValue, 'storage-read-failed');
      store.setState({ isLoaded: true });
    },
    /** Applies `updater` at once, or throws its error. Resolves to whether the value was stored. */
    update(updater) {
      const value = updater(store.getState().value);
      earlyUpdaters?.push(updater);
      store.setState({ value });
      return format ? writeValue() : Promise.resolve(false);
    },
  };
}
