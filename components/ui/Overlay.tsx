import { type ReactNode, useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';

interface OverlayProps {
  /** The dialog's accessible name. */
  label: string;
  /** Called by Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen modal layer that is open while it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  // iOS cannot present a modal while another is being dismissed. So none animates, and each waits for the next tick.
  const [isPresented, setIsPresented] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setIsPresented(true));
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      aria-label={label}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
