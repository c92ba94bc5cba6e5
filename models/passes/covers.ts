import type { IsoDate } from '@/utils/dates';

import { isPass } from './catalog';
import { COVER_LEVELS } from './coverage';
import { type DatedRoute, hasReservedSeat } from './datedRoute';
import { listPassCovers } from './passCovers';
import { listTicketCovers } from './ticketCovers';
import type { Entitlement } from './types';
import type { Usage } from './usage';

/** A reserved seat on one train, on a pass that limits them. `feeYen` is 0 for one of the free ones. */
interface Reservation {
  firstRideIndex: number;
  lastRideIndex: number;
  feeYen: number;
}

/** One way in which a pass or visitor ticket pays for some of a route. */
export interface Cover {
  entitlement: Entitlement;
  /** One of `COVER_LEVELS` for each span of the route. */
  levels: readonly number[];
  /** Without the travel day, which `getUsageOn` adds. */
  usage: Usage;
  usesTravelDay: boolean;
  reservations: readonly Reservation[];
}

/** Covers that are used together, and the highest of their levels on each span. */
export interface Combination<Member extends Cover = Cover> {
  covers: readonly Member[];
  levels: readonly number[];
}

/** Empty if `entitlement` pays for none of the route. */
export function listCovers(datedRoute: DatedRoute, entitlement: Entitlement): readonly Cover[] {
  return isPass(entitlement) ? listPassCovers(datedRoute, entitlement) : listTicketCovers(datedRoute, entitlement);
}

export function getUsageOn({ usage, usesTravelDay }: Pick<Cover, 'usage' | 'usesTravelDay'>, date: IsoDate): Usage {
  return usesTravelDay ? { ...usage, travelDates: [date] } : usage;
}

export function coversReservedSeat(datedRoute: DatedRoute, { levels }: Cover): boolean {
  return datedRoute.spans.some(
    ({ rideIndex }, index) =>
      levels[index]! > COVER_LEVELS.none && hasReservedSeat(datedRoute.route.rides[rideIndex]!, datedRoute),
  );
}

/** True if `cover` pays for something that no other of `covers` does. */
function isNeeded(cover: Cover, covers: readonly Cover[]): boolean {
  return cover.levels.some(
    (level, index) =>
      level > COVER_LEVELS.none && covers.every((other) => other === cover || other.levels[index]! < level),
  );
}

export function createEmptyCombination({ spans }: DatedRoute): Combination<never> {
  return { covers: [], levels: spans.map(() => COVER_LEVELS.none) };
}

/** Lists every set of compatible `covers` in which each one is needed, the empty set first. */
export function listCombinations<Member extends Cover>(
  datedRoute: DatedRoute,
  covers: readonly Member[],
  areCompatible: (first: Member, second: Member) => boolean,
): Combination<Member>[] {
  const combinations: Combination<Member>[] = [createEmptyCombination(datedRoute)];
  for (const cover of covers) {
    // `forEach` does not visit the combinations that are appended.
    combinations.forEach((base) => {
      const addsCover = cover.levels.some((level, index) => level > base.levels[index]!);
      if (!addsCover) return;
      const members = [...base.covers, cover];
      if (!base.covers.every((other) => isNeeded(other, members) && areCompatible(cover, other))) return;
      const levels = base.levels.map((level, index) => Math.max(level, cover.levels[index]!));
      combinations.push({ covers: members, levels });
    });
  }
  return combinations;
}
