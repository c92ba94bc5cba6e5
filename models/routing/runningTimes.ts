import { sumTenthsKm } from '@/models/content/lineSections';
import type { LineMode } from '@/models/content/schemas/network';
import type { ServiceKind, ServiceRecord } from '@/models/content/schemas/services';
import type { Section } from '@/models/content/types';
import { sumBy } from '@/utils/collections';

import type { Route, Service } from './types';

/** The time lost to braking, standing and accelerating at one stop. */
const STOP_MINUTES: Record<ServiceKind, number> = { shinkansen: 5, limited_express: 2, rapid: 1, local: 0.8 };

const OCCASIONAL_STOP_SHARE = 0.4;

/** A bus line lists only some of its stops, so its rate includes the time lost at the others. */
const STOPPING_MINUTES_PER_KM: Partial<Record<LineMode, number>> = {
  guideway: 1.3,
  tram: 1.9,
  local_bus: 3.4,
  funicular: 6,
};

const SERVICE_MINUTES_PER_DAY = 16 * 60;

/** The share of its headway that a traveller waits for a stopping train, which may or may not be timed to connect. */
const STOPPING_TRAIN_WAIT_SHARE = 0.3;

/** A day can be planned around a service that runs at least this often. */
const MAX_CONVENIENT_HEADWAY_MINUTES = 180;

function getStoppingMinutesPerKm(section: Section): number {
  if (section.operator.group !== 'jr') return STOPPING_MINUTES_PER_KM[section.line.mode] ?? 1.15;
  return section.isLocalClass ? 1.3 : 0.95;
}

/** Estimates the running time of a stopping service that has no record. */
export function estimateStoppingMinutes(section: Section): number {
  return (section.tenthsKm / 10) * getStoppingMinutesPerKm(section) + STOP_MINUTES.local;
}

/** Grows more slowly than half the headway, because a journey is planned around an express, a bus or a boat. */
export function estimateWaitMinutes({ kind, mode }: Service, runsPerDay: number): number {
  const headwayMinutes = SERVICE_MINUTES_PER_DAY / runsPerDay;
  const plannedWaitMinutes = 10 * Math.sqrt(headwayMinutes / 60);
  const isStoppingTrain = kind === 'local' && mode === 'rail';
  return Math.max(plannedWaitMinutes, isStoppingTrain ? headwayMinutes * STOPPING_TRAIN_WAIT_SHARE : 0);
}

/** Returns the time that a traveller loses by leaving when a service does: half of its headway beyond three hours. */
export function estimateHeadwayLossMinutes(runsPerDay: number): number {
  return Math.round(Math.max(0, SERVICE_MINUTES_PER_DAY / runsPerDay - MAX_CONVENIENT_HEADWAY_MINUTES) / 2);
}

/** Returns that loss for the route's least frequent service. `Route.minutes` does not include it. */
export function estimateDepartureWaitMinutes({ rides }: Route): number {
  return estimateHeadwayLossMinutes(Math.min(...rides.map((ride) => ride.runsPerDay)));
}

/** Returns the running time of each of the service's `sections`, interpolated between its timing points. */
export function interpolateSectionMinutes(
  record: ServiceRecord,
  sections: readonly Section[],
  stopIds: ReadonlySet<string>,
): number[] {
  function getStopMinutes(stationId: string): number {
    if (record.occasionalStopIds?.includes(stationId)) return STOP_MINUTES[record.kind] * OCCASIONAL_STOP_SHARE;
    return stopIds.has(stationId) ? STOP_MINUTES[record.kind] : 0;
  }
  const getLostMinutes = (section: Section) =>
    (getStopMinutes(section.fromStationId) + getStopMinutes(section.toStationId)) / 2;

  const sectionMinutes: number[] = [];
  let previousMinutes = 0;
  sections.forEach((section, index) => {
    const minutes = index === sections.length - 1 ? record.minutes : record.timingPoints?.[section.toStationId];
    if (minutes === undefined) return;
    // Each stop takes a fixed time, and the remainder is divided by distance.
    const untimedSections = sections.slice(sectionMinutes.length, index + 1);
    const movingMinutes = Math.max(minutes - previousMinutes - sumBy(untimedSections, getLostMinutes), 0);
    const minutesPerTenthKm = movingMinutes / sumTenthsKm(untimedSections);
    for (const untimed of untimedSections) {
      sectionMinutes.push(getLostMinutes(untimed) + untimed.tenthsKm * minutesPerTenthKm);
    }
    previousMinutes = minutes;
  });
  return sectionMinutes;
}
