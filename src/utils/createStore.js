import { createEmitter } from './createEmitter';

/** Observable state for `useSyncExternalStore`, so that a component renders only for its slice. */
export function createStore(initialState) {
  let state = initialState;
  const { emit, subscribe } = createEmitter();
  return {
    getState: () => state,
    /** Merges `changes` into the state. */
    setState(changes) {
      state = { ...state, ...changes };
      emit();
    },
    subscribe,
  };
}
