import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, radius, space } from '@/constants/theme';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { useTheme } from '@/hooks/useTheme';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const handleScrimPress = useGuardedPress(onClose);
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: theme.scrim, paddingTop: insets.top + space.xl }]}
      >
        <View style={[styles.panel, { backgroundColor: theme.background, paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Heading variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </Heading>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
        {/* Follows the panel, because a browser focuses a dialog's first element. */}
        <Pressable accessible={false} tabIndex={-1} onPress={handleScrimPress} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1, minWidth: 0 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
