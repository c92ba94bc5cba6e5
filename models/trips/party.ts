import { type DatedRoute, memoizeByFares } from '@/models/passes/datedRoute';
import type { Fare } from '@/models/passes/fares';
import { sumBy } from '@/utils/collections';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

import type { Headcount, PartyPrice } from './evaluation/types';
import type { Party } from './records';

const FREE_INFANTS_PER_TICKET = 2;

/** Each adult or child takes two under-sixes free. A third pays as a child, as does one in a reserved seat. */
export function getHeadcount({ adults, children, infants, seatedInfants }: Party, hasReservedSeat: boolean): Headcount {
  const seatedCount = hasReservedSeat ? seatedInfants : 0;
  const unseatedCount = infants + seatedInfants - seatedCount;
  const extraCount = Math.max(0, unseatedCount - FREE_INFANTS_PER_TICKET * (adults + children));
  return { adultCount: adults, childCount: children + seatedCount + extraCount };
}

/** Under-sixes pay no visitor tax. */
function countChildFares(fare: Fare, party: Party): number {
  const hasInfants = party.infants + party.seatedInfants > 0;
  return hasInfants && fare.kind !== 'tax' ? getHeadcount(party, fare.hasReservedSeat).childCount : party.children;
}

export function sumForParty(fare: Fare, party: Party, field: keyof Fare['adult'] = 'yen'): number {
  return party.adults * fare.adult[field] + countChildFares(fare, party) * fare.child[field];
}

export function sumFares(fares: readonly Fare[], party: Party): number {
  return sumBy(fares, (fare) => sumForParty(fare, party));
}

export function getFarePrice(fare: Fare, party: Party): PartyPrice {
  const childCount = countChildFares(fare, party);
  return {
    adultCount: party.adults,
    childCount,
    adultYen: fare.adult.yen,
    childYen: childCount > 0 ? fare.child.yen : null,
    partyYen: sumForParty(fare, party),
    estimateReasons: fare.estimateReasons,
    marginYen: sumForParty(fare, party, 'forecastMarginYen'),
  };
}

/** Like `memoizeByFares`, for each make-up of the party. */
export function memoizeByPartyFares<Value extends object>(compute: (datedRoute: DatedRoute, party: Party) => Value) {
  const gettersByKey = new Map<string, (datedRoute: DatedRoute) => Value>();
  const getPartyGetter = memoizeByIdentity(({ adults, children, infants, seatedInfants }: Party) => {
    const party = { adults, children, infants, seatedInfants };
    const createGetter = () => memoizeByFares((datedRoute) => compute(datedRoute, party));
    return getOrInsert(gettersByKey, JSON.stringify(party), createGetter);
  });
  return (datedRoute: DatedRoute, party: Party) => getPartyGetter(party)(datedRoute);
}
