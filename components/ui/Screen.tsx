import { useScrollToTop } from 'expo-router';
import { HeaderHeightContext, HeaderShownContext } from 'expo-router/react-navigation';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_COLUMN_WIDTH, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useSafeAreaPadding } from '@/hooks/useSafeAreaPadding';
import { useScreenOffset } from '@/hooks/useScreenOffset';
import { useTheme } from '@/hooks/useTheme';
import { useToastArea } from '@/hooks/useToastArea';
import { pauseTasksForTouch } from '@/utils/backgroundTask';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SCROLL_PROPS } from './scrollProps';
import { SystemHeader } from './SystemHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** The main action, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Set when the child is a list that scrolls and pads itself. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

function ScrollingContent({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollView
      {...SCROLL_PROPS}
      ref={scrollViewRef}
      tabIndex={0}
      contentContainerStyle={[styles.column, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

/** The frame of every screen: safe areas, keyboard avoidance, header, the centred column and the footer. */
export function Screen({ footer, hasOwnScroll, children, ...headerProps }: ScreenProps) {
  const theme = useTheme();
  const safeAreaPadding = useSafeAreaPadding();
  const bottomInset = useBottomInset();
  const toastAreaProps = useToastArea();
  const isInModal = headerProps.onClose !== undefined;
  const hasSystemHeader = use(HeaderShownContext) && !isInModal;
  const topOffset = useScreenOffset() + (use(HeaderHeightContext) ?? 0);

  // The splash screen stays until there is a screen to replace it.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <KeyboardAvoidingView
      role={isInModal ? undefined : 'main'}
      behavior="padding"
      onTouchStart={pauseTasksForTouch}
      // The keyboard covers the bottom inset, so that is not kept clear above it.
      keyboardVerticalOffset={(isInModal ? 0 : topOffset) - bottomInset}
      style={[
        styles.fill,
        safeAreaPadding,
        hasSystemHeader && styles.belowHeader,
        { backgroundColor: theme.background },
      ]}
    >
      <View style={styles.column}>
        {hasSystemHeader ? <SystemHeader {...headerProps} /> : <ScreenHeader {...headerProps} />}
      </View>
      <View {...(!isInModal && toastAreaProps)} style={[styles.fill, hasOwnScroll && styles.column]}>
        {hasOwnScroll ? children : <ScrollingContent>{children}</ScrollingContent>}
      </View>
      {footer ? (
        <View
          style={[
            styles.footerBar,
            { backgroundColor: theme.surface, borderColor: theme.border, paddingBottom: bottomInset },
          ]}
        >
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  belowHeader: { paddingTop: 0 },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.xl },
  footerBar: { borderTopWidth: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
