import { evictCatalogCopy } from './catalogCache';

/** Writes data that cannot be fetched again. When storage is full, the catalog copy gives way. */
export function writeUserEntry(storage, key, text) {
  return storage.setItem(key, text).catch(async () => {
    await evictCatalogCopy(storage);
    await storage.setItem(key, text);
  });
}
