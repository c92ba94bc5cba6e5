import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { radius, space, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Perforation } from './Perforation';

interface TicketFrameProps {
  tone: Tone;
  /** Drawn below the perforation. */
  stub: ReactNode;
  children: ReactNode;
}

/** The ticket shape in which an answer is drawn. */
export function TicketFrame({ tone, stub, children }: TicketFrameProps) {
  const theme = useTheme();
  const { fill, ink } = theme.tones[tone];
  return (
    <Column style={styles.ticket}>
      <LinearGradient
        colors={[fill, fill, theme.surface]}
        start={[0, 0]}
        end={[1.2, 1.2]}
        style={[styles.part, styles.head, { borderColor: ink }]}
      >
        {children}
      </LinearGradient>
      <Perforation color={ink} />
      <Column gap="sm" style={[styles.part, styles.stub, { backgroundColor: theme.surface, borderColor: ink }]}>
        {stub}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  ticket: { overflow: 'hidden' },
  part: { paddingHorizontal: space.lg, paddingVertical: space.md, borderWidth: 1, borderRadius: radius.md },
  head: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  stub: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
