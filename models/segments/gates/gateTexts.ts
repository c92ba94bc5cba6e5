import type { RideStep } from '@/models/segments/types';
import { getFirstSection, isShinkansenRide } from '@/models/tariff/rideGroups';
import { formatYen } from '@/utils/money';

import type { FareMedium, PaidArea } from './types';

/** The Tokyo subways, where some changes lead outside the gates. */
const ORANGE_GATE_OPERATOR_IDS = ['tokyo-metro', 'toei'];

const joinSentences = (...sentences: (string | false)[]) => sentences.filter(Boolean).join(' ');
const joinTrainNames = (steps: readonly RideStep[]) => [...new Set(steps.map((step) => step.nameEn))].join(' and the ');

const isTram = (step: RideStep) => getFirstSection(step.ride).line.mode === 'tram';
const isFerry = (step: RideStep) => step.ride.service.kind === 'ferry';
const isOffPass = (step: RideStep) => step.passCoverage === 'not_covered';
const hasSurcharge = (step: RideStep) => step.ride.service.trainId !== null;
const hasOrangeGates = (step: RideStep) => ORANGE_GATE_OPERATOR_IDS.includes(getFirstSection(step.ride).operator.id);

function getPassGateText(step: RideStep): string {
  return isShinkansenRide(step.ride) && step.passCoverage === 'partial'
    ? 'Put the pass and the extra ticket in the slot together, and take what comes out. If the gate closes, show both to staff.'
    : 'Put the pass in the ticket slot, and take it back as you walk through.';
}

function getPassEntryText({ steps, firstStep, taxYen }: PaidArea): string {
  if (isFerry(firstStep)) {
    return taxYen > 0
      ? `Buy the ${formatYen(taxYen)} visitor tax ticket from the machine at the pier, and show it with your pass at the staffed JR gate. Don’t tap an IC card: it would pay the fare too.`
      : 'Board the JR ferry, not the Matsudai ferry beside it. Show your pass when staff ask.';
  }
  const extraTicketSteps = steps.filter((step) => hasSurcharge(step) && step.passCoverage !== 'covered');
  const freeSeatSteps = steps.filter(
    ({ seat, nameEn }) => seat && seat !== 'unreserved' && !extraTicketSteps.some((step) => step.nameEn === nameEn),
  );
  const passStartName = steps.find((step) => !isOffPass(step))?.from.nameEn;
  return joinSentences(
    extraTicketSteps.length > 0 && `Buy the extra ticket for the ${joinTrainNames(extraTicketSteps)} before you board.`,
    freeSeatSteps.length > 0 &&
      `Reserve a seat on the ${joinTrainNames(freeSeatSteps)} at a JR machine or ticket office: it’s free with the pass. Keep the seat ticket to hand.`,
    isOffPass(firstStep)
      ? `The pass applies only from ${passStartName}, so buy a paper ticket that far. Put it in the slot, and take it back.`
      : getPassGateText(firstStep),
    'Don’t tap an IC card: it would be charged.',
  );
}

function getTicketEntryText({ steps, firstStep, lastStep, ...area }: PaidArea): string {
  if (area.sharesPreviousTicket) return 'Put the same ticket in the slot, and take it back.';
  if (isFerry(firstStep)) {
    return joinSentences(
      `Buy a ticket for the ${firstStep.nameEn} at the pier: the other company’s tickets don’t work on it.`,
      area.taxYen > 0 && 'The price includes the visitor tax.',
    );
  }
  const expressSteps = steps.filter(hasSurcharge);
  const fareTicket = area.sharesNextTicket
    ? 'one transfer ticket for this railway and the next'
    : `a ticket to ${lastStep.to.nameEn}`;
  const startsOnShinkansen = isShinkansenRide(firstStep.ride);
  return joinSentences(
    expressSteps.length > 0
      ? `Buy ${fareTicket}, and an express ticket for the ${joinTrainNames(expressSteps)}. They may print as one.`
      : `Buy ${fareTicket} from a machine.`,
    startsOnShinkansen
      ? 'Put both in the slot together, and take what comes out.'
      : `Put ${expressSteps.length > 0 ? 'the fare ticket' : 'it'} in the slot, and take it back. Gates marked only “IC” have no slot.`,
    expressSteps.length > 0 && !startsOnShinkansen && 'Keep the express ticket to hand.',
  );
}

function getIcEntryText({ steps, firstStep, taxYen }: PaidArea): string {
  if (isFerry(firstStep)) {
    return joinSentences(
      'Tap your IC card once for the crossing, at the ferry’s gate.',
      taxYen > 0 && 'The tap pays the fare and the visitor tax together.',
    );
  }
  const expressSteps = steps.filter(hasSurcharge);
  return joinSentences(
    expressSteps.length > 0 &&
      `Buy an express ticket for the ${joinTrainNames(expressSteps)} before you board, and keep it for the conductor.`,
    'Tap your IC card flat on the reader. Never put it in the slot.',
  );
}

const ENTRY_TEXT_BUILDERS = { pass: getPassEntryText, ic: getIcEntryText, ticket: getTicketEntryText };

export function getEntryTitle({ firstStep }: PaidArea): string {
  if (isTram(firstStep) || isFerry(firstStep)) return `Before you board at ${firstStep.from.nameEn}`;
  const gateName = isShinkansenRide(firstStep.ride) ? firstStep.lineName : firstStep.operatorName;
  return `${gateName} gate at ${firstStep.from.nameEn}`;
}

export function getEntryText(area: PaidArea, preferredMedium: FareMedium): string {
  const isFallback = area.medium !== preferredMedium;
  return joinSentences(
    isFallback && `${preferredMedium === 'pass' ? 'The pass' : 'Tapping an IC card'} doesn’t pay for this part.`,
    isTram(area.firstStep) ? 'There is no gate: you pay as you get off.' : ENTRY_TEXT_BUILDERS[area.medium](area),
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
    medium === 'pass'
      ? getPassGateText(shinkansenStep)
      : 'Put the fare ticket and the shinkansen ticket in the slot together, and take what comes out.',
  );
}

/** Returns a note for a change between two subway lines that may lead outside the gates. */
export function getOutsideChangeNote(previousStep: RideStep, step: RideStep, medium: FareMedium): string | null {
  if (step.ride.isThrough || !hasOrangeGates(previousStep) || !hasOrangeGates(step)) return null;
  const action = medium === 'ic' ? 'tap out and' : 'use an orange gate, which gives your ticket back, and go';
  return `If the signs for this change lead out through the gates, ${action} in again within 60 minutes.`;
}
