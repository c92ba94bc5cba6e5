import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { IC_CARD_EXPLANATION, SEAT_EXPLANATIONS } from '@/constants/terms';
import { type ContentText, translateContent } from '@/utils/i18n';

const TERMS = [
  { pattern: /\bIC card/, explanation: IC_CARD_EXPLANATION },
  { pattern: /\breserved seat/i, explanation: SEAT_EXPLANATIONS.reserved },
  { pattern: /\bunreserved/i, explanation: SEAT_EXPLANATIONS.unreserved },
  { pattern: /\bGreen\b/, explanation: SEAT_EXPLANATIONS.green },
];

/** Explains the railway terms that occur in the English source of `texts`. */
export function TermNotes({ texts }: { texts: readonly ContentText[] }) {
  const terms = TERMS.filter(({ pattern }) => texts.some((text) => pattern.test(text)));
  if (terms.length === 0) return null;
  return (
    <Column gap="xs">
      {terms.map(({ explanation }) => (
        <AppText key={explanation} variant="caption" isMuted>
          {translateContent(explanation)}
        </AppText>
      ))}
    </Column>
  );
}
