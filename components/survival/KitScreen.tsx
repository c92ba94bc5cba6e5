import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useIsStoreTemporary } from '@/hooks/useIsStoreTemporary';
import { useStarredPhrases } from '@/hooks/useStarredPhrases';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';

import { CategoryGrid } from './CategoryGrid';
import { EmergencyBanner } from './EmergencyBanner';
import { KitSearchResults } from './KitSearchResults';
import { StarredPhrases } from './StarredPhrases';

const MAX_QUERY_LENGTH = 120;

function KitContents() {
  const router = useRouter();
  const { findPhrase } = useSurvivalKit();
  const isStoreTemporary = useIsStoreTemporary();
  const starredPhrases = useStarredPhrases().starredPhraseIds.flatMap((phraseId) => findPhrase(phraseId) ?? []);
  return (
    <>
      {starredPhrases.length > 0 && <StarredPhrases phrases={starredPhrases} />}
      <CategoryGrid />
      <ListCard>
        <ListRow
          icon={Signpost}
          title={t`Signs`}
          subtitle={t`Read the Japanese on signs and tickets`}
          onPress={() => router.push('/help/signs')}
        />
      </ListCard>
      {starredPhrases.length === 0 && !isStoreTemporary && (
        <AppText variant="caption" isMuted>
          {t`Star a phrase to keep it at the top of this screen, ready to show.`}
        </AppText>
      )}
    </>
  );
}

export function KitScreen() {
  const { prepareKitSearch, searchKit } = useSurvivalKit();
  const [query, setQuery] = useState('');
  const matches = query === '' ? null : searchKit(query);
  return (
    <Screen title={t`Survival kit`} isRoot>
      <SearchField
        label={t`Search guides, phrases and signs`}
        placeholder={t`Search for help`}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
        onFocus={prepareKitSearch}
      />
      <EmergencyBanner isCompact={query !== ''} />
      {matches ? <KitSearchResults {...matches} onClear={() => setQuery('')} /> : <KitContents />}
    </Screen>
  );
}
