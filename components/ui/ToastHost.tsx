import { memo, type ReactNode, type Ref, useCallback, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import { MAX_COLUMN_WIDTH, MIN_TOUCH_SIZE, radius, space } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { ShowToastContext, type ToastAction } from '@/hooks/useShowToast';
import { useTheme } from '@/hooks/useTheme';
import { SetToastBottomContext } from '@/hooks/useToastArea';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface ToastProps {
  message: ReactNode;
  action?: ToastAction;
  onHide: () => void;
}

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 8000;

/** The action wraps below a message that would otherwise be narrower. */
const MIN_MESSAGE_WIDTH = 120;

/** Touches pass through a toast, unless it has an action: a tap that misses Undo must not press what is beneath. */
function Toast({ message, action, onHide }: ToastProps) {
  const theme = useTheme();
  const fontScale = useFontScale();
  return (
    <Row
      testID="toast"
      role="status"
      gap="lg"
      justify="flex-end"
      isWrapping
      style={[styles.toast, !action && styles.transparentToTouch, { backgroundColor: theme.ink }]}
    >
      <AppText color={theme.onInk} style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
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

/** Memoised, because its layer moves with every change of screen. */
const Toasts = memo(function Toasts({ ref }: { ref: Ref<ToastContainer> }) {
  return (
    <ToastContainer
      ref={ref}
      swipeEnabled={false}
      animationDuration={useReducedMotion() ? 0 : 150}
      renderToast={({ message, data, onDestroy }) => (
        <Toast message={message} action={data.action} onHide={onDestroy} />
      )}
    />
  );
});

/** Draws toasts over `children`, at the bottom of the focused screen's content. */
export function ToastHost({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const containerRef = useRef<ToastContainer>(null);
  const [measuredToastBottom, setToastBottom] = useState<number | null>(null);
  const toastBottom = measuredToastBottom ?? windowHeight - insets.bottom;

  const showToast = useCallback((message: string, action?: ToastAction) => {
    const duration = action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    containerRef.current?.show(message, { data: { action }, duration });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  // The library always renders two SafeAreaViews, which take touches. Inside the safe area a phone leaves them empty.
  const layerFrame = { top: insets.top, height: toastBottom - insets.top };
  // A browser pads them wherever they are. The transform offsets that, and contains the library's fixed positions.
  const layerOffset = Platform.OS === 'web' && { transform: [{ translateY: insets.bottom }] };
  return (
    <ShowToastContext value={showToast}>
      <SetToastBottomContext value={setToastBottom}>{children}</SetToastBottomContext>
      <View style={[styles.layer, layerFrame, layerOffset]}>
        <Toasts ref={containerRef} />
      </View>
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  // In a browser the layer is hidden and each toast is visible, since a hidden element takes no touches.
  layer: {
    position: 'absolute',
    width: '100%',
    pointerEvents: 'box-none',
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
  toast: {
    width: '92%',
    maxWidth: MAX_COLUMN_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: space.xs,
    alignContent: 'center',
    rowGap: 0,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    ...Platform.select({ web: { visibility: 'visible' } }),
  },
  transparentToTouch: { pointerEvents: 'none' },
  message: { flexGrow: 1, paddingVertical: space.sm },
  action: { textDecorationLine: 'underline' },
});
