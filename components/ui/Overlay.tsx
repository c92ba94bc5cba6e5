import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { IsModalShownContext } from '@/hooks/useAutoFocus';
import { IsAboveTabBarContext } from '@/hooks/useBottomInset';

import { StackedModal } from './StackedModal';

interface OverlayProps {
  /** The dialog's accessible name. */
  label: string;
  /** Called by Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose: () => void;
  /** They cover the whole window, so their safe-area insets can differ from those of the screen beneath. */
  children: ReactNode;
}

/** A full-screen modal layer that is open while it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const [isShown, setIsShown] = useState(false);

  // iOS cannot present a modal while another is being dismissed. So none animates, and each waits for the next tick.
  const [isPresented, setIsPresented] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setIsPresented(true));
    return () => clearTimeout(timer);
  }, []);

  return (
    <StackedModal
      aria-label={label}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <SafeAreaProvider onAccessibilityEscape={onClose}>
        <IsAboveTabBarContext value={false}>
          <IsModalShownContext value={isShown}>{children}</IsModalShownContext>
        </IsAboveTabBarContext>
      </SafeAreaProvider>
    </StackedModal>
  );
}
