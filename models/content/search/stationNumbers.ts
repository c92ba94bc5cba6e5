import { getNetwork, getStation } from '@/models/content/network';

import { MATCH_COSTS } from './costs';
import { getProminence } from './prominence';
import type { Candidate } from './types';

/** Lists the stations with the number `foldedText`, such as "jy17", "g9" or "jra31". Cities reuse each other's numbers. */
export function listStationNumberMatches(foldedText: string): Candidate[] {
  const [, letters, digits] = /^(?:jr(?=[a-z]))?([a-z]{1,3})0?(\d{1,3})$/.exec(foldedText) ?? [];
  if (!letters) return [];
  const numbers = [`${letters}${digits}`.toUpperCase(), `${letters}0${digits}`.toUpperCase()];
  return [...getNetwork().lines.values()]
    .flatMap((line) => line.stops.filter(({ number }) => number !== undefined && numbers.includes(number)))
    .map((stop) => getStation(stop.stationId))
    .map((station) => ({
      target: station,
      station,
      cost: MATCH_COSTS.literal - getProminence(station),
      quality: 'exact',
    }));
}
