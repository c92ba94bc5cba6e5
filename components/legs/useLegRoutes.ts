import { isTravelDate } from '@/components/trips/isTravelDate';
import type { PassClass } from '@/constants/tripOptions';
import { useEngine } from '@/hooks/useEngine';
import { useSegmentSearch } from '@/hooks/useSegmentSearch';
import type { SegmentChoice } from '@/models/segments/types';

import type { LegFormValues } from './legFormValues';

export type LegRoutes = ReturnType<typeof useLegRoutes>;

/** Returns the routes that the leg form offers for its `values`, the selected one, and that one in reverse. */
export function useLegRoutes(values: LegFormValues, initialSegmentId: string | null, passClass: PassClass) {
  const { getSegment, reverseSegmentId } = useEngine();
  const { kind, date, returnDate, seat, segmentId } = values;
  const fromStationId = (kind === 'route' && isTravelDate(date) && values.from?.stationId) || null;
  const toStationId = values.to?.stationId ?? null;
  const { search, filter } = useSegmentSearch({ fromStationId, toStationId, date, seat, passClass });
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
    segment && isTravelDate(returnDate)
      ? getSegment(reverseSegmentId(segment.id), { ...options, date: returnDate })
      : null;
  const isReturnUnpriced = segment !== null && isTravelDate(returnDate) && returnSegment === null;

  return { search, filter, choices, segment, returnSegment, isReturnUnpriced };
}
