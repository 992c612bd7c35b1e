import { createStore } from '../../utils/createStore';

/** Hands the typed email to the reset screen. A route parameter would stay in the browser history. */
export const signInDraftStore = createStore({ email: '' });
