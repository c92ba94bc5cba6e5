import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Row } from '@/components/ui/Layout';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface CardFrameProps {
  title: string;
  caption: string;
  /** Rows, as for a ListCard. */
  children: ReactNode;
}

/** A card under an ink band, like a departure board. */
export function CardFrame({ title, caption, children }: CardFrameProps) {
  const theme = useTheme();
  return (
    <View style={styles.frame}>
      <ListCard>
        <Row justify="space-between" isWrapping style={[styles.band, { backgroundColor: theme.ink }]}>
          <Heading color={theme.onInk}>{title}</Heading>
          <AppText variant="caption" color={theme.onInk}>
            {caption}
          </AppText>
        </Row>
        {children}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingBottom: space.lg },
  band: { rowGap: 0, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
