import type { Ride } from '@/models/routing/types';
import type { Charge, EvaluatedRouteLeg, PaperReason, Payer, RidePart } from '@/models/trips/evaluation/types';
import { getHeadcount } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { sumBy } from '@/utils/collections';

import { restrictsOversizedBags } from './booking/baggage';
import type { PaidArea } from './paidAreas';
import type { BookedTrain, GuideOptions, Ticket } from './types';

interface TicketDraft {
  kind: Ticket['kind'];
  parts: RidePart[];
  charges: Charge[];
}

const listCharges = (payer: Payer | null) => (payer?.kind === 'charge' ? [payer.charge] : []);

const listBaseCharges = ({ parts }: PaidArea) => parts.flatMap((part) => listCharges(part.baseFare));

const sharesCharge = (first: readonly Charge[], second: readonly Charge[]) =>
  first.some((charge) => second.includes(charge));

/** An under-six who pays only for a reserved seat has no IC card. */
function acceptsIcCard({ parts }: PaidArea, party: Party): boolean {
  const { childCount } = getHeadcount(party, false);
  return parts.every(
    ({ baseFare, ride }) =>
      baseFare.kind === 'charge' &&
      baseFare.charge.payment.kind === 'ic' &&
      baseFare.charge.childCount === childCount &&
      ride.service.reservation !== 'required',
  );
}

/** Lists the areas that an IC card can pay for. Areas on one transfer fare are paid for in the same way. */
export function listIcPaidAreas(areas: readonly PaidArea[], party: Party): PaidArea[] {
  const paperCharges = areas.filter((area) => !acceptsIcCard(area, party)).flatMap(listBaseCharges);
  return areas.filter((area) => acceptsIcCard(area, party) && !sharesCharge(listBaseCharges(area), paperCharges));
}

/** Joins each draft to the previous one if they share a charge, or if `isOneTicket` says so. */
function joinDrafts(
  drafts: readonly TicketDraft[],
  isOneTicket: (previous: TicketDraft, draft: TicketDraft) => boolean,
): TicketDraft[] {
  const joinedDrafts: TicketDraft[] = [];
  for (const draft of drafts) {
    const lastDraft = joinedDrafts.at(-1);
    const target =
      joinedDrafts.find(({ charges }) => sharesCharge(charges, draft.charges)) ??
      (lastDraft && isOneTicket(lastDraft, draft) ? lastDraft : undefined);
    if (target) {
      target.parts.push(...draft.parts);
      target.charges = [...new Set([...target.charges, ...draft.charges])];
    } else {
      joinedDrafts.push(draft);
    }
  }
  return joinedDrafts;
}

const isConsecutive = (previous: TicketDraft, draft: TicketDraft) => previous.parts.at(-1)!.to === draft.parts[0]!.from;

/** True if `draft` is a through line between two JR rides of one fare of `previous`. */
function spansDraft(previous: TicketDraft, { parts }: TicketDraft): boolean {
  return previous.charges.some(
    ({ label, lastRideIndex }) => label.kind === 'jr_base_fare' && lastRideIndex > parts[0]!.rideIndex,
  );
}

/** Railways that share gates sell one through ticket. Two JR fares are always two tickets. */
function listFareDrafts(paperAreas: readonly PaidArea[]): TicketDraft[] {
  const drafts = paperAreas
    .flatMap((area) => area.parts)
    .filter((part) => part.baseFare.kind === 'charge')
    .map((part): TicketDraft => ({ kind: 'fare', parts: [part], charges: listCharges(part.baseFare) }));
  const hasJrFare = ({ charges }: TicketDraft) => charges.some(({ label }) => label.kind === 'jr_base_fare');
  return joinDrafts(
    drafts,
    (previous, draft) =>
      isConsecutive(previous, draft) &&
      (spansDraft(previous, draft) || !paperAreas.some((area) => area.parts[0] === draft.parts[0])) &&
      !(hasJrFare(previous) && hasJrFare(draft)) &&
      previous.charges[0]!.childCount === draft.charges[0]!.childCount,
  );
}

