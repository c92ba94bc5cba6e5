import { barrierFreeRevisions } from '@/models/content/loader/tariffs';
import { findRevisionInForce } from '@/models/content/revisions';
import { getPathStationId } from '@/models/tariff/paths';
import type { IsoDate } from '@/utils/dates';

import { findExtendedFareYen } from './tableFare';
import { getFareTenthsKm, getTrackGraph, type TrackPath } from './track';

/** Returns the table fare of `path` continued to `stationId`, or undefined unless that lies beyond one of its ends. */
function findContinuedFareYen(path: TrackPath, stationId: string, date: IsoDate): number | undefined {
  const tenthsKmToFirst = getTrackGraph().getDistance(stationId, getPathStationId(path, 0));
  const tenthsKmToLast = getTrackGraph().getDistance(stationId, getPathStationId(path, -1));
  if (Math.abs(tenthsKmToFirst - tenthsKmToLast) !== getFareTenthsKm(path)) return undefined;
  const endIndex = tenthsKmToFirst < tenthsKmToLast ? 0 : -1;
  return findExtendedFareYen(path.edges, endIndex, Math.min(tenthsKmToFirst, tenthsKmToLast), date);
}

/** The charge is waived where a ticket to a station farther on, outside the area, has the same table fare. */
export function getBarrierFreeYen(path: TrackPath, tableYen: number, date: IsoDate): number {
  const revision = findRevisionInForce(barrierFreeRevisions, date);
  if (!revision || !path.stationIds.every((stationId) => revision.stationIds.includes(stationId))) return 0;
  const isWaived = revision.outerStationIds.some((id) => findContinuedFareYen(path, id, date) === tableYen);
  return isWaived ? 0 : revision.yen;
}
