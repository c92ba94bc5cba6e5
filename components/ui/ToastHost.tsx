import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ToastProvider } from 'react-native-toast-notifications';

import { MIN_TOUCH_SIZE, radius, space } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { ToastAction } from '@/hooks/useShowToast';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface ToastProps {
  message: ReactNode;
  action?: ToastAction;
  onHide: () => void;
}

/** Keeps a toast above both a screen's footer and the tab bar. */
const BOTTOM_OFFSET = 140;

function Toast({ message, action, onHide }: ToastProps) {
  const theme = useTheme();
  return (
    <Row role="status" gap="lg" style={[styles.toast, { backgroundColor: theme.ink }]}>
      <AppText color={theme.onInk} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            onHide();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color={theme.onInk} style={styles.action}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

export function ToastHost({ children }: { children: ReactNode }) {
  return (
    <ToastProvider
      offsetBottom={BOTTOM_OFFSET}
      swipeEnabled={false}
      animationDuration={useReducedMotion() ? 0 : 150}
      renderToast={(toast) => <Toast message={toast.message} action={toast.data?.action} onHide={toast.onDestroy} />}
    >
      {children}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  message: { paddingVertical: space.sm },
  action: { textDecorationLine: 'underline' },
});
