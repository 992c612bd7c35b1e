const MAX_CACHE_SIZE = 20_000;

/** Caches `computeValue(argument)`. A full cache starts again empty. */
export function memoizeByArgument(computeValue) {
  const cache = new Map();
  return (argument) => {
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    if (!cache.has(argument)) cache.set(argument, computeValue(argument));
    return cache.get(argument);
  };
}
