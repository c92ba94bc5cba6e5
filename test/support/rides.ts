import { listLineSections, reverseSection } from '@/models/content/lineSections';
import { getNetwork } from '@/models/content/network';
import type { Section } from '@/models/content/types';
import { getPatterns } from '@/models/routing/patterns';
import { getFareSystemId } from '@/models/routing/platforms';
import type { Ride, Service } from '@/models/routing/types';
import { getRequired } from '@/utils/collections';

const getLine = (lineId: string) => getRequired(getNetwork().lines, lineId);
const getService = (serviceId: string) => getRequired(getPatterns(), serviceId).service;

function listSectionsThrough(lineId: string, stationIds: string[]): Section[] {
  return stationIds.slice(1).flatMap((id, index) => listLineSections(getLine(lineId), stationIds[index], id));
}

const reverseSections = (sections: readonly Section[]) => sections.map(reverseSection).reverse();

function listServiceSections(serviceId: string, [fromStationId, toStationId]: string[]): Section[] {
  const sections = getRequired(getPatterns(), serviceId).forwardSections;
  const stationIds = [sections[0].fromStationId, ...sections.map((section) => section.toStationId)];
  const fromIndex = stationIds.indexOf(fromStationId);
  const toIndex = stationIds.indexOf(toStationId);
  if (fromIndex < 0 || toIndex < 0) {
    throw new Error(`Service "${serviceId}" does not pass both "${fromStationId}" and "${toStationId}"`);
  }
  return fromIndex < toIndex ? sections.slice(fromIndex, toIndex) : reverseSections(sections.slice(toIndex, fromIndex));
}

function splitByFareSystem(service: Service, sections: Section[]): Ride[] {
  const runs: Section[][] = [];
  for (const section of sections) {
    const run = runs.at(-1);
    if (run && getFareSystemId(run[0].operator) === getFareSystemId(section.operator)) run.push(section);
    else runs.push([section]);
  }
  return runs.map((run, index) => {
    const { fromStationId } = run[0];
    const { toStationId } = run[run.length - 1];
    return {
      service,
      fromStationId,
      toStationId,
      sections: run,
      stopIds: [fromStationId, toStationId],
      occasionalStopIds: [],
      minutes: run.length,
      runsPerDay: service.runsPerDay,
      isThrough: index > 0,
    };
  });
}

/** Builds the rides of a stopping train on `lineId` through `stationIds`. */
export function buildLineRides(lineId: string, stationIds: string[]): Ride[] {
  return splitByFareSystem(getService(`local.${lineId}`), listSectionsThrough(lineId, stationIds));
}

function buildTrainRides(description: string): Ride[] {
  const [id, ...stationIds] = description.trim().split(/[ >]/);
  if (!getPatterns().has(id)) return buildLineRides(id, stationIds);
  return splitByFareSystem(getService(id), listServiceSections(id, stationIds));
}

/**
 * Builds rides without the router, from text such as "jr-yamanote shinjuku>shinagawa, nozomi shinagawa>kyoto". Each
 * train is a service id, or a line id for its stopping trains. `stopIds` and `minutes` are placeholders.
 */
export function buildRides(description: string): Ride[] {
  return description.split(',').flatMap(buildTrainRides);
}

export function reverseRides(rides: readonly Ride[]): Ride[] {
  return rides
    .map((ride, index) => ({
      ...ride,
      fromStationId: ride.toStationId,
      toStationId: ride.fromStationId,
      sections: reverseSections(ride.sections),
      stopIds: [...ride.stopIds].reverse(),
      isThrough: rides[index + 1]?.isThrough ?? false,
    }))
    .reverse();
}
