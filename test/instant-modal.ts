import { useEffect } from 'react';
import type { ModalProps } from 'react-native-modal';

export function ReactNativeModal({ isVisible, onDismiss, onModalHide, children }: ModalProps) {
  const onGone = onDismiss ?? onModalHide;
  useEffect(() => {
    if (!isVisible) onGone();
  }, [isVisible, onGone]);
  return isVisible ? children : null;
}
