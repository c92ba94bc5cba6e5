import type { RideStep } from '@/models/segments/types';
import { formatYen } from '@/utils/money';
import { joinSentences } from '@/utils/sentences';

import { hasSurcharge, isFerry, isOffPass, isTram } from './stepTraits';
import type { PaidArea } from './types';

const joinTrainNames = (steps: readonly RideStep[]) => [...new Set(steps.map((step) => step.nameEn))].join(' and the ');

function getPassPurchaseText({ steps, firstStep, taxYen }: PaidArea): string {
  const extraTicketSteps = steps.filter((step) => hasSurcharge(step) && step.passCoverage !== 'covered');
  const freeSeatSteps = steps.filter(
    ({ seat, nameEn }) => seat && seat !== 'unreserved' && !extraTicketSteps.some((step) => step.nameEn === nameEn),
  );
  const passStartName = steps.find((step) => !isOffPass(step))?.from.nameEn;
  return joinSentences(
    taxYen > 0 && `Buy the ${formatYen(taxYen)} visitor tax ticket from the machine at the pier.`,
    isOffPass(firstStep) && `The pass applies only from ${passStartName}, so buy a paper ticket that far.`,
    extraTicketSteps.length > 0 && `Buy the extra ticket for the ${joinTrainNames(extraTicketSteps)} before you board.`,
    freeSeatSteps.length > 0 &&
      `Reserve a seat on the ${joinTrainNames(freeSeatSteps)} at a JR machine or ticket office: it’s free with the pass. Keep the seat ticket to hand.`,
  );
}

function getIcPurchaseText({ steps }: PaidArea): string {
  const trainNames = joinTrainNames(steps.filter(hasSurcharge));
  return trainNames && `Buy an express ticket for the ${trainNames}, and keep it for the conductor.`;
}

function getTicketPurchaseText({ steps, firstStep, lastStep, ...area }: PaidArea): string {
  if (area.sharesPreviousTicket || isTram(firstStep)) return '';
  if (isFerry(firstStep)) {
    return joinSentences(
      `Buy a ticket for the ${firstStep.nameEn} at the pier: the other company’s tickets don’t work on it.`,
      area.taxYen > 0 && 'The price includes the visitor tax.',
    );
  }
  const trainNames = joinTrainNames(steps.filter(hasSurcharge));
  const fareTicket = area.sharesNextTicket
    ? 'one transfer ticket for this railway and the next'
    : `a fare ticket to ${lastStep.to.nameEn}`;
  return trainNames
    ? `Buy ${fareTicket}, and an express ticket for the ${trainNames}. They may print as one.`
    : `At a ticket machine, buy ${fareTicket}.`;
}

const PURCHASE_TEXT_BUILDERS = { pass: getPassPurchaseText, ic: getIcPurchaseText, ticket: getTicketPurchaseText };

/** Says what to buy or reserve before entering `area`. Returns an empty string when nothing is needed. */
export function getPurchaseText(area: PaidArea): string {
  return PURCHASE_TEXT_BUILDERS[area.medium](area);
}
