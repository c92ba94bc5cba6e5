import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps) {
  const theme = useTheme();
  return (
    <View {...props} style={[styles.card, { backgroundColor: theme.surface, borderColor: theme.border }, style]} />
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useTheme().border }]} />;
}

/** Puts a divider between each pair of rows. */
export function DividedRows({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}

/** A card without padding whose children are rows. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.list}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderWidth: 1, borderRadius: radius.md },
  list: { padding: 0, gap: 0 },
  divider: { height: 1 },
});
