import { DEFAULT_SEATS } from '@/constants/tripOptions';
import { listSeats } from '@/models/tariff/seats';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import { listIndexes } from '@/utils/collections';
import type { Task } from '@/utils/task';

import type { VerdictNotice, VerdictTerms } from './types';
import { comparePlans, getVerdict } from './verdict';

/** Reports the legs whose train has a Green car and whose seat is not of the pass's class. */
export function* listSeatNotices(singleFares: EvaluatedPlan, terms: VerdictTerms): Task<VerdictNotice[]> {
  const { passDays, passClass, passStartDate } = terms;
  const isGreenPass = passClass === 'green';
  const legIndexes = listIndexes(
    singleFares.legs,
    (leg) =>
      leg.kind === 'route' &&
      (leg.leg.seat === 'green') !== isGreenPass &&
      listSeats(leg.route.rides, leg.leg.date).includes('green'),
  );
  if (legIndexes.length === 0) return [];

  const seat = DEFAULT_SEATS[passClass];
  const legs = singleFares.legs.map(({ leg }) => leg);
  const reseatedLegs = legs.map((leg, index) => (legIndexes.includes(index) ? { ...leg, seat } : leg));
  return [
    {
      kind: isGreenPass ? 'green_pass_with_ordinary_seats' : 'ordinary_pass_with_green_seats',
      legCount: legIndexes.length,
      fix: {
        settings: { passDays, passClass, passStartDate },
        seats: { legIndexes, seat },
        verdict: getVerdict(yield* comparePlans(reseatedLegs, terms)),
      },
    },
  ];
}
