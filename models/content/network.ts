import lineFiles from '@/assets/content/lines';
import operatorFile from '@/assets/content/operators.json';
import stationFiles from '@/assets/content/stations';
import { getRequired, indexById } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import type { LineRecord, Operator, PrefectureRecord, StopRecord } from './records';
import type { Line, Network, Section, Station } from './types';

const getFareTenthsKm = (stop: StopRecord) => stop.fareTenthsKm ?? stop.tenthsKm;

function buildLine(record: LineRecord, operators: ReadonlyMap<string, Operator>): Line {
  const line: Line = { ...record, forwardSections: [], backwardSections: [] };
  record.stops.forEach((stop, index) => {
    const previousStop = record.stops[index - 1];
    if (!previousStop) return;
    const buildSection = (fromStationId: string, toStationId: string): Section => ({
      line,
      operator: getRequired(operators, stop.operatorId ?? record.operatorId),
      fromStationId,
      toStationId,
      tenthsKm: stop.tenthsKm - previousStop.tenthsKm,
      fareTenthsKm: getFareTenthsKm(stop) - getFareTenthsKm(previousStop),
      isLocalClass: stop.isLocalClass ?? false,
      isInOsakaZone: stop.isInOsakaZone ?? false,
      isKmSourced: !stop.kmBasis && !previousStop.kmBasis,
    });
    line.forwardSections.push(buildSection(previousStop.stationId, stop.stationId));
    line.backwardSections.push(buildSection(stop.stationId, previousStop.stationId));
  });
  return line;
}

function buildNetwork(): Network {
  const operators = indexById(operatorFile as Operator[]);
  const lines = (lineFiles as LineRecord[]).map((record) => buildLine(record, operators));
  const stations = indexById(
    (stationFiles as PrefectureRecord[]).flatMap(({ prefecture, stations }) =>
      stations.map((record): Station => ({ ...record, prefecture, lines: [] })),
    ),
  );
  for (const line of lines) {
    const stationIds = new Set(line.stops.map((stop) => stop.stationId));
    for (const stationId of stationIds) getRequired(stations, stationId).lines.push(line);
  }
  return { operators, stations, lines: indexById(lines) };
}

export const getNetwork = createLazyGetter(buildNetwork);

/** For ids from bundled content. Throws if `stationId` is unknown. */
export function getStation(stationId: string): Station {
  return getRequired(getNetwork().stations, stationId);
}

/** For ids from user data or a link, which may be unknown. */
export function findStation(stationId: string): Station | undefined {
  return getNetwork().stations.get(stationId);
}
