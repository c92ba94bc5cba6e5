import gatesFile from '@/assets/content/gates.json';

import { findSurchargeDocuments, inspectBaseFares } from './conductor';
import { chargeIcCards } from './icCard';
import { isAtTicketEnd } from './products';
import { sellTicket } from './sellers';
import { check, listDocuments, paysBaseFare, takeOut } from './wallet';

const getRailwayId = ({ section: { operator } }) => (operator.group === 'jr' ? 'jr' : operator.id);
const isShinkansen = (hop) => hop?.service.kind === 'shinkansen';

/** Checks a change of vehicle that passes no exit gate. */
export function checkChangeInsideGates(previousHop, hop, hasPassedTransferGate) {
  const stationId = hop.section.fromStationId;
  const railwayIds = [previousHop, hop].map(getRailwayId);
  const sharesGates =
    railwayIds[0] === railwayIds[1] ||
    gatesFile.sharedGates.some(
      (gates) => gates.stationId === stationId && railwayIds.every((id) => gates.fareSystemIds.includes(id)),
    );
  check(sharesGates, `The steps skip the gates between ${railwayIds.join(' and ')} at ${stationId}`);
  const hasTransferGate =
    isShinkansen(previousHop) && isShinkansen(hop)
      ? stationId === 'tokyo' && previousHop.section.operator !== hop.section.operator
      : isShinkansen(previousHop) !== isShinkansen(hop) && stationId !== 'takeo-onsen';
  check(hasTransferGate === hasPassedTransferGate, `The steps are wrong about a transfer gate at ${stationId}`);
}

function checkMedium({ action, station }, documents) {
  const deliveryKinds = documents.map((document) => document.family?.delivery.kind);
  const isReadable = {
    insert: deliveryKinds.every((kind) => kind !== 'qr' && kind !== 'screen'),
    scan: deliveryKinds.join() === 'qr',
    show: true,
  }[action];
  check(isReadable, `The gate at ${station.id} cannot ${action} what is presented`);
}

function checkValidFor(documents, hop, { station }) {
  check(
    documents.some((document) => paysBaseFare(document, hop)),
    `The gate at ${station.id} finds no valid fare`,
  );
  check(
    !isShinkansen(hop) || findSurchargeDocuments(documents, hop),
    `The gate at ${station.id} finds no express ticket`,
  );
}

/** Returns the documents presented and those for the fares that are paid on the spot. */
function presentDocuments(traveller, { items, dueTickets, action }) {
  check(dueTickets.length === 0 || action === 'show' || action === 'pay', 'An automatic gate takes no cash');
  const documents = items.map((item) => takeOut(traveller.wallet, item));
  return [...documents, ...dueTickets.map((ticket) => sellTicket(traveller, ticket, { date: traveller.date }))];
}

function passEntryGate(traveller, step, nextHop) {
  check(!traveller.entry, `The steps enter at ${step.station.id} without having left`);
  const documents = presentDocuments(traveller, step);
  if (step.action !== 'tap') {
    checkMedium(step, documents);
    checkValidFor(documents, nextHop, step);
  }
  traveller.entry = { isTapped: step.action === 'tap', documents, stationId: step.station.id };
}

function endStopoverRide(document, stationId) {
  const { stationIds, originZoneIds, destinationZoneIds } = document;
  document.usedIndex = Math.max(document.usedIndex, stationIds.indexOf(stationId, document.usedIndex + 1));
  return document.usedIndex === stationIds.length - 1 || [...originZoneIds, ...destinationZoneIds].includes(stationId);
}

/** A visitor ticket is for one journey between its two ends, or for one out and one back. */
function endVisitorJourney(document, { hops }) {
  const { from, to, isRoundTrip, id } = document.product;
  const stationIds = hops
    .filter((hop) => paysBaseFare(document, hop))
    .flatMap(({ section }) => [section.fromStationId, section.toStationId]);
  const goesBetween = (start, end) => {
    const startIndex = stationIds.findIndex((stationId) => isAtTicketEnd(start, stationId));
    return startIndex >= 0 && stationIds.slice(startIndex + 1).some((stationId) => isAtTicketEnd(end, stationId));
  };
  document.journeyCount++;
  const isOutward = goesBetween(from, to) && document.journeyCount === 1;
  const isBack = goesBetween(to, from) && document.journeyCount === (isRoundTrip ? 2 : 1);
  check(isOutward || isBack, `${id} is not for this journey`);
}

