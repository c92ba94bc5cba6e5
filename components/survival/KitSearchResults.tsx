import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { KitEntry, KitMatches } from '@/models/content/survival/search/types';

import { GuideRow } from './GuideList';
import { PhraseRow } from './PhraseList';
import { SignList } from './SignList';

function EntryRow({ entry }: { entry: KitEntry }) {
  const router = useRouter();
  switch (entry.kind) {
    case 'guide':
      return <GuideRow guide={entry.guide} />;
    case 'phrase':
      return <PhraseRow phrase={entry.phrase} />;
    case 'numbers':
      return (
        <ListRow
          title={t`In Japan, call 119 or 110`}
          subtitle={t`Call now, or ask someone to call for you`}
          onPress={() => router.push('/help/numbers')}
        />
      );
  }
}

export function KitSearchResults({ entries, signs, onClear }: KitMatches & { onClear: () => void }) {
  if (entries.length + signs.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t`No match`}
        message={t`Try a simple word, such as “ticket”, “gate” or “doctor”.`}
      >
        <Button variant="secondary" label={t`Show all topics`} onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <>
      {entries.length > 0 && (
        <ListCard>
          {entries.map((entry) => (
            <EntryRow key={`${entry.kind}/${entry.id}`} entry={entry} />
          ))}
        </ListCard>
      )}
      {signs.length > 0 && (
        <Section title={t`Signs`}>
          <SignList signs={signs} />
        </Section>
      )}
    </>
  );
}
