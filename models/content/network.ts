import { getRequired, indexById } from '@/utils/collections';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { convertLinkToLine } from './links';
import { linkRecords } from './loader/links';
import { lineRecords, operatorRecords, prefectureRecords } from './loader/network';
import type { LinkRecord } from './schemas/links';
import type { LineRecord, Operator, StopRecord } from './schemas/network';
import type { Line, Network, Section, Station } from './types';

const getFareTenthsKm = (stop: StopRecord) => stop.fareTenthsKm ?? stop.tenthsKm;

function buildLine(record: LineRecord, operators: ReadonlyMap<string, Operator>, link: LinkRecord | null): Line {
  const line: Line = { ...record, link, forwardSections: [], backwardSections: [] };
  function createSection(index: number, isForward: boolean): Section {
    const previousStop = record.stops[index]!;
    const stop = record.stops[index + 1]!;
    return {
      line,
      operator: getRequired(operators, stop.operatorId ?? record.operatorId),
      fromStationId: (isForward ? previousStop : stop).stationId,
      toStationId: (isForward ? stop : previousStop).stationId,
      tenthsKm: stop.tenthsKm - previousStop.tenthsKm,
      fareTenthsKm: getFareTenthsKm(stop) - getFareTenthsKm(previousStop),
      isLocalClass: stop.isLocalClass ?? false,
      isInOsakaZone: stop.isInOsakaZone ?? false,
      isKmSourced: !stop.kmBasis && !previousStop.kmBasis,
    };
  }
  const laterStops = record.stops.slice(1);
  line.forwardSections = laterStops.map((_stop, index) => createSection(index, true));
  line.backwardSections = laterStops.map((_stop, index) => createSection(index, false));
  return line;
}

function* buildNetwork(): Task<Network> {
  const operators = indexById(operatorRecords);
  const stations = new Map<string, Station>();
  for (const { prefecture, stations: records } of prefectureRecords) {
    for (const { id, nameEn, nameJa, reading, lat, lon, area } of records) {
      stations.set(id, { id, nameEn, nameJa, reading, lat, lon, area, prefecture, lines: [] });
    }
    yield;
  }

  const lines = new Map<string, Line>();
  function addLine(line: Line) {
    lines.set(line.id, line);
    // Most stations are on one line, and share this array.
    const onlyLine = [line];
    for (const { stationId } of line.stops) {
      const station = getRequired(stations, stationId);
      if (station.lines.length === 0) station.lines = onlyLine;
      else if (!station.lines.includes(line)) station.lines = station.lines.concat(line);
    }
  }
  for (const record of lineRecords) {
    addLine(buildLine(record, operators, null));
    yield;
  }
  for (const link of linkRecords) addLine(buildLine(convertLinkToLine(link, stations), operators, link));
  return { operators, stations, lines };
}

export const getNetwork = createSteppedGetter(buildNetwork);

/** For ids from bundled content. Throws if `stationId` is unknown. */
export function getStation(stationId: string): Station {
  return getRequired(getNetwork().stations, stationId);
}

export function isAirport(station: Station): boolean {
  return station.area === 'airports';
}

/** For ids from user data or a URL, which may be unknown. */
export function findStation(stationId: string): Station | undefined {
  return getNetwork().stations.get(stationId);
}
