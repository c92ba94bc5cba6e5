import type { RideStep } from '@/models/segments/types';
import { isShinkansenRide } from '@/models/tariff/rideGroups';
import { joinSentences } from '@/utils/sentences';

import { hasOrangeGates, isFerry, isOffPass, isTram } from './stepTraits';
import type { FareMedium, PaidArea } from './types';

const SHINKANSEN_TICKETS_TEXT =
  'Put the fare ticket and the express ticket in the slot together, and take what comes out.';

function getPassGateText(step: RideStep): string {
  return isShinkansenRide(step.ride) && step.passCoverage === 'partial'
    ? 'Put the pass and the extra ticket in the slot together, and take what comes out. If the gate closes, show both to staff.'
    : 'Put the pass in the ticket slot, and take it back as you walk through.';
}

function getFerryEntryText({ medium, taxYen }: PaidArea): string {
  if (medium === 'ticket') return 'Have your ticket ready at the gate.';
  if (medium === 'ic') {
    return joinSentences('Tap your IC card once for the crossing.', taxYen > 0 && 'That pays the visitor tax too.');
  }
  return taxYen > 0
    ? 'Show your pass and the tax ticket at the staffed JR gate. Don’t tap an IC card: it would pay the fare too.'
    : 'Board the JR ferry, not the Matsudai ferry beside it. Show your pass when staff ask.';
}

function getRailEntryText({ medium, firstStep, sharesPreviousTicket }: PaidArea): string {
  if (isTram(firstStep)) return 'There is no gate: you pay as you get off.';
  if (medium === 'ic') return 'Tap your IC card on the reader. The slot is for paper tickets only.';
  if (medium === 'pass' && !isOffPass(firstStep))
    return `${getPassGateText(firstStep)} Don’t tap an IC card: it would be charged.`;
  if (isShinkansenRide(firstStep.ride)) return SHINKANSEN_TICKETS_TEXT;
  return sharesPreviousTicket
    ? 'Put the same ticket in the slot, and take it back.'
    : 'Put the fare ticket in the slot, and take it back. Gates marked only “IC” have no slot.';
}

export function getEntryTitle({ firstStep }: PaidArea): string {
  if (isTram(firstStep) || isFerry(firstStep)) return `Boarding at ${firstStep.from.nameEn}`;
  const gateName = isShinkansenRide(firstStep.ride) ? firstStep.lineName : firstStep.operatorName;
  return `${gateName} gate at ${firstStep.from.nameEn}`;
}

export function getEntryText(area: PaidArea, preferredMedium: FareMedium): string {
  return joinSentences(
    area.medium !== preferredMedium &&
      `${preferredMedium === 'pass' ? 'The pass' : 'Tapping an IC card'} doesn’t pay for this part.`,
    isFerry(area.firstStep) ? getFerryEntryText(area) : getRailEntryText(area),
  );
}

function getPassExitText({ steps, firstStep, lastStep }: PaidArea): string {
  if (!steps.some(isOffPass)) return getPassGateText(lastStep);
  if (isOffPass(firstStep) && !isOffPass(lastStep)) return 'Use the staffed gate, and show your pass with the ticket.';
  return 'Use the staffed gate. Show your pass and any tickets, and pay there for any part that they don’t cover.';
}

function getTicketExitText({ lastStep, sharesNextTicket, spansFareSystems }: PaidArea): string {
  if (sharesNextTicket) {
    return hasOrangeGates(lastStep)
      ? 'Use an orange gate, which gives your ticket back. Enter the next gate within 60 minutes.'
      : 'You need the same ticket again, so use the transfer gate or show it to staff.';
  }
  if (isShinkansenRide(lastStep.ride)) return 'Put your tickets in the slot together. The last gate keeps them.';
  return joinSentences(
    spansFareSystems && 'If your ticket stops short of here, pay the rest at a fare adjustment machine first.',
    'Put your ticket in the slot. The gate keeps it.',
  );
}

/** Returns null for a ferry, which checks tickets only once. */
export function getExitText(area: PaidArea): string | null {
  if (isFerry(area.lastStep)) return null;
  if (isTram(area.lastStep)) {
    return `${area.medium === 'ic' ? 'Tap your IC card' : 'Pay in cash'} as you get off, beside the driver or a member of staff.`;
  }
  if (area.medium === 'ic') return 'Tap the same card again.';
  return area.medium === 'pass' ? getPassExitText(area) : getTicketExitText(area);
}

/** Describes the gate between the shinkansen platforms and the other JR platforms. */
export function getShinkansenTransferText(previousStep: RideStep, step: RideStep, medium: FareMedium): string {
  const shinkansenStep = isShinkansenRide(step.ride) ? step : previousStep;
  return joinSentences(
    `Follow the transfer signs to the ${shinkansenStep === step ? step.lineName : 'JR lines'}, not the exit.`,
    medium === 'pass' ? getPassGateText(shinkansenStep) : SHINKANSEN_TICKETS_TEXT,
  );
}

/** Returns a note for a change between two subway lines that may lead outside the gates. */
export function getOutsideChangeNote(previousStep: RideStep, step: RideStep, medium: FareMedium): string | null {
  if (step.ride.isThrough || !hasOrangeGates(previousStep) || !hasOrangeGates(step)) return null;
  const action = medium === 'ic' ? 'tap out and' : 'use an orange gate, which gives your ticket back, and go';
  return `If the signs for this change lead out through the gates, ${action} in again within 60 minutes.`;
}
