import type { SegmentChoice } from '@/models/segments/types';
import type { IsoDate } from '@/utils/dates';

import { useEngine } from './useEngine';
import { type SegmentSearchInput, useSegmentSearch } from './useSegmentSearch';

export interface LegRoutesInput extends SegmentSearchInput {
  /** Null selects the first route. */
  segmentId: string | null;
  returnDate: IsoDate | null;
}

export type LegRoutes = ReturnType<typeof useLegRoutes>;

/** Returns the routes that the leg form offers, the selected one, and that one in reverse. */
export function useLegRoutes(input: LegRoutesInput, initialSegmentId: string | null) {
  const { getSegment, reverseSegmentId } = useEngine();
  const { fromStationId, toStationId, date, returnDate, seat, passClass, segmentId } = input;
  const { search, filter } = useSegmentSearch(input);
  const foundChoices = search?.kind === 'found' ? search.choices : [];
  const options = { date, seat, passClass, traveller: 'adult' } as const;

  /** A saved or picked route stays selectable when the search no longer returns it. */
  function getRetainedChoice(id: string | null): SegmentChoice | [] {
    if (!search || id === null || foundChoices.some(({ segment }) => segment.id === id)) return [];
    const segment = getSegment(id, options);
    return segment?.fromStationId === fromStationId && segment.toStationId === toStationId ? { segment, tags: [] } : [];
  }

  const choices = [...[...new Set([initialSegmentId, segmentId])].flatMap(getRetainedChoice), ...foundChoices];
  const segment = (choices.find((choice) => choice.segment.id === segmentId) ?? foundChoices[0])?.segment ?? null;
  const returnSegment =
    segment && returnDate !== null ? getSegment(reverseSegmentId(segment.id), { ...options, date: returnDate }) : null;
  const isReturnUnpriced = segment !== null && returnDate !== null && returnSegment === null;

  return { search, filter, choices, segment, returnSegment, isReturnUnpriced };
}
