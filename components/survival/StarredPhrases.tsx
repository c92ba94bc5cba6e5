import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import type { Phrase } from '@/models/content/survival/types';

import { PhraseList } from './PhraseList';

/** More than this would push the topics off the screen. */
const COLLAPSED_PHRASE_COUNT = 3;

/** `phrases` is in the order in which they were starred. The newest is shown first. */
export function StarredPhrases({ phrases }: { phrases: readonly Phrase[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const phraseCount = phrases.length;
  const visiblePhrases = phrases.slice(isExpanded ? 0 : -COLLAPSED_PHRASE_COUNT).reverse();
  return (
    <Section title={t`Starred phrases`}>
      <PhraseList phrases={visiblePhrases} />
      {phraseCount > COLLAPSED_PHRASE_COUNT && (
        <Button
          variant="link"
          label={isExpanded ? t`See fewer` : t`See all ${phraseCount}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}
