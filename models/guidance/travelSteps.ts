import { getNetwork, getStation } from '@/models/content/network';
import type { RideStep, SegmentStep, StepStop, WalkStep } from '@/models/segments/types';
import type { RidePart } from '@/models/trips/evaluation/types';
import { getRequired } from '@/utils/collections';

import { listExcludedServices } from './excludedServices';
import { hasOrangeGates } from './gateSteps';
import type { PaidArea } from './paidAreas';
import { listBaseItems, type TicketedLeg } from './ticketedLeg';
import type { Frequency, RideInstruction, WalkInstruction } from './types';

/** Three an hour over a 16-hour day. */
const MIN_FREQUENT_RUNS_PER_DAY = 48;

export function classifyFrequency(runsPerDay: number): Frequency {
  return runsPerDay >= MIN_FREQUENT_RUNS_PER_DAY ? { kind: 'frequent' } : { kind: 'daily', runsPerDay };
}

function getFrequency({ ride, notices }: RideStep): RideInstruction['frequency'] {
  const { service, runsPerDay } = ride;
  if (service.mode === 'rail' || notices.some(({ kind }) => kind === 'few_runs')) return null;
  return classifyFrequency(runsPerDay);
}

function getOutsideChange(ticketedLeg: TicketedLeg, area: PaidArea, part: RidePart): RideInstruction['outsideChange'] {
  const previousPart = area.parts[area.parts.indexOf(part) - 1];
  if (!previousPart || part.ride.isThrough || !hasOrangeGates(previousPart) || !hasOrangeGates(part)) return null;
  const [item] = listBaseItems(ticketedLeg, [part]);
  if (!item) return 'tap';
  return item.kind === 'fare' ? 'orange_gate' : null;
}

/** `part` is the first part of the ride. */
export function buildRideInstruction(
  step: RideStep,
  ticketedLeg: TicketedLeg,
  area: PaidArea,
  part: RidePart,
): RideInstruction {
  const { leg, tickets } = ticketedLeg;
  // The step that buys a ticket already says whether to book.
  const hasTicket = tickets.some(({ parts }) => parts.includes(part));
  return {
    ...step,
    notices: step.notices.filter(({ kind }) => kind !== 'reservation' || !hasTicket),
    staysOnBoard: leg.segment.route.rides[part.rideIndex + 1]?.isThrough ?? false,
    excludedServices: listExcludedServices(part, leg.leg.date),
    outsideChange: getOutsideChange(ticketedLeg, area, part),
    frequency: getFrequency(step),
  };
}

/** Returns the operator ridden to or from `stop` or, at the end of a route, that of the station's first line. */
function getStopOperator({ stationId }: StepStop, adjacentStep: SegmentStep | undefined) {
  if (adjacentStep?.kind !== 'ride')
    return getRequired(getNetwork().operators, getStation(stationId).lines[0]!.operatorId);
  const { sections, fromStationId } = adjacentStep.ride;
  return sections.at(fromStationId === stationId ? 0 : -1)!.operator;
}

export function buildWalkInstruction(step: WalkStep, steps: readonly SegmentStep[]): WalkInstruction {
  if (step.from.nameEn !== step.to.nameEn) return { ...step, operators: null, isOptional: false };
  const index = steps.indexOf(step);
  return {
    ...step,
    operators: { from: getStopOperator(step.from, steps[index - 1]), to: getStopOperator(step.to, steps[index + 1]) },
    isOptional: index > 0 && index === steps.length - 1,
  };
}