/** Says whether the gate keeps `document` after `hops`. `nextHop` is the one behind a transfer gate. */
function keepsDocument(traveller, document, step, { hops, nextHop, presentedDocuments }) {
  if (document.kind === 'pass') return false;
  if (document.trains) {
    const isAtEnd = hops.some((hop) => hop.section === document.sections.at(-1));
    const isOrange =
      step.notes.some(({ kind }) => kind === 'orange_gate') &&
      ['tokyo-metro', 'toei'].includes(getRailwayId(hops.at(-1)));
    return isAtEnd || (step.gate === 'exit' && step.action === 'insert' && !isOrange);
  }
  // At a staffed gate, the traveller may also hand it in and go on with a pass or another ticket.
  const isHandedIn =
    step.action === 'show' && step.returnedItems.every((item) => traveller.wallet.documents.get(item) !== document);
  const takesOver = (other) =>
    (other.kind === 'fare' || (isHandedIn && other !== document)) && paysBaseFare(other, nextHop);
  if (nextHop && !listDocuments(traveller.wallet).some(takesOver) && paysBaseFare(document, nextHop)) return false;
  if (document.kind === 'visitor_ticket') {
    endVisitorJourney(document, traveller);
    return true;
  }
  const hasSideFare = (hop) => presentedDocuments.some((other) => other.kind === 'fare' && paysBaseFare(other, hop));
  const ticketHops = hops.filter((hop) => paysBaseFare(document, hop) && !hasSideFare(hop));
  return endStopoverRide(document, ticketHops.at(-1).section.toStationId);
}

function passLaterGate(traveller, step, nextHop) {
  const { entry, uncheckedHops: hops } = traveller;
  check(entry, `The steps leave at ${step.station.id} without having entered`);
  check(entry.isTapped === (step.action === 'tap'), `The gate at ${step.station.id} finds no entry record`);
  if (entry.isTapped) return chargeIcCards(traveller, hops);

  const documents = presentDocuments(traveller, step);
  checkMedium(step, documents);
  const recordedDocuments = documents.filter((document) => entry.documents.includes(document));
  inspectBaseFares(traveller, step.action === 'show' ? documents : recordedDocuments, hops);
  checkValidFor(documents, hops.at(-1), step);
  if (isShinkansen(nextHop)) checkValidFor(documents, nextHop, step);

  step.items.forEach((item, index) => {
    const document = documents[index];
    const isKept = keepsDocument(traveller, document, step, { hops, nextHop, presentedDocuments: documents });
    check(isKept || step.returnedItems.includes(item), `The ${item.kind} is left in the gate at ${step.station.id}`);
    check(!isKept || !step.returnedItems.includes(item), `The gate at ${step.station.id} keeps the ${item.kind}`);
    document.isGone = isKept && !(document.product?.isRoundTrip && document.journeyCount === 1);
  });
}

export function passGate(traveller, step, nextHop) {
  if (step.gate === 'entry') passEntryGate(traveller, step, nextHop);
  else passLaterGate(traveller, step, step.gate === 'transfer' ? nextHop : undefined);
  if (step.gate === 'exit') traveller.entry = null;
  traveller.uncheckedHops = [];
}

/** Finds the ticket that brought the traveller to a stop on the way, which the steps now call `item`. */
function takeOutOnwardTicket({ wallet }, item, hop) {
  const returnTicket = listDocuments(wallet).find((other) => other.journeyCount > 0 && paysBaseFare(other, hop));
  const document =
    wallet.onwardTicket ?? (returnTicket && { ...returnTicket, kind: 'fare', sections: [hop.section], trains: [] });
  check(document, 'No ticket was bought beyond the stop');
  wallet.documents.set(item, document);
  wallet.onwardTicket = null;
}

/** Checks the fare of `hops`, which are all that one fare on a tram, bus or boat is for. */
export function payAtDoor(traveller, step, hops) {
  if (step.action === 'tap') return chargeIcCards(traveller, hops);
  if (step.notes.some(({ kind }) => kind === 'after_stopover')) takeOutOnwardTicket(traveller, step.items[0], hops[0]);
  const documents = presentDocuments(traveller, step);
  inspectBaseFares(traveller, documents, hops);
  for (const document of documents) if (document.kind === 'visitor_ticket') endVisitorJourney(document, { hops });
  if (hops.at(-1).section.toStationId !== 'miyajima-pier') return;
  const taxDocument = documents.find(
    ({ kind, family }) => kind === 'tax' || kind === 'fare' || family?.includesVisitorTax,
  );
  check(taxDocument, 'The visitor tax is not paid');
  taxDocument.isUsed = true;
}
