import { listLineSections } from '@/models/content/lineSections';
import { stoppingOperations } from '@/models/content/loader/services';
import { getNetwork } from '@/models/content/network';
import type { LinkRecord } from '@/models/content/schemas/links';
import type { LineMode, ServiceMode } from '@/models/content/schemas/network';
import type { Operation, ServiceRecord } from '@/models/content/schemas/services';
import type { Line, Section } from '@/models/content/types';
import { getRequired } from '@/utils/collections';

import { estimateStoppingMinutes, interpolateSectionMinutes } from './runningTimes';
import type { Service } from './types';

/** A service in one form, whether it comes from a service record, a link or a line. */
export interface ServiceDefinition {
  service: Service;
  operation: Operation;
  /** Null for the service of a link or a line. */
  record: ServiceRecord | null;
  lines: readonly Line[];
  sections: readonly Section[];
  sectionMinutes: readonly number[];
  /** Null if it stops everywhere. */
  usualStopIds: ReadonlySet<string> | null;
}

/** Stored in users' trips as part of a `segmentId`, so it never changes. */
const LINE_SERVICE_PREFIX = 'local.';

const DEFAULT_RUNS_PER_DAY: Partial<Record<LineMode, number>> = {
  subway: 190,
  monorail: 130,
  guideway: 130,
  tram: 100,
};
const FALLBACK_RUNS_PER_DAY = 64;

function getServiceMode({ mode }: Line): ServiceMode {
  switch (mode) {
    case 'shinkansen':
    case 'mini_shinkansen':
    case 'subway':
    case 'monorail':
    case 'guideway':
      return 'rail';
    default:
      return mode;
  }
}

function createService(
  { id, nameEn, nameJa, kind, trainId }: Pick<ServiceRecord, 'id' | 'nameEn' | 'nameJa' | 'kind' | 'trainId'>,
  { calendar, reservation, runsPerDay }: Operation,
  lines: readonly Line[],
): Service {
  const firstLine = lines[0]!;
  return {
    id,
    nameEn,
    nameJa,
    mode: getServiceMode(firstLine),
    kind,
    hasSurcharge: trainId !== undefined,
    trainId: trainId ?? null,
    isOneWay: lines.some((line) => line.isOneWay),
    calendar: calendar ?? null,
    reservation: reservation ?? 'none',
    runsPerDay: runsPerDay ?? DEFAULT_RUNS_PER_DAY[firstLine.mode] ?? FALLBACK_RUNS_PER_DAY,
  };
}

export function defineListedService(record: ServiceRecord): ServiceDefinition {
  const usualStopIds = new Set(record.usualStopIds);
  const lines: Line[] = [];
  const sections: Section[] = [];
  for (const { lineId, stationIds, stopsEverywhere } of record.route) {
    const line = getRequired(getNetwork().lines, lineId);
    const pieceSections = stationIds.slice(1).flatMap((id, index) => listLineSections(line, stationIds[index]!, id));
    lines.push(line);
    sections.push(...pieceSections);
    if (!stopsEverywhere) continue;
    for (const section of pieceSections) usualStopIds.add(section.fromStationId).add(section.toStationId);
  }
  return {
    service: createService(record, record, lines),
    operation: record,
    record,
    lines,
    sections,
    sectionMinutes: interpolateSectionMinutes(record, sections, usualStopIds),
    usualStopIds,
  };
}

export function getLineServiceId(line: Line): string {
  return LINE_SERVICE_PREFIX + line.id;
}

function listLinkSectionMinutes({ stops }: LinkRecord): number[] {
  return stops.slice(1).map((stop, index) => stop.minutes - stops[index]!.minutes);
}

/** Defines the service that runs the whole of `line` and stops everywhere. */
export function defineLineService(line: Line): ServiceDefinition {
  const { nameEn, nameJa, link, forwardSections: sections } = line;
  const operation = link ?? stoppingOperations[line.id] ?? {};
  return {
    service: createService({ id: getLineServiceId(line), nameEn, nameJa, kind: 'local' }, operation, [line]),
    operation,
    record: null,
    lines: [line],
    sections,
    sectionMinutes: link ? listLinkSectionMinutes(link) : sections.map(estimateStoppingMinutes),
    usualStopIds: null,
  };
}
