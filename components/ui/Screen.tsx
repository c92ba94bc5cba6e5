import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, space } from '@/constants/theme';
import { useSafeAreaPadding } from '@/hooks/useSafeAreaPadding';
import { useScreenOffset } from '@/hooks/useScreenOffset';
import { useTheme } from '@/hooks/useTheme';
import { useToastArea } from '@/hooks/useToastArea';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** The main action, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Set when the child is a list that scrolls and pads itself. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, header, the centred column and the footer. */
export function Screen({ footer, hasOwnScroll, children, ...headerProps }: ScreenProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = useSafeAreaPadding();
  const screenOffset = useScreenOffset();
  const toastAreaProps = useToastArea();
  const isInModal = headerProps.onClose !== undefined;
  // On a root screen the tab bar takes the bottom inset.
  const bottomInset = headerProps.isRoot ? 0 : insets.bottom;
  const frameStyle = { backgroundColor: theme.background, ...safeAreaPadding };
  return (
    <KeyboardAvoidingView
      role={isInModal ? undefined : 'main'}
      behavior="padding"
      keyboardVerticalOffset={isInModal ? 0 : screenOffset}
      style={[styles.fill, frameStyle]}
    >
      <View style={styles.column}>
        <ScreenHeader {...headerProps} />
      </View>
      <View {...(!isInModal && toastAreaProps)} style={styles.fill}>
        {hasOwnScroll ? (
          <View style={[styles.fill, styles.column]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        )}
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
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.xl },
  footerBar: { borderTopWidth: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
