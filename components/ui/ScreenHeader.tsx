import { t } from '@lingui/core/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export interface ScreenHeaderProps {
  title: string;
  /** A root screen (a tab) has a large title and no back button. */
  isRoot?: boolean;
  /** Replaces the back button with a close button, for a screen inside a modal. */
  onClose?: () => void;
  /** Icon buttons at the trailing edge. A phone renders them in its navigation bar, outside the screen's contexts. */
  actions?: ReactNode;
}

function BackButton() {
  return <IconButton icon={ArrowLeft} label={t`Back`} onPress={useGoBack()} />;
}

/** The header of a screen that has no system navigation bar: a tab, a modal, or any screen in a browser. */
export function ScreenHeader({ title, isRoot, onClose, actions }: ScreenHeaderProps) {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  if (isRoot) {
    return (
      <View style={styles.rootHeader}>
        <Row gap="xs" style={styles.bar}>
          <Heading level={1} variant={isLargeText ? 'heading' : 'largeTitle'} style={styles.title}>
            {title}
          </Heading>
          {actions}
        </Row>
        <View style={[styles.rule, { backgroundColor: theme.ink }]} />
      </View>
    );
  }
  return (
    <Row gap="xs" style={[styles.bar, styles.stackHeader]}>
      {onClose ? <IconButton icon={X} label={t`Close`} onPress={onClose} /> : <BackButton />}
      <Heading level={1} variant="heading" style={[styles.title, !actions && styles.lastItem]}>
        {title}
      </Heading>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56 },
  rootHeader: { paddingHorizontal: space.lg, paddingTop: space.sm },
  stackHeader: { paddingHorizontal: space.xs },
  title: { flex: 1, minWidth: 0, marginVertical: space.sm },
  lastItem: { marginRight: space.md },
  rule: { height: 4 },
});
