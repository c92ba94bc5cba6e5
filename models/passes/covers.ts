import { memoizeByIdentity } from '@/utils/lazy';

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
  usage: Usage;
  reservations: readonly Reservation[];
}

/** Covers that are used together, and the highest of their levels on each span. */
export interface Combination<Member extends Cover = Cover> {
  covers: readonly Member[];
  levels: readonly number[];
}

const getCoverLister = memoizeByIdentity((datedRoute: DatedRoute) =>
  memoizeByIdentity((entitlement: Entitlement) =>
    isPass(entitlement) ? listPassCovers(datedRoute, entitlement) : listTicketCovers(datedRoute, entitlement),
  ),
);

/** Empty if `entitlement` pays for none of the route. */
export function listCovers(datedRoute: DatedRoute, entitlement: Entitlement): readonly Cover[] {
  return getCoverLister(datedRoute)(entitlement);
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

/** Lists every set of compatible `covers` in which each one is needed, the empty set first. */
export function listCombinations<Member extends Cover>(
  { spans }: DatedRoute,
  covers: readonly Member[],
  areCompatible: (first: Member, second: Member) => boolean,
): Combination<Member>[] {
  const combinations: Combination<Member>[] = [{ covers: [], levels: spans.map(() => COVER_LEVELS.none) }];
  for (const cover of covers) {
    for (const base of combinations.slice()) {
      if (!base.covers.every((other) => areCompatible(cover, other))) continue;
      const members = base.covers.concat(cover);
      if (!members.every((member) => isNeeded(member, members))) continue;
      const levels = base.levels.map((level, index) => Math.max(level, cover.levels[index]!));
      combinations.push({ covers: members, levels });
    }
  }
  return combinations;
}
