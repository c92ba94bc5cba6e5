import { getStretchDirection, includesSurcharge, isUnlimitedOn, needsNozomiTicket } from './products';
import { check, countPayingChildren, listDocuments, paysBaseFare } from './wallet';

const describeHop = ({ service, section }) => `${service.id} from ${section.fromStationId} to ${section.toStationId}`;

const hasReservedSeat = ({ seat }) => seat === 'reserved' || seat === 'green';

function acceptDocument(document, hop, party) {
  check(
    document.adultCount === party.adults && document.childCount >= countPayingChildren(party, hasReservedSeat(hop)),
    `Someone has no ${document.kind} on ${describeHop(hop)}`,
  );
  document.isUsed = true;
}

function findSeatDocument(documents, kind, { section, service, seat, date }) {
  return documents.find(
    (document) =>
      document.kind === kind &&
      document.firstDate === date &&
      document.sections.includes(section) &&
      document.trains.some((train) => train.nameJa === service.nameJa && train.seat === seat),
  );
}

/** Returns those of `documents` that together pay the surcharge of `hop`, or null. */
export function findSurchargeDocuments(documents, hop) {
  const expressTicket = findSeatDocument(documents, 'express', hop);
  if (expressTicket) return [expressTicket];
  const holders = documents.filter(
    (document) => document.family && paysBaseFare(document, hop) && includesSurcharge(document.family, hop),
  );
  const holder = holders.find(({ family }) => !needsNozomiTicket(family, hop));
  if (holder) return [holder];
  const nozomiTicket = findSeatDocument(documents, 'nozomi', hop);
  return holders.length > 0 && nozomiTicket ? [holders[0], nozomiTicket] : null;
}

/** Checks the express ticket and the seat on board. */
export function inspectSeat({ wallet, party }, hop) {
  const documents = listDocuments(wallet);
  const reservation = findSeatDocument(documents, 'seat', hop);
  if (reservation) acceptDocument(reservation, hop, party);
  if (hop.service.hasSurcharge) {
    const surchargeDocuments = findSurchargeDocuments(documents, hop);
    check(surchargeDocuments, `The conductor refuses ${describeHop(hop)}`);
    for (const document of surchargeDocuments) acceptDocument(document, hop, party);
    const hasSeat = reservation || surchargeDocuments.some((document) => document.trains);
    check(hasSeat || !hasReservedSeat(hop), `No seat is reserved on ${describeHop(hop)}`);
  } else if (hop.service.reservation === 'required') {
    const isBooked =
      reservation || documents.some((document) => document.kind === 'fare' && paysBaseFare(document, hop));
    check(isBooked, `No seat is booked on ${describeHop(hop)}`);
  }
}

/** Checks that `documents` pay the base fare of each of `hops` once, and records what that uses up. */
export function inspectBaseFares({ party }, documents, hops) {
  for (const hop of hops) {
    const payers = documents.filter((document) => paysBaseFare(document, hop));
    check(payers.length > 0, `Nothing presented pays for ${describeHop(hop)}`);
    check(payers.filter(({ kind }) => kind === 'fare').length <= 1, `Two tickets pay for ${describeHop(hop)}`);
    const payer =
      payers.find(({ kind }) => kind === 'fare') ??
      payers.toSorted((first, second) => second.childCount - first.childCount)[0];
    acceptDocument(payer, hop, party);
    if (payer.family?.maxTravelDays) {
      check(payer.dates.add(hop.date).size <= payer.family.maxTravelDays, `${payer.family.id} has no day left`);
    }
    if (
      payer.kind === 'pass' &&
      !isUnlimitedOn(payer.family, hop) &&
      getStretchDirection(payer.family.roundTrip, hop.section)
    ) {
      check(!payer.roundTripSections.has(hop.section), `${payer.family.id} has already paid for ${describeHop(hop)}`);
      payer.roundTripSections.add(hop.section);
    }
  }
}
