import type { PassClass } from '@/constants/tripOptions';
import type { Ride } from '@/models/routing/types';
import { collectEstimateReasons, sumFareYen } from '@/models/tariff/fareResults';
import type { FareOptions, FarePart } from '@/models/tariff/types';

import { findPass } from './catalog';
import { COVER_LEVELS } from './coverage';
import { listCovers } from './covers';
import { createDatedRoute } from './datedRoute';
import { listOwedFares } from './owedFares';
import type { PassCharge } from './types';

/** @deprecated Use `evaluateSegment`. */
export function priceWithNationalPass(
  rides: readonly Ride[],
  options: FareOptions & { passClass: PassClass },
  fareParts: readonly FarePart[],
): PassCharge {
  const route = createDatedRoute({ fromStationId: '', toStationId: '', rides, minutes: 0 }, options);
  const [cover] = listCovers(route, findPass(`japan-rail-pass-${options.passClass}`)!);
  const fares = cover && listOwedFares(route, { covers: [cover], levels: cover.levels });
  const owedParts = fares?.map((fare) => (options.traveller === 'adult' ? fare.adult : fare.getChild()) as FarePart);
  if (!cover || !owedParts || sumFareYen(owedParts) >= sumFareYen(fareParts)) {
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
    rideCoverages: rides.map((_ride, rideIndex) => {
      const levels = cover.levels.filter((_level, index) => route.spans[index]!.rideIndex === rideIndex);
      if (levels.every((level) => level === COVER_LEVELS.full)) return 'covered';
      return levels.every((level) => level === COVER_LEVELS.none) ? 'not_covered' : 'partial';
    }),
    estimateReasons: collectEstimateReasons(owedParts),
  };
}
