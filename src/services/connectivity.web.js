/**
 * The browser's network state. In Chrome NetInfo listens only to `navigator.connection`, which can
 * emit no `change` event when the network returns.
 */
const EVENT_TYPES = ['online', 'offline'];

export const connectivity = {
  watchConnection(listener) {
    const reportState = () => listener(navigator.onLine);
    for (const type of EVENT_TYPES) window.addEventListener(type, reportState);
    reportState();
    return () => EVENT_TYPES.forEach((type) => window.removeEventListener(type, reportState));
  },
};
