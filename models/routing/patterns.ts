import serviceFiles from '@/assets/content/services';
import { listLineSections } from '@/models/content/lineSections';
import { getNetwork } from '@/models/content/network';
import type { LineMode, ServiceRecord } from '@/models/content/records';
import type { Line, Section } from '@/models/content/types';
import { getRequired } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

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
  waitMinutes: number;
}

/** Stored in users' trips as part of a `segmentId`, so it never changes. */
const STOPPING_SERVICE_PREFIX = 'local.';

const MODES_WITHOUT_STOPPING_SERVICE: readonly LineMode[] = ['shinkansen', 'mini_shinkansen', 'ferry'];

function reverseSection(section: Section): Section {
  const { forwardSections, backwardSections } = section.line;
  return backwardSections[forwardSections.indexOf(section)] ?? forwardSections[backwardSections.indexOf(section)]!;
}

function layOutTrack(lapSections: readonly Section[], lapMinutes: readonly number[]) {
  const firstStationId = lapSections[0]!.fromStationId;
  const isLoop = firstStationId === lapSections.at(-1)?.toStationId;
  const forwardSections = isLoop ? [...lapSections, ...lapSections] : lapSections;
  const elapsedSeconds = [0];
  const stops: PatternStop[] = [{ stationId: firstStationId, offset: 0, isOccasional: false }];
  forwardSections.forEach((section, index) => {
    elapsedSeconds.push(elapsedSeconds[index]! + Math.round(lapMinutes[index % lapMinutes.length]! * 60));
    stops.push({ stationId: section.toStationId, offset: index + 1, isOccasional: false });
  });
  return { isLoop, forwardSections, backwardSections: forwardSections.map(reverseSection), elapsedSeconds, stops };
}

function listRouteSections(record: ServiceRecord): Section[] {
  return record.route.flatMap(({ lineId, stationIds }) => {
    const line = getRequired(getNetwork().lines, lineId);
    return stationIds.slice(1).flatMap((stationId, index) => listLineSections(line, stationIds[index]!, stationId));
  });
}

function buildListedPattern(record: ServiceRecord): Pattern {
  const { id, nameEn, nameJa, kind, trainId = null, usualStopIds, occasionalStopIds = [] } = record;
  const sections = listRouteSections(record);
  const track = layOutTrack(sections, interpolateSectionMinutes(record, sections));
  return {
    service: { id, nameEn, nameJa, kind, trainId },
    record,
    waitMinutes: estimateWaitMinutes(record.trainsPerHour),
    ...track,
    stops: track.stops
      .map(({ stationId, offset }) => ({ stationId, offset, isOccasional: occasionalStopIds.includes(stationId) }))
      .filter((stop) => stop.isOccasional || usualStopIds.includes(stop.stationId)),
  };
}

function buildStoppingPattern(line: Line): Pattern {
  const { id, nameEn, nameJa, forwardSections } = line;
  return {
    service: { id: STOPPING_SERVICE_PREFIX + id, nameEn, nameJa, kind: 'local', trainId: null },
    record: null,
    waitMinutes: estimateWaitMinutes(estimateTrainsPerHour(line)),
    ...layOutTrack(forwardSections, forwardSections.map(estimateStoppingMinutes)),
  };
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
