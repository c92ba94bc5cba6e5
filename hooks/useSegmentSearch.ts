import { useMemo, useState } from 'react';

import type { PassClass, Seat } from '@/constants/tripOptions';
import type { SegmentQuery } from '@/models/segments/types';
import type { IsoDate } from '@/utils/dates';

import { type Engine, useEngine } from './useEngine';

/** A way to narrow a search. Its `label` is displayed, and identifies it. */
export interface RouteFilterOption extends Pick<SegmentQuery, 'operatorIds' | 'trainIds'> {
  label: string;
}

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

const NO_FILTER: RouteFilterOption = { label: 'All trains' };

/** Lists the filters that leave at least one way to go. */
function listFilterOptions(engine: Engine, query: SegmentQuery): RouteFilterOption[] {
  const operatorOptions = [
    { label: 'JR only', operatorIds: engine.listOperatorIds('jr') },
    { label: 'Subway only', operatorIds: engine.listOperatorIds('subway') },
  ].filter(({ operatorIds }) => engine.findSegments({ ...query, operatorIds }).kind === 'found');
  const trainOptions = engine
    .listTrainsBetween(query.fromStationId, query.toStationId)
    .map(({ trainId, nameEn }) => ({ label: nameEn, trainIds: [trainId] }));
  return [NO_FILTER, ...operatorOptions, ...trainOptions];
}

/** Finds the ways between two stations for one adult. `search` is null until both stations are chosen. */
export function useSegmentSearch({ fromStationId, toStationId, date, seat, passClass }: SegmentSearchInput) {
  const engine = useEngine();
  const pairKey = `${fromStationId} ${toStationId}`;
  const [selection, setSelection] = useState({ pairKey, option: NO_FILTER });
  const value = selection.pairKey === pairKey ? selection.option : NO_FILTER;
  const { operatorIds, trainIds } = value;

  const query = useMemo<SegmentQuery | null>(
    () =>
      fromStationId && toStationId ? { fromStationId, toStationId, date, seat, passClass, traveller: 'adult' } : null,
    [fromStationId, toStationId, date, seat, passClass],
  );
  const search = useMemo(
    () => query && engine.findSegments({ ...query, operatorIds, trainIds }),
    [engine, query, operatorIds, trainIds],
  );

  const filter: RouteFilterState = {
    value,
    listOptions: () => (query ? listFilterOptions(engine, query) : [NO_FILTER]),
    onChange: (option) => setSelection({ pairKey, option }),
  };
  return { search, filter };
}
