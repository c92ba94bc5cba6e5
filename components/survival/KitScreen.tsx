import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { useStarredPhrases } from '@/hooks/useStarredPhrases';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';

import { CategoryGrid } from './CategoryGrid';
import { EmergencyBanner } from './EmergencyBanner';
import { KitSearchResults } from './KitSearchResults';
import { PhraseList } from './PhraseList';

const MAX_QUERY_LENGTH = 120;

function StarredPhrases() {
  const { findPhrase } = useSurvivalKit();
  const phrases = useStarredPhrases().starredPhraseIds.flatMap((phraseId) => findPhrase(phraseId) ?? []);
  const hasPhrases = phrases.length > 0;
  return (
    <Section title="Starred phrases" hint={hasPhrases ? undefined : 'Star a phrase to keep it here, ready to show.'}>
      {hasPhrases && <PhraseList phrases={phrases} />}
    </Section>
  );
}

export function KitScreen() {
  const router = useRouter();
  const [query, setQuery] = useState('');
  return (
    <Screen title="Survival kit" isRoot>
      <SearchField
        label="Search guides, phrases and signs"
        placeholder="Search for help"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() === '' ? (
        <>
          <EmergencyBanner />
          <CategoryGrid />
          <ListCard>
            <ListRow
              icon={Signpost}
              title="Signs"
              subtitle="Read the Japanese on signs and tickets"
              onPress={() => router.push('/help/signs')}
            />
          </ListCard>
          <StarredPhrases />
        </>
      ) : (
        <KitSearchResults query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}
