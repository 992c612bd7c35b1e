/** Resolves once every pending microtask has run. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
