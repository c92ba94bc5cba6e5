import serviceFiles from '@/assets/content/services';
import { listLineSections } from '@/models/content/lineSections';
import { getNetwork } from '@/models/content/network';
import type { LineMode, ServiceMode, ServiceRecord } from '@/models/content/records';
import type { Line, Section } from '@/models/content/types';
import { getRequired } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import { getFareSystemId } from './platforms';
import {
  estimateStoppingMinutes,
  estimateTrainsPerHour,
  estimateWaitMinutes,
  interpolateSectionMinutes,
} from './runningTimes';
import type { Service } from './types';

export interface PatternStop {
  stationId: string;
  /** The number of sections between the start of the pattern and this stop. */
  offset: number;
  isOccasional: boolean;
}

/** A service laid out on the track. A loop is laid out twice, so that any ride on it is one contiguous slice. */
export interface Pattern {
  service: Service;
  /** Null for a line's implicit stopping service. */
  record: ServiceRecord | null;
  isLoop: boolean;
  forwardSections: readonly Section[];
  /** `backwardSections[i]` is `forwardSections[i]` in the opposite direction. */
  backwardSections: readonly Section[];
  /** The running time from the start of the pattern, by offset. */
  elapsedSeconds: readonly number[];
  stops: readonly PatternStop[];
  stopIds: readonly string[];
  /** The number of stops before each offset, and lastly the number of all stops. */
  stopCounts: readonly number[];
  /** The offsets at which the train passes into another fare system. */
  fareBoundaryOffsets: readonly number[];
  waitMinutes: number;
}

/** Stored in users' trips as part of a `segmentId`, so it never changes. */
const STOPPING_SERVICE_PREFIX = 'local.';

const MODES_WITHOUT_STOPPING_SERVICE: readonly LineMode[] = ['shinkansen', 'mini_shinkansen', 'ferry'];

const SERVICE_HOURS_PER_DAY = 16;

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
  record: Pick<ServiceRecord, 'id' | 'nameEn' | 'nameJa' | 'kind' | 'trainId' | 'calendar' | 'trainsPerHour'>,
  line: Line,
): Service {
  const { id, nameEn, nameJa, kind, trainId = null, calendar = null } = record;
  return {
    id,
    nameEn,
    nameJa,
    mode: getServiceMode(line),
    kind,
    hasSurcharge: trainId !== null,
    trainId,
    isOneWay: line.isOneWay ?? false,
    calendar,
    reservation: 'none',
    runsPerDay: Math.round(record.trainsPerHour * SERVICE_HOURS_PER_DAY),
  };
}

function reverseSection(section: Section): Section {
  const { forwardSections, backwardSections } = section.line;
  return backwardSections[forwardSections.indexOf(section)] ?? forwardSections[backwardSections.indexOf(section)]!;
}

function layOutPattern(
  { service, record, waitMinutes }: Pick<Pattern, 'service' | 'record' | 'waitMinutes'>,
  lapSections: readonly Section[],
  lapMinutes: readonly number[],
): Pattern {
  const firstStationId = lapSections[0]!.fromStationId;
  const isLoop = firstStationId === lapSections.at(-1)?.toStationId;
  const forwardSections = isLoop ? [...lapSections, ...lapSections] : lapSections;
  const elapsedSeconds = [0];
  const stops: PatternStop[] = [];
  const stopCounts = [0];
  const fareBoundaryOffsets: number[] = [];
  function addStation(stationId: string, offset: number) {
    const isOccasional = record?.occasionalStopIds?.includes(stationId) ?? false;
    if (!record || isOccasional || record.usualStopIds.includes(stationId))
      stops.push({ stationId, offset, isOccasional });
    stopCounts.push(stops.length);
  }

  addStation(firstStationId, 0);
  forwardSections.forEach(({ operator, toStationId }, offset) => {
    elapsedSeconds.push(elapsedSeconds[offset]! + Math.round(lapMinutes[offset % lapMinutes.length]! * 60));
    addStation(toStationId, offset + 1);
    if (offset > 0 && getFareSystemId(operator) !== getFareSystemId(forwardSections[offset - 1]!.operator)) {
      fareBoundaryOffsets.push(offset);
    }
  });
  return {
    service,
    record,
    isLoop,
    forwardSections,
    backwardSections: forwardSections.map(reverseSection),
    elapsedSeconds,
    stops,
    stopIds: stops.map((stop) => stop.stationId),
    stopCounts,
    fareBoundaryOffsets,
    waitMinutes,
  };
}

function listRouteSections(record: ServiceRecord): Section[] {
  return record.route.flatMap(({ lineId, stationIds }) => {
    const line = getRequired(getNetwork().lines, lineId);
    return stationIds.slice(1).flatMap((stationId, index) => listLineSections(line, stationIds[index]!, stationId));
  });
}

function buildListedPattern(record: ServiceRecord): Pattern {
  const waitMinutes = estimateWaitMinutes(record.trainsPerHour);
  const sections = listRouteSections(record);
  const service = createService(record, sections[0]!.line);
  return layOutPattern({ service, record, waitMinutes }, sections, interpolateSectionMinutes(record, sections));
}

function buildStoppingPattern(line: Line): Pattern {
  const { id, nameEn, nameJa, forwardSections: sections } = line;
  const trainsPerHour = estimateTrainsPerHour(line);
  const service = createService(
    { id: STOPPING_SERVICE_PREFIX + id, nameEn, nameJa, kind: 'local', trainsPerHour },
    line,
  );
  const waitMinutes = estimateWaitMinutes(trainsPerHour);
  return layOutPattern({ service, record: null, waitMinutes }, sections, sections.map(estimateStoppingMinutes));
}

/** Returns every pattern by service id. */
export const getPatterns = createLazyGetter((): ReadonlyMap<string, Pattern> => {
  const ordinaryLines = [...getNetwork().lines.values()].filter(
    (line) => !MODES_WITHOUT_STOPPING_SERVICE.includes(line.mode),
  );
  const patterns = [
    ...(serviceFiles as ServiceRecord[]).map(buildListedPattern),
    ...ordinaryLines.map(buildStoppingPattern),
  ];
  return new Map(patterns.map((pattern) => [pattern.service.id, pattern]));
});

export function getPattern(service: Service): Pattern {
  return getRequired(getPatterns(), service.id);
}

/** Lists the sections between two offsets, in travel order. */
export function listPatternSections(pattern: Pattern, fromOffset: number, toOffset: number): Section[] {
  return fromOffset <= toOffset
    ? pattern.forwardSections.slice(fromOffset, toOffset)
    : pattern.backwardSections.slice(toOffset, fromOffset).reverse();
}

export function getRunningSeconds({ elapsedSeconds }: Pattern, fromOffset: number, toOffset: number): number {
  return Math.abs(elapsedSeconds[toOffset]! - elapsedSeconds[fromOffset]!);
}

/** True if the train carries no passengers between the two stops. */
export function isRestrictedRide({ record }: Pattern, fromStationId: string, toStationId: string): boolean {
  return (
    record?.restrictedStopGroups?.some((group) => group.includes(fromStationId) && group.includes(toStationId)) ?? false
  );
}
