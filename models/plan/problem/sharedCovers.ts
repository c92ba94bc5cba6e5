import { type Cover, listCovers } from '@/models/passes/covers';
import type { DatedRoute } from '@/models/passes/datedRoute';
import type { Entitlement } from '@/models/passes/types';
import { getUsageKey } from '@/models/passes/usage';
import { sumBy } from '@/utils/collections';

/** The same cover from any one of `entitlements`. */
export interface SharedCover extends Cover {
  entitlements: Entitlement[];
  /** Equal for covers that ask the same of the same entitlements. */
  needKey: string;
}

function isSameCover(first: Cover, second: Cover): boolean {
  const formatFees = ({ reservations }: Cover) => reservations.map(({ feeYen }) => feeYen).join();
  return (
    first.levels.every((level, index) => level === second.levels[index]) &&
    first.usesTravelDay === second.usesTravelDay &&
    getUsageKey(first.usage) === getUsageKey(second.usage) &&
    formatFees(first) === formatFees(second)
  );
}

export function listSharedCovers(datedRoute: DatedRoute, entitlements: readonly Entitlement[]): SharedCover[] {
  const sharedCovers: SharedCover[] = [];
  for (const entitlement of entitlements) {
    for (const cover of listCovers(datedRoute, entitlement)) {
      let sharedCover = sharedCovers.find((other) => isSameCover(cover, other));
      if (!sharedCover) {
        const { levels, usage, usesTravelDay, reservations } = cover;
        const needKey = getUsageKey(usage);
        sharedCover = { entitlement, levels, usage, usesTravelDay, reservations, entitlements: [], needKey };
        sharedCovers.push(sharedCover);
      }
      sharedCover.entitlements.push(entitlement);
      sharedCover.needKey += `,${entitlement.id}`;
    }
  }
  return sharedCovers;
}

export function listWidestCovers(covers: readonly SharedCover[], maxCount: number): readonly SharedCover[] {
  if (covers.length <= maxCount) return covers;
  const getWidth = ({ levels }: Cover) => sumBy(levels, (level) => level);
  return [...covers].sort((first, second) => getWidth(second) - getWidth(first)).slice(0, maxCount);
}
