import { t } from '@lingui/core/macro';
import { FlashList } from '@shopify/flash-list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { SCROLL_PROPS } from '@/components/ui/scrollProps';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import type { PlaceChoice, StationMatch, StationSummary } from '@/models/content/search/types';
import { removeZhuyin } from '@/utils/composingText';
import { waitForPaint } from '@/utils/scheduling';

import { StationRow } from './StationRow';

export interface StationSearchProps {
  onChoose: (choice: PlaceChoice) => void;
  /** The trip's other stops. Of two namesakes, the one near them ranks first. */
  contextStationIds?: readonly string[];
  /** When given, the typed text is offered too, for a place that is not in the station list. */
  onPickText?: (text: string) => void;
  autoFocus?: boolean;
  /** Shown above the common stations while nothing is typed. */
  intro?: ReactNode;
}

const MAX_QUERY_LENGTH = 200;

/** The rows that fit above the keyboard. The rest are mounted after the first frame. */
const INITIAL_ROW_COUNT = 3;

/** About one row. FlashList mounts this much beyond the viewport before the first frame of each query. */
const DRAW_DISTANCE = 100;

type SearchResult = StationSummary & Partial<StationMatch>;

function getResultsTitle(query: string, firstResult: SearchResult): string {
  if (query === '') return t`Common stations`;
  return firstResult.isApproximate ? t`“${query}” is not covered. Similar names:` : t`Best matches`;
}

/** A search field above its results. It fills its parent and scrolls itself. */
export function StationSearch({ onChoose, onPickText, contextStationIds, autoFocus, intro }: StationSearchProps) {
  const { listCommonStations, prepareStationSearch, searchStations } = useEngine();
  const [text, setText] = useState('');
  const query = removeZhuyin(text).trim();
  const results: SearchResult[] = query === '' ? listCommonStations() : searchStations(query, contextStationIds);

  // FlashList 2.0 mutates its state while it renders, so it cannot take the interruptible render of `useDeferredMount`.
  const [areAllRowsMounted, setAreAllRowsMounted] = useState(false);
  useEffect(() => void waitForPaint().then(() => setAreAllRowsMounted(true)), []);

  useEffect(prepareStationSearch, [prepareStationSearch]);

  const title = results[0] && getResultsTitle(query, results[0]);
  const header = title !== undefined && (
    <Column gap="lg" style={styles.inset}>
      {query === '' && intro}
      <LiveRegion text={title}>
        <Heading variant="label" isMuted>
          {title}
        </Heading>
      </LiveRegion>
    </Column>
  );
  const noMatch = (
    <View role="status" style={styles.inset}>
      <EmptyState
        icon={SearchX}
        title={t`Not covered`}
        message={t`We have no station or place of that name. Try the nearest station or town.`}
      />
    </View>
  );
  const typedTextOption = onPickText && query !== '' && (
    <>
      <Divider />
      <ListRow
        icon={PencilLine}
        title={t`Use “${query}”`}
        subtitle={t`For a place that is not in the list`}
        onPress={() => onPickText(query)}
      />
    </>
  );

  return (
    <Column isFlexible>
      <View style={styles.inset}>
        <SearchField
          label={t`Search stations`}
          placeholder={t`Station, city or sight`}
          autoFocus={autoFocus}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <FlashList
        // Each query gets a new list: FlashList 2.0 keeps its offset, and throws on a late layout event of a removed row.
        key={query}
        {...SCROLL_PROPS}
        data={areAllRowsMounted ? results : results.slice(0, INITIAL_ROW_COUNT)}
        keyExtractor={({ station, place }) => `${station.id} ${place?.id}`}
        renderItem={({ item }) => (
          <StationRow
            summary={item}
            place={item.place}
            onPress={() => onChoose(item.choice ?? { stationId: item.station.id })}
          />
        )}
        drawDistance={DRAW_DISTANCE}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header || null}
        ListEmptyComponent={noMatch}
        ListFooterComponent={typedTextOption || null}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
});
