/** Resolves to the result of `callback`, which runs after pending input and rendering. */
export function runInNewTask(callback) {
  return new Promise((resolve) => setTimeout(resolve)).then(callback);
}
