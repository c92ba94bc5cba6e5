import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Sign } from '@/models/content/survival/types';
import { translateContent } from '@/utils/i18n';
import { SOURCE_LOCALE } from '@/utils/languages';

/** The Japanese comes first here, because the traveller is matching its shape against a real sign. */
export function SignList({ signs }: { signs: readonly Sign[] }) {
  const theme = useTheme();
  return (
    <ListCard>
      {signs.map(({ en, ja, romaji, note }) => (
        <Column key={ja} gap="xs" accessible style={styles.row}>
          <Row gap="md" isWrapping>
            <AppText
              variant="title"
              color={theme.onInk}
              isJapanese
              style={[styles.sign, { backgroundColor: theme.ink }]}
            >
              {ja}
            </AppText>
            <Column style={styles.meaning}>
              <AppText variant="bodyStrong">{translateContent(en)}</AppText>
              <AppText variant="caption" isMuted locale={SOURCE_LOCALE}>
                {romaji}
              </AppText>
            </Column>
          </Row>
          {note ? <AppText variant="caption">{translateContent(note)}</AppText> : null}
        </Column>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  sign: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.sm, overflow: 'hidden' },
  meaning: { maxWidth: '100%' },
});
