import { FlashList } from '@shopify/flash-list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import type { PlaceChoice, StationMatch, StationSummary } from '@/models/content/search/types';
import type { Station } from '@/models/content/types';

import { StationRow } from './StationRow';

export interface StationSearchProps {
  onChoose?: (choice: PlaceChoice) => void;
  /** @deprecated Use `onChoose`. */
  onPick?: (station: Station) => void;
  /** The trip's other stops. Of two namesakes, the one near them ranks first. */
  contextStationIds?: readonly string[];
  /** When given, the typed text is offered too, for a place that is not in the station list. */
  onPickText?: (text: string) => void;
  autoFocus?: boolean;
  /** Shown above the common stations while nothing is typed. */
  intro?: ReactNode;
}

const MAX_QUERY_LENGTH = 200;

type SearchResult = StationSummary & Partial<StationMatch>;

function getResultsTitle(query: string, firstResult: SearchResult): string {
  if (query === '') return 'Common stations';
  return firstResult.isApproximate ? 'No exact match. Did you mean:' : 'Best matches';
}

/** A search field above its results. It fills its parent and scrolls itself. */
export function StationSearch({ onChoose, onPick, onPickText, autoFocus, intro }: StationSearchProps) {
  const { listCommonStations, prepareStationSearch, searchStations } = useEngine();
  const [text, setText] = useState('');
  const query = text.trim();
  const results = useMemo<SearchResult[]>(
    () => (query === '' ? listCommonStations() : searchStations(query)),
    [query, listCommonStations, searchStations],
  );

  useEffect(prepareStationSearch, [prepareStationSearch]);

  const header = results[0] && (
    <Column gap="lg" style={styles.inset}>
      {query === '' && intro}
      <Heading variant="label" isMuted aria-live="polite">
        {getResultsTitle(query, results[0])}
      </Heading>
    </Column>
  );
  const noMatch = (
    <View role="status" style={styles.inset}>
      <EmptyState icon={SearchX} title="No match" message="Check the spelling, or try a city or a well-known sight." />
    </View>
  );
  const typedTextOption = onPickText && query !== '' && (
    <>
      <Divider />
      <ListRow
        icon={PencilLine}
        title={`Use “${query}”`}
        subtitle="For a place that is not in the list"
        onPress={() => onPickText(query)}
      />
    </>
  );

  return (
    <Column isFlexible>
      <View style={styles.inset}>
        <SearchField
          label="Search stations"
          placeholder="Station, city or sight"
          autoFocus={autoFocus}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <FlashList
        // Each query gets a new list: FlashList 2.0 keeps its offset, and throws on a late layout event of a removed row.
        key={query}
        data={results}
        keyExtractor={({ station }) => station.id}
        renderItem={({ item }) => (
          <StationRow
            summary={item}
            sightName={item.sightName}
            onPress={() => {
              onChoose?.(item.choice ?? { stationId: item.station.id });
              onPick?.(item.station);
            }}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={noMatch}
        ListFooterComponent={typedTextOption || null}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
});
