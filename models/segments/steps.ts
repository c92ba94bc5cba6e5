import { getNetwork, getStation } from '@/models/content/network';
import type { Line } from '@/models/content/types';
import { getDirectionStationId } from '@/models/routing/guidance';
import { getPattern } from '@/models/routing/patterns';
import type { Ride, Route } from '@/models/routing/types';
import { getWalkMinutes } from '@/models/routing/walks';
import { resolveSeat } from '@/models/tariff/seats';
import type { FareOptions } from '@/models/tariff/types';
import { getRequired, minBy } from '@/utils/collections';

import { listRideNotices } from './rideNotices';
import type { RideStep, SegmentStep, StepStop, WalkStep } from './types';

function buildStop(stationId: string, line?: Line): StepStop {
  const { nameEn, nameJa } = getStation(stationId);
  const number = line?.stops.find((stop) => stop.stationId === stationId)?.number ?? null;
  return { stationId, nameEn, nameJa, number };
}

function buildWalkStep(fromStationId: string, toStationId: string): WalkStep {
  const minutes = getWalkMinutes(fromStationId, toStationId);
  return { kind: 'walk', from: buildStop(fromStationId), to: buildStop(toStationId), minutes };
}

/**
 * Returns the line to follow the signs for, by default the first one ridden. A limited express is signed by its own
 * name and may start beside a commuter line, so it takes the line that it runs on for longest.
 */
export function getDisplayedLine({ service, sections }: Ride): Line {
  const signedLineId = getPattern(service).record?.signedLineId;
  if (signedLineId) return getRequired(getNetwork().lines, signedLineId);
  if (service.kind !== 'limited_express') return sections[0]!.line;
  const distances = new Map<Line, number>();
  for (const { line, tenthsKm } of sections) distances.set(line, (distances.get(line) ?? 0) + tenthsKm);
  return minBy(distances, ([, tenthsKm]) => -tenthsKm)![0];
}

function buildRideStep(rides: readonly Ride[], index: number, options: FareOptions): RideStep {
  const ride = rides[index]!;
  const line = getDisplayedLine(ride);
  const firstSection = ride.sections[0]!;
  // A stopping train that runs through onto another railway is signed with the name of the line that it is on.
  const isThroughLocal = ride.service.kind === 'local' && getPattern(ride.service).fareBoundaryOffsets.length > 0;
  const { nameEn, nameJa } = isThroughLocal ? line : ride.service;
  return {
    kind: 'ride',
    ride,
    from: buildStop(ride.fromStationId, firstSection.line),
    to: buildStop(ride.toStationId, ride.sections.at(-1)?.line),
    nameEn,
    nameJa,
    line,
    operator: firstSection.operator,
    towards: buildStop(getDirectionStationId(ride), line),
    seat: resolveSeat(ride, options.seat, options.date),
    notices: listRideNotices(rides, index),
  };
}

/** Lists the rides of `route` and the walks before, between and after them. */
export function listSteps(route: Route, options: FareOptions): SegmentStep[] {
  const steps: SegmentStep[] = [];
  const addWalkTo = (stationId: string) => {
    const currentStationId = steps.at(-1)?.to.stationId ?? route.fromStationId;
    if (currentStationId !== stationId) steps.push(buildWalkStep(currentStationId, stationId));
  };
  route.rides.forEach((ride, index) => {
    addWalkTo(ride.fromStationId);
    steps.push(buildRideStep(route.rides, index, options));
  });
  addWalkTo(route.toStationId);
  return steps;
}
