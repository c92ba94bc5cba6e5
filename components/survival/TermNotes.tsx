import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { explainIcCard, explainSeat } from '@/components/wording/termText';
import type { ContentText } from '@/utils/i18n';

const TERMS = [
  { pattern: /\bIC card/, explainTerm: explainIcCard },
  { pattern: /\breserved seat/i, explainTerm: () => explainSeat('reserved') },
  { pattern: /\bunreserved/i, explainTerm: () => explainSeat('unreserved') },
  { pattern: /\bGreen\b/, explainTerm: () => explainSeat('green') },
];

/** Explains the railway terms that occur in the English source of `texts`. */
export function TermNotes({ texts }: { texts: readonly ContentText[] }) {
  const terms = TERMS.filter(({ pattern }) => texts.some((text) => pattern.test(text)));
  if (terms.length === 0) return null;
  return (
    <Column gap="xs">
      {terms.map(({ pattern, explainTerm }) => (
        <AppText key={pattern.source} variant="caption" isMuted>
          {explainTerm()}
        </AppText>
      ))}
    </Column>
  );
}
