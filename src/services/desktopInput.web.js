/** Reports key presses and wheel turns, which then no longer scroll. Returns the unsubscribe function. */
export function watchDesktopInput({ onKey, onWheel }) {
  const controller = new AbortController();
  const options = { signal: controller.signal, passive: false, capture: true };
  const handleKey = (event) =>
    !(event.altKey || event.ctrlKey || event.metaKey) && onKey(event.key);
  function handleWheel(event) {
    event.preventDefault();
    onWheel({ deltaY: event.deltaY, x: event.clientX, y: event.clientY });
  }
  window.addEventListener('keydown', handleKey, options);
  window.addEventListener('wheel', handleWheel, options);
  return () => controller.abort();
}