function findSeatTicketKind({ baseFare, surcharge, extraCharges, seat, ride }: RidePart): Ticket['kind'] | null {
  if (surcharge?.kind === 'charge') return 'express';
  if (extraCharges.some(({ label }) => label.kind === 'nozomi_ticket')) return 'nozomi';
  if (surcharge) return seat === 'unreserved' ? null : 'seat';
  return baseFare.kind === 'purchase' && ride.service.reservation !== 'none' ? 'seat' : null;
}

/** A train that runs over two railways needs one ticket. */
function listSeatDrafts(parts: readonly RidePart[]): TicketDraft[] {
  const drafts = parts.flatMap((part): TicketDraft | [] => {
    const kind = findSeatTicketKind(part);
    return kind ? { kind, parts: [part], charges: [...listCharges(part.surcharge), ...part.extraCharges] } : [];
  });
  return joinDrafts(
    drafts,
    (previous, draft) =>
      previous.kind === draft.kind && isConsecutive(previous, draft) && draft.parts[0]!.ride.isThrough,
  );
}

export function isBookableRide({ service }: Ride): boolean {
  return service.hasSurcharge || service.reservation !== 'none';
}

export function listTrains(parts: readonly RidePart[], { hasLargeSuitcase }: GuideOptions): BookedTrain[] {
  const trains: BookedTrain[] = [];
  for (const { ride, from, to, seat } of parts) {
    const continuedTrain = ride.isThrough ? trains.at(-1) : undefined;
    const { id, trainId, nameEn, nameJa } = ride.service;
    const needsBaggageSeat = hasLargeSuitcase === true && restrictsOversizedBags(ride);
    if (continuedTrain) continuedTrain.to = to;
    else trains.push({ id: trainId ?? id, nameEn, nameJa, from, to, seat, needsBaggageSeat });
  }
  return trains;
}

export function findPaperReason([charge]: readonly Charge[]): PaperReason | null {
  return charge?.payment.kind === 'paper' ? charge.payment.reason : null;
}

function buildTicket({ kind, parts, charges }: TicketDraft, areas: readonly PaidArea[], options: GuideOptions): Ticket {
  const { adultCount, childCount } = charges[0] ?? getHeadcount(options.party, parts[0]!.seat !== null);
  const paperReason = findPaperReason(charges);
  return {
    kind,
    from: parts[0]!.from,
    to: paperReason?.kind === 'before_stopover' ? paperReason.ticketTo : parts.at(-1)!.to,
    parts,
    trains: kind === 'fare' || kind === 'tax' ? [] : listTrains(parts, options),
    adultCount,
    childCount,
    charges,
    isTransfer: !areas.some((area) => parts.every((part) => area.parts.includes(part))),
    partyYen: sumBy(charges, (charge) => charge.partyYen),
    isEstimate: charges.some((charge) => charge.estimateReasons.length > 0),
  };
}

/** Lists the paper tickets and reservations of `leg`. Each charge is on one of them, or else is paid by IC card. */
export function listTickets(leg: EvaluatedRouteLeg, areas: readonly PaidArea[], options: GuideOptions): Ticket[] {
  const icAreas = options.paysByIcCard ? listIcPaidAreas(areas, options.party) : [];
  const paperAreas = areas.filter((area) => !icAreas.includes(area));
  const paperParts = paperAreas.flatMap((area) => area.parts);
  const fareDrafts = listFareDrafts(paperAreas);

  const taxDrafts: TicketDraft[] = [];
  for (const tax of leg.charges.filter(({ kind }) => kind === 'tax')) {
    const part = paperParts.find(({ rideIndex }) => rideIndex === tax.firstRideIndex);
    const fareDraft = fareDrafts.find(({ parts }) => part && parts.includes(part));
    if (fareDraft) fareDraft.charges.push(tax);
    else if (part) taxDrafts.push({ kind: 'tax', parts: [part], charges: [tax] });
  }
  return [...fareDrafts, ...listSeatDrafts(leg.parts), ...taxDrafts].map((draft) => buildTicket(draft, areas, options));
}
