const MAX_CACHE_SIZE = 20_000;

/** Caches `readText(text)`, since a table repeats its cells. The result takes any cell. */
export function memoizeText(readText) {
  const cache = new Map();
  return (cell) => {
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    if (!cache.has(cell)) cache.set(cell, readText(String(cell)));
    return cache.get(cell);
  };
}
