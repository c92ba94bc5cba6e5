import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty or error state, drawn as a station roundel on a line. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const theme = useTheme();
  return (
    <Column gap="lg" style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.track, { backgroundColor: theme.accent }]} />
        <View style={[styles.roundel, { backgroundColor: theme.surface, borderColor: theme.accent }]}>
          <Icon glyph={icon} size={32} />
        </View>
      </View>
      <Column gap="sm">
        <Heading variant="title" isCentered>
          {title}
        </Heading>
        <AppText isMuted isCentered>
          {message}
        </AppText>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 400, alignSelf: 'center', paddingVertical: space.xl },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  track: { position: 'absolute', width: 160, height: 6, borderRadius: radius.pill },
  roundel: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 6,
    borderRadius: radius.pill,
  },
});
