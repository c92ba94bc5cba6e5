import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, radius, space } from '@/constants/theme';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSheetMotion } from '@/hooks/useSheetMotion';
import { useTheme } from '@/hooks/useTheme';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { SCROLL_PROPS } from './scrollProps';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

interface SheetContentProps extends Omit<SheetProps, 'onClose'> {
  motion: ReturnType<typeof useSheetMotion>;
}

function SheetContent({ title, motion, children }: SheetContentProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScrimPress = useGuardedPress(motion.slideOut);
  const header = (
    <Row style={styles.header}>
      <Heading variant={isLargeText ? 'heading' : 'title'} style={styles.title}>
        {title}
      </Heading>
      <IconButton icon={X} label={t`Close`} onPress={motion.slideOut} />
    </Row>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { paddingTop: insets.top + space.xl }]}
    >
      <Animated.View
        onLayout={motion.onPanelLayout}
        style={[styles.panel, motion.panelStyle, { backgroundColor: theme.background, paddingBottom: insets.bottom }]}
      >
        <View {...motion.dragHandlers}>
          <View style={[styles.grabber, { backgroundColor: theme.borderStrong }]} />
          {!isLargeText && header}
        </View>
        <ScrollView
          {...SCROLL_PROPS}
          tabIndex={0}
          alwaysBounceVertical={false}
          scrollEventThrottle={100}
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        >
          <View {...(!isScrolled && motion.dragHandlers)} collapsable={false}>
            {/* In large text a long title could fill the panel, so it scrolls. */}
            {isLargeText && header}
            <View style={styles.content}>{children}</View>
          </View>
        </ScrollView>
      </Animated.View>
      {/* Follows the panel, because a browser focuses a dialog's first element. */}
      <Animated.View
        testID="sheet-scrim"
        style={[StyleSheet.absoluteFill, motion.scrimStyle, { backgroundColor: theme.scrim }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={handleScrimPress} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A modal panel that slides up from the bottom of the screen and can be swiped away. It is open while it is mounted. */
export function Sheet({ onClose, ...contentProps }: SheetProps) {
  const motion = useSheetMotion(onClose);
  return (
    <Overlay label={contentProps.title} onClose={motion.slideOut}>
      <SheetContent {...contentProps} motion={motion} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  grabber: { alignSelf: 'center', width: 36, height: 4, marginTop: space.sm, borderRadius: radius.pill },
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1, minWidth: 0, marginVertical: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
