import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { getPatterns } from '@/models/routing/patterns';
import type { Ride } from '@/models/routing/types';
import type { RideStep, Segment } from '@/models/segments/types';
import { getFirstSection, isShinkansenRide } from '@/models/tariff/rideGroups';

import { getEntryText, getEntryTitle, getExitText, getOutsideChangeNote, getShinkansenTransferText } from './gateTexts';
import { getGateCrossing, listPaidAreas } from './paidAreas';
import { getPurchaseText } from './purchaseTexts';
import type { FareMedium, GateInstruction, Instruction, PaidArea } from './types';

const FARE_MEDIA: readonly FareMedium[] = ['pass', 'ic', 'ticket'];

/** Lists the media that open at least one gate of `segment`. It is empty for a walk. */
export function listFareMedia(segment: Segment): FareMedium[] {
  return FARE_MEDIA.filter((medium) => listPaidAreas(segment, medium).some((area) => area.medium === medium));
}

/** Lists the shinkansen that leave where `ride` does, on the same track, and that the pass does not cover. */
function listExcludedTrainNames(ride: Ride): string[] {
  const section = getFirstSection(ride);
  const isOnPass = getNationalPassFilter();
  if (!isShinkansenRide(ride) || !isOnPass(ride.service, section)) return [];
  const names = [...getPatterns().values()]
    .filter(
      ({ forwardSections, backwardSections }) =>
        forwardSections.includes(section) || backwardSections.includes(section),
    )
    .filter(
      ({ service, stops }) =>
        !isOnPass(service, section) && stops.some((stop) => stop.stationId === ride.fromStationId),
    )
    .map(({ service }) => service.nameEn);
  return [...new Set(names)];
}

/** Lists one ride with the gates immediately before and after it. */
function listRideInstructions(step: RideStep, area: PaidArea, preferredMedium: FareMedium): Instruction[] {
  const { medium, steps } = area;
  const previousStep = steps[steps.indexOf(step) - 1];
  const nextStep = steps[steps.indexOf(step) + 1];
  const buildGate = (title: string, text: string): GateInstruction => ({ kind: 'gate', medium, title, text });
  const instructions: Instruction[] = [];

  if (!previousStep) {
    const purchaseText = getPurchaseText(area);
    if (purchaseText) instructions.push({ kind: 'purchase', text: purchaseText });
    instructions.push(buildGate(getEntryTitle(area), getEntryText(area, preferredMedium)));
  } else if (getGateCrossing(previousStep.ride, step.ride) === 'shinkansen_transfer') {
    const text = getShinkansenTransferText(previousStep, step, medium);
    instructions.push(buildGate(`Transfer gate at ${step.from.nameEn}`, text));
  }

  const changeNote = previousStep && getOutsideChangeNote(previousStep, step, medium);
  instructions.push({
    ...step,
    notes: changeNote ? [changeNote, ...step.notes] : step.notes,
    staysOnBoard: nextStep?.ride.isThrough ?? false,
    excludedTrainNames: medium === 'pass' ? listExcludedTrainNames(step.ride) : [],
  });

  const exitText = !nextStep && getExitText(area);
  if (exitText) instructions.push(buildGate(`Way out at ${step.to.nameEn}`, exitText));
  return instructions;
}

/** Lists the gates, rides and walks of `segment` for a traveller who uses `preferredMedium` wherever it works. */
export function listInstructions(segment: Segment, preferredMedium: FareMedium): Instruction[] {
  const areas = listPaidAreas(segment, preferredMedium);
  return segment.steps.flatMap((step) => {
    if (step.kind === 'walk') return step;
    return listRideInstructions(
      step,
      areas.find((area) => area.steps.includes(step))!,
      preferredMedium,
    );
  });
}
