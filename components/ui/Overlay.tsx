import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface OverlayProps {
  /** The dialog's accessible name. */
  label: string;
  /** Called by Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A full-screen modal layer that is open while it is mounted. It has no transition, because iOS cannot present one
 * modal while another is still animating out.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      aria-label={label}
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
