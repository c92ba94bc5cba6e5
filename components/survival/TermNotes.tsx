import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { IC_CARD_EXPLANATION, SEAT_EXPLANATIONS } from '@/constants/terms';

const TERMS = [
  { pattern: /\bIC card/, explanation: IC_CARD_EXPLANATION },
  { pattern: /\breserved seat/i, explanation: SEAT_EXPLANATIONS.reserved },
  { pattern: /\bunreserved/i, explanation: SEAT_EXPLANATIONS.unreserved },
  { pattern: /\bGreen\b/, explanation: SEAT_EXPLANATIONS.green },
];

/** Explains the railway terms that occur in `text`. */
export function TermNotes({ text }: { text: string }) {
  const terms = TERMS.filter(({ pattern }) => pattern.test(text));
  if (terms.length === 0) return null;
  return (
    <Column gap="xs">
      {terms.map(({ explanation }) => (
        <AppText key={explanation} variant="caption" isMuted>
          {explanation}
        </AppText>
      ))}
    </Column>
  );
}
