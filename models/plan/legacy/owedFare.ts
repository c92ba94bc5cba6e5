import { sliceRide } from '@/models/routing/rides';
import type { Ride } from '@/models/routing/types';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { priceNozomiTicket } from '@/models/tariff/nozomiTicket';
import { priceSurcharges } from '@/models/tariff/surcharges';
import type { FareOptions, FarePart, FareResult } from '@/models/tariff/types';

import { COVER_LEVELS, type CoverLevels } from './coverage';

/** A charge that a pass holder still pays. */
interface OwedPart {
  part: FarePart;
  /** The rides, or slices of rides, that `part` pays for. */
  rides: readonly Ride[];
}

interface ChargeRule {
  kinds: readonly FarePart['kind'][];
  isOwed: (level: number) => boolean;
  price: (rides: readonly Ride[], options: FareOptions) => FareResult;
}

const BASE_FARE: ChargeRule = {
  kinds: ['base'],
  isOwed: (level) => level === COVER_LEVELS.none,
  price: priceBaseFares,
};
const SURCHARGES: ChargeRule = {
  kinds: ['express', 'green'],
  isOwed: (level) => level <= COVER_LEVELS.baseFare,
  price: priceSurcharges,
};
const NOZOMI_TICKET: ChargeRule = {
  kinds: ['express'],
  isOwed: (level) => level === COVER_LEVELS.allButNozomiTicket,
  price: priceNozomiTicket,
};

function attachRides(part: FarePart, rides: readonly Ride[]): OwedPart {
  return { part, rides: rides.slice(part.firstRideIndex, part.lastRideIndex + 1) };
}

/** Lists the maximal runs of consecutive sections for which `isOwed` holds, each as rides of its own. */
function listOwedRuns(rides: readonly Ride[], levels: CoverLevels, isOwed: ChargeRule['isOwed']): Ride[][] {
  const runs: Ride[][] = [];
  let isRunOpen = false;
  rides.forEach((ride, rideIndex) => {
    const owedFlags = levels[rideIndex]!.map(isOwed);
    let startIndex = owedFlags.indexOf(true);
    while (startIndex >= 0) {
      const coveredIndex = owedFlags.indexOf(false, startIndex);
      const endIndex = coveredIndex < 0 ? owedFlags.length : coveredIndex;
      const slice = endIndex - startIndex === owedFlags.length ? ride : sliceRide(ride, startIndex, endIndex);
      if (isRunOpen && startIndex === 0) runs.at(-1)!.push(slice);
      else runs.push([slice]);
      startIndex = owedFlags.indexOf(true, endIndex);
    }
    isRunOpen = owedFlags.at(-1)!;
  });
  return runs;
}

/**
 * Lists what is left to pay on `rides` at the given cover `levels`. Where a ride leaves the covered area, a separate
 * ticket is priced from the boundary station. `fareParts` is the full fare, whose parts are reused where possible.
 * Returns null if a separate ticket has no price.
 */
export function listOwedParts(
  rides: readonly Ride[],
  options: FareOptions,
  fareParts: readonly FarePart[],
  levels: CoverLevels,
): OwedPart[] | null {
  function priceRuns({ kinds, isOwed, price }: ChargeRule): OwedPart[] | null {
    const owedParts: OwedPart[] = [];
    for (const run of listOwedRuns(rides, levels, isOwed)) {
      const fare = price(run, options);
      if (fare.kind === 'unpriced') return null;
      for (const part of fare.parts) if (kinds.includes(part.kind)) owedParts.push(attachRides(part, run));
    }
    return owedParts;
  }

  function reuseOrPriceRuns(rule: ChargeRule): OwedPart[] | null {
    const owedParts: OwedPart[] = [];
    for (const part of fareParts) {
      if (!rule.kinds.includes(part.kind)) continue;
      const partLevels = levels.slice(part.firstRideIndex, part.lastRideIndex + 1);
      if (partLevels.every((rideLevels) => rideLevels.every(rule.isOwed))) owedParts.push(attachRides(part, rides));
      else if (isOwedAnywhere(rule, partLevels)) return priceRuns(rule);
    }
    return owedParts;
  }

  const baseFares = reuseOrPriceRuns(BASE_FARE);
  const surcharges = reuseOrPriceRuns(SURCHARGES);
  const nozomiTickets = isOwedAnywhere(NOZOMI_TICKET, levels) ? priceRuns(NOZOMI_TICKET) : [];
  if (!baseFares || !surcharges || !nozomiTickets) return null;
  const taxes = fareParts.filter((part) => part.kind === 'tax').map((part) => attachRides(part, rides));
  return [...baseFares, ...surcharges, ...nozomiTickets, ...taxes];
}

function isOwedAnywhere({ isOwed }: ChargeRule, levels: CoverLevels): boolean {
  return levels.some((rideLevels) => rideLevels.some(isOwed));
}
