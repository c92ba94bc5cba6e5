import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';

import { GuideList } from './GuideList';
import { PhraseList } from './PhraseList';
import { SignList } from './SignList';

export function KitSearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const { guides, phrases, signs } = useSurvivalKit().searchKit(query);
  if (guides.length + phrases.length + signs.length === 0) {
    return (
      <EmptyState icon={SearchX} title="No match" message="Try a simple word, such as “ticket”, “gate” or “doctor”.">
        <Button variant="secondary" label="Show all topics" onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <>
      {guides.length > 0 && (
        <Section title="What to do">
          <GuideList guides={guides} />
        </Section>
      )}
      {phrases.length > 0 && (
        <Section title="What to say">
          <PhraseList phrases={phrases} />
        </Section>
      )}
      {signs.length > 0 && (
        <Section title="Signs">
          <SignList signs={signs} />
        </Section>
      )}
    </>
  );
}
