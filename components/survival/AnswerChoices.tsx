import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import type { Answer } from '@/models/content/survival/types';
import { translateContent } from '@/utils/i18n';
import type { SlotValues } from '@/utils/phraseSlots';

import { ResponseChoices } from './ResponseChoices';

interface AnswerChoicesProps {
  answers: readonly Answer[];
  slotValues?: SlotValues;
  isCompact: boolean;
}

const JAPANESE_PROMPT = '答えを指さしてください。';

/** The Japanese is for staff, so smaller variants offset the traveller's large text. */
const JAPANESE_VARIANTS = {
  regular: { prompt: 'body', answer: 'heading' },
  compact: { prompt: 'caption', answer: 'body' },
  largeText: { prompt: 'small', answer: 'small' },
} as const;

/** Replies in both languages. One that is touched stays highlighted or, if it is a question, offers its responses. */
export function AnswerChoices({ answers, slotValues, isCompact }: AnswerChoicesProps) {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const [selectedIndex, setSelectedIndex] = useState<number>();

  const selectedAnswer = selectedIndex === undefined ? undefined : answers[selectedIndex];
  if (selectedAnswer?.responses) {
    return (
      <ResponseChoices question={selectedAnswer} slotValues={slotValues} onBack={() => setSelectedIndex(undefined)} />
    );
  }

  const prompt = t`Please point to your answer.`;
  const gap = isCompact ? 'xs' : 'sm';
  const meaningVariant = isCompact ? 'small' : 'caption';
  const japaneseVariants = JAPANESE_VARIANTS[isLargeText ? 'largeText' : isCompact ? 'compact' : 'regular'];
  return (
    <Column gap={gap}>
      <Column>
        <AppText variant={japaneseVariants.prompt} isJapanese>
          {JAPANESE_PROMPT}
        </AppText>
        <AppText variant={meaningVariant} isMuted>
          {prompt}
        </AppText>
      </Column>
      <Row role="radiogroup" aria-label={prompt} gap={gap} align="stretch" isWrapping>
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
              style={[styles.answer, isCompact && styles.compactAnswer, colors]}
            >
              <AppText variant={japaneseVariants.answer} color={ink} isJapanese>
                {answer.ja}
              </AppText>
              <AppText variant={meaningVariant} color={ink}>
                {translateContent(answer.en)}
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
  compactAnswer: { paddingHorizontal: space.sm, paddingVertical: 1 },
});
