/** The transparent, edge-to-edge Modal under every sheet, dialog and viewer. Open while mounted. */
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

import { useBrowserBackHandler } from '../../hooks/navigation/useBrowserBackHandler';
import { useCanPresentModal } from '../../hooks/useCanPresentModal';
import { ModalToastHost } from '../ToastHost';

export function AppModal({ children, ...modalProps }) {
  const canPresent = useCanPresentModal();
  const isFocused = useIsFocused();
  const [wasFocusedOnMount] = useState(isFocused);
  // A link or a push can cover the owning screen. Android then drops the dialog and restores it only
  // when `visible` changes. iOS keeps it: hiding a Modal that presents another blocks all touches.
  const isSuspended = wasFocusedOnMount && !isFocused && Platform.OS !== 'ios';

  // A sheet avoids only the keyboard of its own fields.
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  // The browser's Back closes the Modal and stays on the screen, as Android's does.
  useBrowserBackHandler(true, () => {
    modalProps.onRequestClose();
    return false;
  });

  return (
    <Modal
      visible={canPresent && !isSuspended}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...modalProps}
    >
      {children}
      <ModalToastHost />
    </Modal>
  );
}
