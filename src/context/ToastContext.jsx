/** The current toast. `ToastHost` renders it. */
import { createContext, useContext, useState } from 'react';

import { getErrorText } from '../i18n';
import { useErrorReporter } from '../state/errorReporting';
import { createStore } from '../utils/createStore';

const ToastContext = createContext(null);

function createToastController(reportError) {
  const store = createStore({ toast: null, modalIds: [] });
  /** `options` is `{ tone: 'success' | 'error' | 'info', action: { label, onPress } }`. */
  const showToast = (message, options) =>
    store.setState({
      toast: { message, tone: 'success', modalIds: store.getState().modalIds, ...options },
    });
  return {
    store,
    showToast,
    showError(error) {
      reportError(error);
      showToast(getErrorText(error), { tone: 'error' });
    },
    hideToast: () => store.setState({ toast: null }),
    /** Records an open Modal until the returned function is called. */
    registerModal(modalId) {
      store.setState({ modalIds: [...store.getState().modalIds, modalId] });
      return () =>
        store.setState({ modalIds: store.getState().modalIds.filter((id) => id !== modalId) });
    },
  };
}

export function ToastProvider({ children }) {
  const reportError = useErrorReporter();
  const [controller] = useState(() => createToastController(reportError));
  return <ToastContext value={controller}>{children}</ToastContext>;
}

export function useToast() {
  return useContext(ToastContext);
}
