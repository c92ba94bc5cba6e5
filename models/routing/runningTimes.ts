import type { LineMode, ServiceKind, ServiceRecord } from '@/models/content/records';
import type { Line, Section } from '@/models/content/types';
import { sumTenthsKm } from '@/models/content/lineSections';
import { sumBy } from '@/utils/collections';

/** The time lost to braking, standing and accelerating at one stop. */
const STOP_MINUTES: Record<ServiceKind, number> = { shinkansen: 5, limited_express: 2, rapid: 1, local: 0.8, ferry: 0 };

const OCCASIONAL_STOP_SHARE = 0.4;

const STOPPING_MINUTES_PER_KM: Partial<Record<LineMode, number>> = { guideway: 1.3, tram: 1.9, funicular: 6 };

function getStoppingMinutesPerKm(section: Section): number {
  if (section.operator.group !== 'jr') return STOPPING_MINUTES_PER_KM[section.line.mode] ?? 1.25;
  if (section.isLocalClass) return 1.4;
  // A long section has unlisted stations, where the train also stops.
  return section.tenthsKm > 100 ? 1.15 : 0.95;
}

/** Estimates the running time of a stopping train that has no service record. */
export function estimateStoppingMinutes(section: Section): number {
  return (section.tenthsKm / 10) * getStoppingMinutesPerKm(section) + STOP_MINUTES.local;
}

/** Estimates the frequency of stopping trains from station spacing, which is shortest in cities. */
export function estimateTrainsPerHour({ mode, forwardSections }: Line): number {
  if (mode === 'subway') return 12;
  if (forwardSections.some((section) => section.isLocalClass)) return 1;
  const meanSpacingKm = sumTenthsKm(forwardSections) / 10 / forwardSections.length;
  if (meanSpacingKm < 2) return 8;
  if (meanSpacingKm < 8) return 4;
  return meanSpacingKm < 13 ? 2 : 1;
}

/** Grows more slowly than half the headway, because infrequent trains are timed to connect. */
export function estimateWaitMinutes(trainsPerHour: number): number {
  return 10 / Math.sqrt(trainsPerHour);
}

function getStopMinutes(record: ServiceRecord, stationId: string): number {
  if (record.usualStopIds.includes(stationId)) return STOP_MINUTES[record.kind];
  return record.occasionalStopIds?.includes(stationId) ? STOP_MINUTES[record.kind] * OCCASIONAL_STOP_SHARE : 0;
}

/** Divides `totalMinutes` among `sections`: a fixed amount for each stop, and the remainder by distance. */
function distributeMinutes(record: ServiceRecord, sections: readonly Section[], totalMinutes: number): number[] {
  const getLostMinutes = (section: Section) =>
    (getStopMinutes(record, section.fromStationId) + getStopMinutes(record, section.toStationId)) / 2;
  const minutesPerTenthKm = (totalMinutes - sumBy(sections, getLostMinutes)) / sumTenthsKm(sections);
  return sections.map((section) => getLostMinutes(section) + section.tenthsKm * Math.max(minutesPerTenthKm, 0));
}

/** Returns the running time of each of the service's `sections`, interpolated between its timing points. */
export function interpolateSectionMinutes(record: ServiceRecord, sections: readonly Section[]): number[] {
  const sectionMinutes: number[] = [];
  let previousMinutes = 0;
  sections.forEach((section, index) => {
    const minutes = index === sections.length - 1 ? record.minutes : record.timingPoints?.[section.toStationId];
    if (minutes === undefined) return;
    const untimedSections = sections.slice(sectionMinutes.length, index + 1);
    sectionMinutes.push(...distributeMinutes(record, untimedSections, minutes - previousMinutes));
    previousMinutes = minutes;
  });
  return sectionMinutes;
}
