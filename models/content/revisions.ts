import type { IsoDate } from '@/utils/dates';

/** The provenance that every tariff, pass price and calendar carries. */
export interface Revision {
  validFrom: IsoDate;
  /** The id of a `Source` under assets/content/sources. */
  sourceId: string;
  checkedOn: IsoDate;
  /** False when an amount is recalled or estimated. Fares that use it are shown as "about ¥…". */
  isConfirmed: boolean;
}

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
