import { getNetwork, getStation } from '@/models/content/network';
import type { Station } from '@/models/content/types';
import { groupBy } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import { splitWords } from './normalize';

const removeLeadingZero = (stationNumber: string) => stationNumber.replace(/(?<=\D)0(?=\d)/, '');

const getStopsByNumber = createLazyGetter(() =>
  groupBy(
    [...getNetwork().lines.values()].flatMap((line) => line.stops),
    (stop) => stop.number && removeLeadingZero(stop.number.toLowerCase()),
  ),
);

/** Lists the stations with the number `query`, such as "JY17", "g-9" or "JR-A31". Cities reuse each other's numbers. */
export function listStationsByNumber(query: string): Station[] {
  const stationNumber = /^(?:jr(?=[a-z]))?([a-z]{1,3}\d{1,3})$/.exec(splitWords(query).join(''))?.[1];
  if (!stationNumber) return [];
  const stops = getStopsByNumber().get(removeLeadingZero(stationNumber)) ?? [];
  return stops.map((stop) => getStation(stop.stationId));
}
