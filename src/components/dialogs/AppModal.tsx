import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, Modal, type ModalProps } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPendingDestination } from '../../redux/slices/appSlice';

interface AppModalProps extends ModalProps {
  /** Called for Android Back, and when a notification or a link is about to open another screen. */
  onRequestClose(): void;
}

/** The base of every dialog and menu: a transparent, edge-to-edge layer that closes the keyboard. */
export function AppModal({
  visible = true,
  onRequestClose,
  ...modalProps
}: AppModalProps): ReactNode {
  const destination = useAppSelector(selectPendingDestination);
  // A destination stays pending on the database error screen, whose dialogs must still open.
  const [initialDestination] = useState(destination);
  const hasNewDestination = destination !== null && destination !== initialDestination;
  const requestClose = useEffectEvent(onRequestClose);

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  useEffect(() => {
    if (visible && hasNewDestination) {
      requestClose();
    }
  }, [hasNewDestination, visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      onRequestClose={onRequestClose}
      {...modalProps}
    />
  );
}
