import { reloadAppAsync } from 'expo';
import { useCallback } from 'react';

import { useAccount } from '../context/AccountContext';
import { useToast } from '../context/ToastContext';
import { strings } from '../i18n';
import { hostPage } from '../services/hostPage';
import { useForegroundEffect } from '../state/useForegroundEffect';

/** Keeps the web build on the device, and offers a reload when a newer one has arrived. */
export function useOfflineCopy() {
  const { isStaff } = useAccount();
  const { showToast } = useToast();
  useForegroundEffect(
    useCallback(() => {
      const action = { label: strings.common.update, onPress: () => reloadAppAsync() };
      const onUpdate = () => showToast(strings.common.updateAvailable, { tone: 'info', action });
      hostPage.installOfflineCopy({ isStaff, onUpdate });
    }, [isStaff, showToast]),
  );
}
