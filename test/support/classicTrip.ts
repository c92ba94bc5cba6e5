import { addIsoDays } from '@/utils/dates';

import { buildLeg, buildTrip } from './savedData';

const START_DATE = '2027-03-05';

// Reserved seats in the regular season: 3,140 + 13,850 + 11,300 + 10,420 + 14,400 = 53,110 yen.
const SEGMENT_IDS = [
  'narita-airport-terminal-1~narita-express-shinjuku~tokyo',
  'tokyo~hikari-okayama~kyoto',
  'kyoto~hikari-okayama~shin-osaka~sakura~hiroshima',
  'hiroshima~sakura~shin-osaka',
  'shin-osaka~hikari-okayama~tokyo',
];

/** Builds a reserved leg on `segmentId`, on the 1-based `dayNumber` of the classic trip. */
export function buildRouteLeg(segmentId: string, dayNumber: number, overrides = {}) {
  const tokens = segmentId.split('~');
  const date = addIsoDays(START_DATE, dayNumber - 1);
  return buildLeg({
    kind: 'route',
    fromStationId: tokens[0],
    toStationId: tokens.at(-1),
    segmentId,
    seat: 'reserved',
    date,
    ...overrides,
  });
}

/** Builds Narita Airport, Tokyo, Kyoto, Hiroshima, Shin-Osaka, Tokyo: one leg for each of `dayNumbers`. */
export function buildClassicTrip(dayNumbers = [1, 3, 5, 6, 7], tripOverrides = {}) {
  return {
    trips: [buildTrip({ startDate: START_DATE, ...tripOverrides })],
    legs: dayNumbers.map((dayNumber, index) => buildRouteLeg(SEGMENT_IDS[index], dayNumber)),
  };
}
