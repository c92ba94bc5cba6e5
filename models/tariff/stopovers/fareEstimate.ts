/** Estimates of an adult's JR base fare by the standard table alone, which are far quicker than pricing a route. */

import { jrTables } from '@/models/content/loader/tariffs';
import { findBand } from '@/models/tariff/lookups';
import { createLazyGetter } from '@/utils/lazy';

import { countStopoverDays, MAX_ONE_DAY_TENTHS_KM } from './ticket';

const BANDS = jrTables.find(({ id }) => id === 'standard')!.revisions.at(-1)!.trunkBands;

/** JR's rate is ¥12.85 a km before tax from 300 km, and ¥7.05 from 600 km. */
const MIDDLE_DISTANCE_YEN_PER_TENTH_KM = 1.4135;
export const LONG_DISTANCE_YEN_PER_TENTH_KM = 0.7755;
const LONG_DISTANCE_TENTHS_KM = 6000;

/** The widest step of the table. A city zone or rounding can make an estimate too high by about this much. */
export const ESTIMATE_MARGIN_YEN = 330;

const getFaresByKm = createLazyGetter(() => {
  const faresByKm = [0];
  for (const { upToKm, yen } of BANDS) {
    while (faresByKm.length <= upToKm!) faresByKm.push(yen);
  }
  return faresByKm;
});

/** Returns Infinity beyond the end of the table. */
export function estimateFareYen(tenthsKm: number): number {
  return getFaresByKm()[Math.ceil(tenthsKm / 10)] ?? Infinity;
}

/** The stopover tickets whose length is in one range. None is estimated below `getBaseYen` plus its rate. */
interface FareTier {
  maxDayCount: number;
  yenPerTenthKm: number;
  /** For the tickets of at least `tenthsKm`. Infinity if the tier has none. */
  getBaseYen: (tenthsKm: number) => number;
}

function createTier(minTenthsKm: number, maxTenthsKm: number, yenPerTenthKm: number): FareTier {
  const bands = BANDS.filter(({ upToKm }) => upToKm! * 10 > minTenthsKm && upToKm! * 10 <= maxTenthsKm);
  const baseYens = bands.map(({ upToKm, yen }) => yen - upToKm! * 10 * yenPerTenthKm);
  const baseBands = bands.map(({ upToKm }, index) => ({ upToKm, yen: Math.min(...baseYens.slice(index)) }));
  return {
    maxDayCount: countStopoverDays(bands.at(-1)!.upToKm! * 10),
    yenPerTenthKm,
    getBaseYen: (tenthsKm) => findBand(baseBands, tenthsKm)?.yen ?? Infinity,
  };
}

export const FARE_TIERS = [
  createTier(LONG_DISTANCE_TENTHS_KM, Infinity, LONG_DISTANCE_YEN_PER_TENTH_KM),
  createTier(MAX_ONE_DAY_TENTHS_KM, LONG_DISTANCE_TENTHS_KM, MIDDLE_DISTANCE_YEN_PER_TENTH_KM),
];
