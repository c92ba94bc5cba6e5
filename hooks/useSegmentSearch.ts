import { useMemo } from 'react';

import type { Seat } from '@/constants/tripOptions';
import type { NamedTrain, SegmentQuery } from '@/models/segments/types';
import type { IsoDate } from '@/utils/dates';

import { type Engine, useEngine } from './useEngine';
import { usePairState } from './usePairState';

const FILTER_MODES = ['bus', 'ferry', 'ropeway'] as const;

/** A way to narrow a search. */
export type RouteFilterOption =
  | { kind: 'all' | 'no_express' | 'jr' | 'subway' }
  | { kind: 'mode'; mode: (typeof FILTER_MODES)[number] }
  | { kind: 'train'; train: NamedTrain };

export interface RouteFilterState {
  value: RouteFilterOption;
  /** Runs several route searches, so it is called only when the traveller opens the filter. */
  listOptions: () => RouteFilterOption[];
  onChange: (option: RouteFilterOption) => void;
}

/** The places that the traveller chose, where they chose more than a station. */
export interface PlacePair {
  fromPlaceId?: string;
  toPlaceId?: string;
}

export interface SegmentSearchInput extends PlacePair {
  fromStationId: string | null;
  toStationId: string | null;
  date: IsoDate;
  seat: Seat;
}

const NO_FILTER: RouteFilterOption = { kind: 'all' };

const GENERAL_FILTERS: readonly RouteFilterOption[] = [{ kind: 'no_express' }, { kind: 'jr' }, { kind: 'subway' }];

function applyFilter(engine: Engine, query: SegmentQuery, option: RouteFilterOption): SegmentQuery {
  switch (option.kind) {
    case 'all':
      return query;
    case 'no_express':
      return { ...query, excludesExpress: true };
    case 'mode':
      return { ...query, mode: option.mode };
    case 'train':
      return { ...query, trainIds: [option.train.trainId] };
    default:
      return { ...query, operatorIds: engine.listOperatorIds(option.kind) };
  }
}

/** Lists the filters that leave at least one way to go, and the modes that change the recommended way. */
function listFilterOptions(engine: Engine, query: SegmentQuery): RouteFilterOption[] {
  function findRecommendedId(option: RouteFilterOption): string | null {
    const search = engine.findSegments(applyFilter(engine, query, option));
    return search.kind === 'found' ? search.choices[0].segment.id : null;
  }
  const usualId = findRecommendedId(NO_FILTER);
  const generalOptions = GENERAL_FILTERS.filter((option) => findRecommendedId(option) !== null);
  const modeOptions = FILTER_MODES.map((mode): RouteFilterOption => ({ kind: 'mode', mode })).filter(
    (option) => (findRecommendedId(option) ?? usualId) !== usualId,
  );
  const trainOptions = engine
    .listTrainsBetween(query.fromStationId, query.toStationId)
    .map((train): RouteFilterOption => ({ kind: 'train', train }));
  return [NO_FILTER, ...generalOptions, ...modeOptions, ...trainOptions];
}

/**
 * Finds the ways between two ends for one adult, from any station of a chosen place. `search` and `query` are null until
 * both ends are chosen.
 */
export function useSegmentSearch(input: SegmentSearchInput) {
  const { fromStationId, toStationId, fromPlaceId, toPlaceId, date, seat } = input;
  const engine = useEngine();
  const [option, setOption] = usePairState<RouteFilterOption>({ fromStationId, toStationId }, NO_FILTER);

  const unfilteredQuery = useMemo<SegmentQuery | null>(() => {
    if (!fromStationId || !toStationId) return null;
    const [, ...otherFromStationIds] = engine.listChoiceStationIds({ stationId: fromStationId, placeId: fromPlaceId });
    const [, ...otherToStationIds] = engine.listChoiceStationIds({ stationId: toStationId, placeId: toPlaceId });
    return { fromStationId, toStationId, otherFromStationIds, otherToStationIds, date, seat, traveller: 'adult' };
  }, [engine, fromStationId, toStationId, fromPlaceId, toPlaceId, date, seat]);
  const query = useMemo(
    () => unfilteredQuery && applyFilter(engine, unfilteredQuery, option),
    [engine, unfilteredQuery, option],
  );
  const search = useMemo(() => query && engine.findSegments(query), [engine, query]);

  const filter: RouteFilterState = {
    value: option,
    listOptions: () => (unfilteredQuery ? listFilterOptions(engine, unfilteredQuery) : [NO_FILTER]),
    onChange: setOption,
  };
  return { search, query, filter };
}
