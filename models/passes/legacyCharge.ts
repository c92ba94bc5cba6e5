import type { PassClass } from '@/constants/tripOptions';
import { getPasses } from '@/models/plan/legacy/catalog';
import { COVER_LEVELS, getPassLevels } from '@/models/plan/legacy/coverage';
import { listOwedParts } from '@/models/plan/legacy/owedFare';
import type { Ride } from '@/models/routing/types';
import { collectEstimateReasons, sumFareYen } from '@/models/tariff/fareResults';
import type { FareOptions, FarePart } from '@/models/tariff/types';

import type { PassCharge, PassCoverage } from './types';

const getNationalPass = (passClass: PassClass) => getPasses().get(`japan-rail-pass-${passClass}`)!;

function getRideCoverage(levels: readonly number[]): PassCoverage {
  if (levels.every((level) => level === COVER_LEVELS.full)) return 'covered';
  return levels.every((level) => level === COVER_LEVELS.none) ? 'not_covered' : 'partial';
}

/** Returns what one holder of the national pass pays on `rides`, whose full fare is `fareParts`. */
export function priceWithNationalPass(
  rides: readonly Ride[],
  options: FareOptions & { passClass: PassClass },
  fareParts: readonly FarePart[],
): PassCharge {
  const levels = getPassLevels(getNationalPass(options.passClass), rides, options);
  const owedParts = listOwedParts(rides, options, fareParts, levels)?.map(({ part }) => part) ?? fareParts;
  // Between neighbouring stations the Nozomi ticket costs more than an ordinary ticket, which the holder buys instead.
  if (sumFareYen(owedParts) >= sumFareYen(fareParts)) {
    return {
      coverage: 'not_covered',
      owedYen: sumFareYen(fareParts),
      owedParts: [],
      rideCoverages: rides.map(() => 'not_covered'),
      estimateReasons: collectEstimateReasons(fareParts),
    };
  }
  return {
    coverage: owedParts.every((part) => part.kind === 'tax') ? 'covered' : 'partial',
    owedYen: sumFareYen(owedParts),
    owedParts,
    rideCoverages: levels.map(getRideCoverage),
    estimateReasons: collectEstimateReasons(owedParts),
  };
}
