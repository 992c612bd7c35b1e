/** The current toast. `ToastHost` renders it. */
import { createContext, useContext, useState } from 'react';

import { getErrorText } from '../i18n';
import { createStore } from '../utils/createStore';

const ToastContext = createContext(null);

function createToastController() {
  const store = createStore({ toast: null });
  /** `options` is `{ tone: 'success' | 'error' | 'info', action: { label, onPress } }`. */
  const showToast = (message, options) =>
    store.setState({ toast: { message, tone: 'success', ...options } });
  return {
    store,
    showToast,
    showError: (error) => showToast(getErrorText(error), { tone: 'error' }),
    hideToast: () => store.setState({ toast: null }),
  };
}

export function ToastProvider({ children }) {
  const [controller] = useState(createToastController);
  return <ToastContext value={controller}>{children}</ToastContext>;
}

export function useToast() {
  return useContext(ToastContext);
}
