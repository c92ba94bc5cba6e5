import type { IsoDate } from '@/utils/dates';

/** Returns the revision with the latest `validFrom` that is not after `date`. */
export function findRevisionInForce<Row extends { validFrom: IsoDate }>(
  revisions: readonly Row[],
  date: IsoDate,
): Row | undefined {
  let latest: Row | undefined;
  for (const revision of revisions) {
    if (revision.validFrom <= date && (!latest || revision.validFrom > latest.validFrom)) latest = revision;
  }
  return latest;
}
