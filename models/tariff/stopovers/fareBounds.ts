/** Lower bounds on JR base fares, which are far quicker to compute than the fares. */

import { jrTables, zonedCityRecords } from '@/models/content/loader/tariffs';
import { joinsCentralStations } from '@/models/tariff/jr/centralTokyo';
import { getChargedTenthsKm } from '@/models/tariff/jr/routeRules';
import { findBand } from '@/models/tariff/lookups';
import { createRideGroup } from '@/models/tariff/rideGroups';
import { sumBy } from '@/utils/collections';
import { createLazyGetter, memoizeByIdentity, memoizeByValue } from '@/utils/lazy';

import { countStopoverDays, MAX_CITY_ZONE_TENTHS_KM, MAX_ONE_DAY_TENTHS_KM } from './ticket';
import type { Track } from './track';

/** No JR fare for up to `LONG_DISTANCE_TENTHS_KM` by the shortest route is below this rate, special fares included. */
const MIN_YEN_PER_TENTH_KM = 1.25;

/** Beyond 600 km, JR's rate falls to ¥7.05 a km before tax. */
const LONG_DISTANCE_TENTHS_KM = 6000;
const LONG_DISTANCE_YEN_PER_TENTH_KM = 0.775;

/** The stopover tickets whose charged distance is in one range. None costs less than `getBaseYen` plus its rate. */
export interface FareTier {
  maxDayCount: number;
  yenPerTenthKm: number;
  /** For the tickets of at least `tenthsKm`. Infinity if the tier has none. */
  getBaseYen: (tenthsKm: number) => number;
}

/** A fare across companies is the standard fare plus add-ons, so no fare is below the lowest of the tables. */
function createTier(minTenthsKm: number, maxTenthsKm: number, yenPerTenthKm: number): FareTier {
  const bands = jrTables
    .flatMap(({ revisions }) => revisions)
    .flatMap(({ trunkBands, localBands = [] }) => trunkBands.concat(localBands))
    .filter(({ upToKm }) => upToKm! * 10 > minTenthsKm && upToKm! * 10 <= maxTenthsKm)
    .sort((first, second) => second.upToKm! - first.upToKm!);
  let yen = Infinity;
  const baseBands = bands
    .map((band) => {
      yen = Math.min(yen, band.yen - band.upToKm! * 10 * yenPerTenthKm);
      return { upToKm: band.upToKm, yen };
    })
    .reverse();
  return {
    maxDayCount: countStopoverDays(bands[0]!.upToKm! * 10),
    yenPerTenthKm,
    getBaseYen: (tenthsKm) => findBand(baseBands, tenthsKm)?.yen ?? Infinity,
  };
}

export const getFareTiers = createLazyGetter(() => [
  createTier(LONG_DISTANCE_TENTHS_KM, Infinity, LONG_DISTANCE_YEN_PER_TENTH_KM),
  createTier(MAX_ONE_DAY_TENTHS_KM, LONG_DISTANCE_TENTHS_KM, MIN_YEN_PER_TENTH_KM),
]);

const getWholeTable = createLazyGetter(() => createTier(MAX_ONE_DAY_TENTHS_KM, Infinity, 0));

/** Returns the least that an adult pays for a stopover ticket whose charged distance is at least `tenthsKm`. */
export function getMinTicketYen(tenthsKm: number): number {
  return getWholeTable().getBaseYen(tenthsKm);
}

/** Returns the least that an adult pays for shortest routes whose lengths add up to `tenthsKm`. */
export function getMinFareYen(tenthsKm: number): number {
  const longTenthsKm = Math.max(0, tenthsKm - LONG_DISTANCE_TENTHS_KM);
  return (tenthsKm - longTenthsKm) * MIN_YEN_PER_TENTH_KM + longTenthsKm * LONG_DISTANCE_YEN_PER_TENTH_KM;
}

/** Only central Tokyo can be uncharged on a bridge, and no shortest route through it is this long. */
export const MAX_UNCHARGED_BRIDGE_TENTHS_KM = 250;

/** Returns the most of `track` that fixed routes, free doubling back and the rule for central Tokyo leave uncharged. */
export const getMaxUnchargedTenthsKm = memoizeByIdentity((track: Track): number => {
  const centralTenthsKm = sumBy(track.edges.filter(joinsCentralStations), ({ tenthsKm }) => tenthsKm);
  return Math.max(0, track.tenthsKm.at(-1)! - getChargedTenthsKm(createRideGroup(track.rides, 0))) + centralTenthsKm;
});

/** Lists the stations that a route may pass without leaving the zoned city of a station. */
const listCityStationIds = memoizeByValue((stationId: string): string[] => {
  const city = zonedCityRecords.find(({ zones }) => zones.some(({ stationIds }) => stationIds.includes(stationId)));
  return city ? city.zones.flatMap(({ stationIds }) => stationIds).concat(city.passThroughStationIds ?? []) : [];
});

/** Returns how much more a city zone can leave uncharged, on a ticket that has this end of `track`. */
export function getMaxZoneTenthsKm({ stationIds, edges }: Track, end: 'origin' | 'destination'): number {
  const getIndex = (stepCount: number) => (end === 'origin' ? stepCount : -1 - stepCount);
  const cityIds = listCityStationIds(stationIds.at(getIndex(0))!);
  let tenthsKm = 0;
  for (let stepCount = 0; stepCount < edges.length; stepCount++) {
    if (!cityIds.includes(stationIds.at(getIndex(stepCount + 1))!)) return tenthsKm;
    const edge = edges.at(getIndex(stepCount))!;
    if (!joinsCentralStations(edge)) tenthsKm += edge.tenthsKm;
  }
  return tenthsKm + MAX_CITY_ZONE_TENTHS_KM;
}
