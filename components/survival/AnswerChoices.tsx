import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { BilingualText } from '@/models/content/survival/types';

const PROMPT = { ja: '答えを指さしてください。', en: 'Please point to your answer.' };

/** Replies in both languages. The one that staff touch stays highlighted for the traveller to read. */
export function AnswerChoices({ answers }: { answers: readonly BilingualText[] }) {
  const theme = useTheme();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  return (
    <Column gap="sm">
      <Column>
        <AppText isJapanese>{PROMPT.ja}</AppText>
        <AppText variant="caption" isMuted>
          {PROMPT.en}
        </AppText>
      </Column>
      <Row role="radiogroup" aria-label={PROMPT.en} align="stretch" isWrapping>
        {answers.map((answer, index) => {
          const isSelected = index === selectedIndex;
          const ink = isSelected ? theme.onInk : theme.ink;
          const colors = { backgroundColor: isSelected ? theme.ink : theme.surface, borderColor: theme.borderStrong };
          return (
            <Touchable
              key={answer.ja}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedIndex(index)}
              style={[styles.answer, colors]}
            >
              <AppText variant="heading" color={ink} isJapanese>
                {answer.ja}
              </AppText>
              <AppText variant="caption" color={ink}>
                {answer.en}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
