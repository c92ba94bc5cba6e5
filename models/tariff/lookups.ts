import { listLineSections } from '@/models/content/lineSections';
import { getNetwork } from '@/models/content/network';
import type { Period } from '@/models/content/schemas/common';
import type { AddOn, Band, LineRange, PairTable } from '@/models/content/schemas/fares';
import type { Section } from '@/models/content/types';
import { findPartitionIndex, getRequired } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

/** Matches the bands that reach `tenthsKm`. It is an integer, so rounding error cannot select the wrong band. */
function createBandTest(tenthsKm: number): (band: Band) => boolean {
  return ({ upToKm }) => upToKm === undefined || tenthsKm / 10 <= upToKm;
}

/** `bands` are in ascending order. */
export function findBand(bands: readonly Band[], tenthsKm: number): Band | undefined {
  return bands[findPartitionIndex(bands, createBandTest(tenthsKm))];
}

export function findPairValue<Value>(
  table: PairTable<Value> | undefined,
  stationId: string,
  otherStationId: string,
): Value | undefined {
  return table?.[stationId]?.[otherStationId] ?? table?.[otherStationId]?.[stationId];
}

/** Lists the add-ons that a route pays. `tenthsKm` is its length, needed only for a stretch with `upToKm`. */
export function listAddOnAmounts(
  addOns: readonly AddOn[],
  isOnRoute: (stationId: string) => boolean,
  tenthsKm = Infinity,
): Band[] {
  const isWithinBand = createBandTest(tenthsKm);
  const amounts: Band[] = [];
  for (const { stretches } of addOns) {
    const stretch = stretches.find(
      (candidate) => candidate.stationIds.filter(isOnRoute).length >= 2 && isWithinBand(candidate),
    );
    if (stretch) amounts.push(stretch);
  }
  return amounts;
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
