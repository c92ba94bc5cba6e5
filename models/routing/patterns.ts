import { reverseSection } from '@/models/content/lineSections';
import { findLinkFare } from '@/models/content/links';
import { serviceRecords } from '@/models/content/loader/services';
import { getNetwork } from '@/models/content/network';
import type { LinkRecord } from '@/models/content/schemas/links';
import type { LineMode } from '@/models/content/schemas/network';
import type { Line, Section } from '@/models/content/types';
import { getRequired } from '@/utils/collections';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { getFareSystemId } from './platforms';
import { defineLineService, defineListedService, type ServiceDefinition } from './serviceDefinitions';
import type { Service } from './types';

export interface PatternStop {
  stationId: string;
  /** The number of sections between the start of the pattern and this stop. */
  offset: number;
  isOccasional: boolean;
}

/** A service laid out on the track. A loop is laid out twice, so that any ride on it is one contiguous slice. */
export interface Pattern extends Pick<ServiceDefinition, 'service' | 'operation' | 'record'> {
  link: LinkRecord | null;
  isLoop: boolean;
  lines: readonly Line[];
  forwardSections: readonly Section[];
  /** `backwardSections[i]` is `forwardSections[i]` in the opposite direction. */
  backwardSections: readonly Section[];
  /** Departures a day, by section index. Empty unless the service has sparse parts. */
  runsPerDay: readonly number[];
  /** The running time and the distance from the start of the pattern, by offset. */
  elapsedSeconds: readonly number[];
  elapsedTenthsKm: readonly number[];
  stops: readonly PatternStop[];
  stopIds: readonly string[];
  /** The number of stops before each offset, and lastly the number of all stops. */
  stopCounts: readonly number[];
  /** The offsets at which the train passes into another fare system. */
  fareBoundaryOffsets: readonly number[];
}

const MODES_WITH_LISTED_SERVICES_ONLY: readonly LineMode[] = ['shinkansen', 'mini_shinkansen', 'ferry'];

function listRunsPerDay({ service, operation }: ServiceDefinition, stationIds: readonly string[]): number[] {
  if (!operation.sparseParts) return [];
  const runsPerDay = new Array<number>(stationIds.length - 1).fill(service.runsPerDay);
  for (const part of operation.sparseParts) {
    const offsets = part.stationIds.map((stationId) => stationIds.indexOf(stationId));
    runsPerDay.fill(part.runsPerDay, Math.min(...offsets), Math.max(...offsets));
  }
  return runsPerDay;
}

function layOutStops({ operation, usualStopIds }: ServiceDefinition, stationIds: readonly string[]) {
  const { occasionalStopIds, passedStationIds } = operation;
  const stops: PatternStop[] = [];
  const stopCounts = [0];
  stationIds.forEach((stationId, offset) => {
    const isOccasional = occasionalStopIds?.includes(stationId) ?? false;
    const isUsual = (usualStopIds?.has(stationId) ?? true) && !passedStationIds?.includes(stationId);
    if (isOccasional || isUsual) stops.push({ stationId, offset, isOccasional });
    stopCounts.push(stops.length);
  });
  // `slice` drops the spare capacity that `push` reserves.
  return { stops: stops.slice(), stopCounts: stopCounts.slice() };
}

function layOutPattern(definition: ServiceDefinition): Pattern {
  const { service, operation, record, lines, sections, sectionMinutes } = definition;
  const firstSection = sections[0]!;
  const isLoop = firstSection.fromStationId === sections.at(-1)?.toStationId;
  const forwardSections = isLoop ? [...sections, ...sections] : sections;
  const stationIds = [firstSection.fromStationId];
  const elapsedSeconds = [0];
  const elapsedTenthsKm = [0];
  const fareBoundaryOffsets: number[] = [];
  let previousOperator = firstSection.operator;
  forwardSections.forEach(({ operator, toStationId, tenthsKm }, offset) => {
    stationIds.push(toStationId);
    elapsedSeconds.push(elapsedSeconds[offset]! + Math.round(sectionMinutes[offset % sections.length]! * 60));
    elapsedTenthsKm.push(elapsedTenthsKm[offset]! + tenthsKm);
    if (operator === previousOperator) return;
    if (getFareSystemId(operator) !== getFareSystemId(previousOperator)) fareBoundaryOffsets.push(offset);
    previousOperator = operator;
  });
  const { stops, stopCounts } = layOutStops(definition, stationIds);
  return {
    service,
    operation,
    record,
    link: firstSection.line.link,
    isLoop,
    lines,
    forwardSections,
    backwardSections: forwardSections.map(reverseSection),
    runsPerDay: listRunsPerDay(definition, stationIds),
    elapsedSeconds: elapsedSeconds.slice(),
    elapsedTenthsKm: elapsedTenthsKm.slice(),
    stops,
    stopIds: stops.map((stop) => stop.stationId),
    stopCounts,
    fareBoundaryOffsets,
  };
}

const hasOwnService = (line: Line) => line.link !== null || !MODES_WITH_LISTED_SERVICES_ONLY.includes(line.mode);

function* buildPatterns(): Task<ReadonlyMap<string, Pattern>> {
  yield* getNetwork.prepare();
  const patterns = new Map<string, Pattern>();
  const addPattern = (definition: ServiceDefinition) => patterns.set(definition.service.id, layOutPattern(definition));
  for (const record of serviceRecords) {
    addPattern(defineListedService(record));
    yield;
  }
  for (const line of getNetwork().lines.values()) {
    if (hasOwnService(line)) addPattern(defineLineService(line));
    yield;
  }
  return patterns;
}

/** Returns every pattern by service id. */
export const getPatterns = createSteppedGetter(buildPatterns);

export function getPattern(service: Service): Pattern {
  return getRequired(getPatterns(), service.id);
}

export function getRunningSeconds({ elapsedSeconds }: Pattern, fromOffset: number, toOffset: number): number {
  return Math.abs(elapsedSeconds[toOffset]! - elapsedSeconds[fromOffset]!);
}

export function getRunningTenthsKm({ elapsedTenthsKm }: Pattern, fromOffset: number, toOffset: number): number {
  return Math.abs(elapsedTenthsKm[toOffset]! - elapsedTenthsKm[fromOffset]!);
}

/** True if the service carries no passengers between the two stops. */
export function isRestrictedRide({ record, link }: Pattern, fromStationId: string, toStationId: string): boolean {
  if (link) return !findLinkFare(link, fromStationId, toStationId);
  return (
    record?.restrictedStopGroups?.some((group) => group.includes(fromStationId) && group.includes(toStationId)) ?? false
  );
}

/** Returns the departures a day on the least frequent part between two offsets. */
export function getRunsPerDay({ service, runsPerDay }: Pattern, fromOffset: number, toOffset: number) {
  if (runsPerDay.length === 0) return service.runsPerDay;
  return Math.min(...runsPerDay.slice(Math.min(fromOffset, toOffset), Math.max(fromOffset, toOffset)));
}
