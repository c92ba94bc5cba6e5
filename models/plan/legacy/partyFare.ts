import type { Traveller } from '@/constants/tripOptions';
import type { CoverLevels, SeatOptions } from './coverage';
import { listOwedParts } from './owedFare';
import type { Ride } from '@/models/routing/types';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { sumFareYen } from '@/models/tariff/fareResults';
import { priceRides } from '@/models/tariff/routeFare';
import type { FareOptions, FarePart, FareResult } from '@/models/tariff/types';
import { sumForParty } from '@/models/trips/legPricing';
import type { Party } from '@/models/trips/types';
import type { IsoDate } from '@/utils/dates';

import type { Charge } from './problem';

/** Returns what the party pays at the given cover levels, or null if a ticket from a boundary has no price. */
type ChargeLister = (levels: CoverLevels) => Charge[] | null;

const getParts = (fare: FareResult) => (fare.kind === 'priced' ? fare.parts : null);

/** Returns null if `rides` have no fare. `knownAdultParts` is their adult fare, if it is already computed. */
export function createChargeLister(
  rides: readonly Ride[],
  seatOptions: SeatOptions,
  party: Party,
  knownAdultParts?: readonly FarePart[],
): ChargeLister | null {
  const adultOptions: FareOptions = { ...seatOptions, traveller: 'adult' };
  const childOptions: FareOptions = { ...seatOptions, traveller: 'child' };
  const adultParts = knownAdultParts ?? getParts(priceRides(rides, adultOptions));
  const childParts = party.children > 0 ? getParts(priceRides(rides, childOptions)) : [];
  if (!adultParts || !childParts) return null;

  return (levels) => {
    const adultOwed = listOwedParts(rides, adultOptions, adultParts, levels);
    const childOwed = party.children > 0 ? listOwedParts(rides, childOptions, childParts, levels) : adultOwed;
    if (!adultOwed || !childOwed) return null;
    // A child's fare has the same parts as an adult's, in the same order.
    return adultOwed.map(({ part: { kind, label, yen, estimateReasons }, rides: partRides }, index) => ({
      kind,
      label,
      yen: sumForParty(party, yen, childOwed[index]!.part.yen),
      estimateReasons,
      rides: partRides,
    }));
  };
}

/** Prices one base fare ticket over `rides` for the whole party. Returns null if it has no price. */
export function priceBaseCharge(rides: readonly Ride[], date: IsoDate, party: Party): Charge | null {
  const listBaseParts = (traveller: Traveller) =>
    getParts(priceBaseFares(rides, { date, seat: 'unreserved', traveller }));
  const adultParts = listBaseParts('adult');
  const childParts = party.children > 0 ? listBaseParts('child') : [];
  if (!adultParts?.[0] || !childParts) return null;
  return {
    kind: 'base',
    label: adultParts[0].label,
    yen: sumForParty(party, sumFareYen(adultParts), sumFareYen(childParts)),
    estimateReasons: adultParts.flatMap((part) => part.estimateReasons),
    rides,
  };
}
