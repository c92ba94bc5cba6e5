import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface Answer {
  label: string;
  onPress: () => void;
}

interface QuestionProps {
  text: string;
  answers: readonly Answer[];
  /** Shown below `text`. */
  children?: ReactNode;
}

/** Something to check in a pasted text, with answers that correct it in one tap. */
export function Question({ text, answers, children }: QuestionProps) {
  const { fill, ink } = useTheme().tones.caution;
  return (
    <Column gap="sm" role="group" aria-label={text} style={[styles.box, { backgroundColor: fill }]}>
      <Row align="flex-start">
        <Icon glyph={CircleHelp} color={ink} />
        <Column isFlexible>
          <AppText variant="label" color={ink}>
            {text}
          </AppText>
          {children}
        </Column>
      </Row>
      <Row gap="xs" isWrapping>
        {answers.map((answer, index) => (
          <ChoiceChip key={index} {...answer} actionKey={text} isGrowing />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.sm, borderRadius: radius.md },
});
