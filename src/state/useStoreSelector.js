import { useSyncExternalStore } from 'react';

const selectState = (state) => state;

/** `selector` must return a primitive or a part of the state, never a new object. */
export function useStoreSelector(store, selector = selectState) {
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}
