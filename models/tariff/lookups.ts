import { listLineSections } from '@/models/content/lineSections';
import { getNetwork } from '@/models/content/network';
import type { Section } from '@/models/content/types';
import { getRequired } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

import type { AddOn, AddOnStretch, Band, LineRange, PairTable, Period } from './records';

/** `tenthsKm` is an integer, so rounding error cannot select the wrong band. */
export function findBand(bands: readonly Band[], tenthsKm: number): Band | undefined {
  const km = tenthsKm / 10;
  return bands.find(({ upToKm }) => upToKm === undefined || km <= upToKm);
}

export function findPairValue<Value>(
  table: PairTable<Value> | undefined,
  stationId: string,
  otherStationId: string,
): Value | undefined {
  return table?.[stationId]?.[otherStationId] ?? table?.[otherStationId]?.[stationId];
}

/** Lists the add-ons that a route pays. */
export function listAddOnStretches(
  addOns: readonly AddOn[],
  isOnRoute: (stationId: string) => boolean,
): AddOnStretch[] {
  const isRidden = (stretch: AddOnStretch) => stretch.stationIds.every(isOnRoute);
  return addOns.map(({ stretches }) => stretches.find(isRidden)).filter((stretch) => stretch !== undefined);
}

export function isInPeriods(periods: readonly Period[], date: IsoDate): boolean {
  return periods.some((period) => period[0] <= date && date <= period[1]);
}

/** Lists the sections of `range` in both directions. */
export function listRangeSections({ lineId, stationIds }: LineRange): Section[] {
  const line = getRequired(getNetwork().lines, lineId);
  if (!stationIds) return [...line.forwardSections, ...line.backwardSections];
  const [firstId, lastId] = stationIds;
  return [...listLineSections(line, firstId, lastId), ...listLineSections(line, lastId, firstId)];
}
