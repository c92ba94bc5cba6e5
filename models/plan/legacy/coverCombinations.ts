import { sharesIssuer } from './catalog';
import { COVER_LEVELS, type CoverLevels } from './coverage';
import type { Route } from '@/models/routing/types';

import type { Cover } from './covers';

export interface Combination {
  covers: readonly Cover[];
  levels: CoverLevels;
}

/** True if `cover` pays for something that no other cover of `covers` does. */
function isNeeded(cover: Cover, covers: readonly Cover[]): boolean {
  return cover.levels.some((rideLevels, rideIndex) =>
    rideLevels.some(
      (level, index) =>
        level > COVER_LEVELS.none &&
        covers.every((other) => other === cover || other.levels[rideIndex]![index]! < level),
    ),
  );
}

function canBeHeldTogether(first: Cover, second: Cover): boolean {
  if (first.kind !== 'pass' || second.kind !== 'pass') return true;
  return first.passes.some((pass) => second.passes.some((other) => !sharesIssuer(pass, other)));
}

/** Lists every set of covers in which each one is needed, the empty set first. */
export function listCombinations(route: Route, covers: readonly Cover[]): Combination[] {
  const emptyLevels = route.rides.map((ride) => ride.sections.map(() => COVER_LEVELS.none));
  const combinations: Combination[] = [{ covers: [], levels: emptyLevels }];
  for (const cover of covers) {
    for (const base of [...combinations]) {
      if (!base.covers.every((other) => canBeHeldTogether(cover, other))) continue;
      const members = [...base.covers, cover];
      if (!members.every((member) => isNeeded(member, members))) continue;
      const levels = base.levels.map((rideLevels, rideIndex) =>
        rideLevels.map((level, index) => Math.max(level, cover.levels[rideIndex]![index]!)),
      );
      combinations.push({ covers: members, levels });
    }
  }
  return combinations;
}

/** Returns the entry of `combinations` that has the covers of `combination` except `cover`. */
export function getCombinationWithout(
  combinations: readonly Combination[],
  combination: Combination,
  cover: Cover,
): Combination {
  const others = combination.covers.filter((other) => other !== cover);
  return combinations.find(
    ({ covers }) => covers.length === others.length && covers.every((other) => others.includes(other)),
  )!;
}
