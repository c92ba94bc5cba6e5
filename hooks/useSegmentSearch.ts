import { useMemo } from 'react';

import type { PassClass, Seat } from '@/constants/tripOptions';
import type { NamedTrain, SegmentQuery } from '@/models/segments/types';
import type { IsoDate } from '@/utils/dates';

import { type Engine, useEngine } from './useEngine';
import { usePairState } from './usePairState';

/** A way to narrow a search. */
export type RouteFilterOption = { kind: 'all' | 'no_express' | 'jr' | 'subway' } | { kind: 'train'; train: NamedTrain };

export interface RouteFilterState {
  value: RouteFilterOption;
  /** Runs several route searches, so it is called only when the traveller opens the filter. */
  listOptions: () => RouteFilterOption[];
  onChange: (option: RouteFilterOption) => void;
}

export interface SegmentSearchInput {
  fromStationId: string | null;
  toStationId: string | null;
  date: IsoDate;
  seat: Seat;
  passClass: PassClass;
}

const NO_FILTER: RouteFilterOption = { kind: 'all' };

const GENERAL_FILTERS: readonly RouteFilterOption[] = [{ kind: 'no_express' }, { kind: 'jr' }, { kind: 'subway' }];

function applyFilter(engine: Engine, query: SegmentQuery, option: RouteFilterOption): SegmentQuery {
  switch (option.kind) {
    case 'all':
      return query;
    case 'no_express':
      return { ...query, excludesExpress: true };
    case 'train':
      return { ...query, trainIds: [option.train.trainId] };
    default:
      return { ...query, operatorIds: engine.listOperatorIds(option.kind) };
  }
}

/** Lists the filters that leave at least one way to go. */
function listFilterOptions(engine: Engine, query: SegmentQuery): RouteFilterOption[] {
  const generalOptions = GENERAL_FILTERS.filter(
    (option) => engine.findSegments(applyFilter(engine, query, option)).kind === 'found',
  );
  const trainOptions = engine
    .listTrainsBetween(query.fromStationId, query.toStationId)
    .map((train): RouteFilterOption => ({ kind: 'train', train }));
  return [NO_FILTER, ...generalOptions, ...trainOptions];
}

/** Finds the ways between two stations for one adult. `search` and `query` are null until both are chosen. */
export function useSegmentSearch({ fromStationId, toStationId, date, seat, passClass }: SegmentSearchInput) {
  const engine = useEngine();
  const [option, setOption] = usePairState<RouteFilterOption>({ fromStationId, toStationId }, NO_FILTER);

  const unfilteredQuery = useMemo<SegmentQuery | null>(
    () =>
      fromStationId && toStationId ? { fromStationId, toStationId, date, seat, passClass, traveller: 'adult' } : null,
    [fromStationId, toStationId, date, seat, passClass],
  );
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
