import type { RideStep } from '@/models/segments/types';
import type { RidePart, ValidPurchase } from '@/models/trips/evaluation/types';

import { listBuySteps } from './buySteps';
import { buildAlightingStep, buildBoardingStep } from './doorSteps';
import { buildEntryGate, buildExitGate, buildTransferGate } from './gateSteps';
import { getGateCrossing, type PaidArea } from './paidAreas';
import { findFirstUsePart, listSameDaySteps } from './purchaseSteps';
import { getSalePoint, type TicketedLeg } from './ticketedLeg';
import { buildRideInstruction, buildWalkInstruction } from './travelSteps';
import type { Step } from './types';

function hasTransferGateBefore({ leg }: TicketedLeg, area: PaidArea, part: RidePart): boolean {
  const { rides } = leg.segment.route;
  if (part === area.parts[0] || part.ride.isThrough) return false;
  return getGateCrossing(rides[part.rideIndex - 1]!, rides[part.rideIndex]!) === 'transfer_gate';
}

/** Lists the parts of `area` before `endIndex` that follow its last gate. */
function listPartsSinceGate(ticketedLeg: TicketedLeg, area: PaidArea, endIndex: number): RidePart[] {
  const parts = area.parts.slice(0, endIndex);
  const gateIndex = parts.map((part) => hasTransferGateBefore(ticketedLeg, area, part)).lastIndexOf(true);
  return parts.slice(Math.max(0, gateIndex));
}

function listNewPurchaseSteps(
  newPurchases: readonly ValidPurchase[],
  { leg }: TicketedLeg,
  area: PaidArea,
  part: RidePart,
) {
  return newPurchases.flatMap((purchase) => {
    const firstPart = findFirstUsePart(purchase, leg.parts)!;
    const isSoldHere = area.parts.includes(firstPart) && getSalePoint(area, firstPart) === part;
    return isSoldHere ? listSameDaySteps(purchase, part) : [];
  });
}

function findCheckBefore(ticketedLeg: TicketedLeg, area: PaidArea, part: RidePart): Step | null {
  if (part === area.parts[0]) return (area.hasGates ? buildEntryGate : buildBoardingStep)(ticketedLeg, area);
  if (!hasTransferGateBefore(ticketedLeg, area, part)) return null;
  return buildTransferGate(ticketedLeg, area, listPartsSinceGate(ticketedLeg, area, area.parts.indexOf(part)), part);
}

function findCheckAfter(ticketedLeg: TicketedLeg, area: PaidArea, { rideIndex }: RidePart): Step | null {
  const lastPart = area.parts.filter((part) => part.rideIndex === rideIndex).at(-1)!;
  const nextPart = area.parts[area.parts.indexOf(lastPart) + 1];
  if (!area.hasGates) return nextPart?.ride.isThrough ? null : buildAlightingStep(ticketedLeg, area, lastPart);
  if (nextPart) return null;
  return buildExitGate(ticketedLeg, area, listPartsSinceGate(ticketedLeg, area, area.parts.length));
}

/** Lists one ride with what comes just before and after it. */
function listRideSteps(step: RideStep, ticketedLeg: TicketedLeg, newPurchases: readonly ValidPurchase[]): Step[] {
  const { leg, areas } = ticketedLeg;
  const rideIndex = leg.segment.route.rides.indexOf(step.ride);
  const part = leg.parts.find((candidate) => candidate.rideIndex === rideIndex)!;
  const area = areas.find(({ parts }) => parts.includes(part))!;
  return [
    ...listNewPurchaseSteps(newPurchases, ticketedLeg, area, part),
    ...listBuySteps(ticketedLeg, area, part),
    findCheckBefore(ticketedLeg, area, part),
    buildRideInstruction(step, ticketedLeg, area, part),
    findCheckAfter(ticketedLeg, area, part),
  ].filter((candidate) => candidate !== null);
}

/** Lists the steps from the first station to the last. `newPurchases` are those that the leg is the first to use. */
export function listRouteSteps(ticketedLeg: TicketedLeg, newPurchases: readonly ValidPurchase[]): Step[] {
  const { steps } = ticketedLeg.leg.segment;
  return steps.flatMap((step) =>
    step.kind === 'walk' ? buildWalkInstruction(step, steps) : listRideSteps(step, ticketedLeg, newPurchases),
  );
}
