/** Sells what the steps order, at prices from the tariff and the product files, never from the plan. */
import { listLineSections, sumTenthsKm } from '@/models/content/lineSections';
import { getStation } from '@/models/content/network';
import { findCity } from '@/models/content/search/cities';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { mergeFares } from '@/models/tariff/fareResults';
import { priceJrTicket } from '@/models/tariff/jr/fare';
import { buildJrTicket } from '@/models/tariff/jr/tickets';
import { priceNozomiTicket } from '@/models/tariff/nozomiTicket';
import { createRideGroup, isJrRide } from '@/models/tariff/rideGroups';
import { priceSurcharges } from '@/models/tariff/surcharges';
import { groupBy, minBy, sumBy } from '@/utils/collections';
import { addIsoDays } from '@/utils/dates';
import { getDistanceKm } from '@/utils/distance';

import { CITY_ZONES, findLowestPrice, findProductFile, includesSurcharge, needsNozomiTicket } from './products';
import { check, isFreeWithPasses, paysBaseFare, takeOut } from './wallet';

const VISITOR_TAX_YEN = 100;
const MAX_WALK_KM = 1.5;

/** A ticket that names a city zone is measured from its centre, which may add this much. */
const MAX_ZONE_KM = 25;

export function priceForParty(price, rides, options, { adultCount, childCount }, field = 'yen') {
  const { parts } = price(rides, { seat: 'unreserved', ...options });
  const priceOne = (traveller) => sumBy(parts, (part) => part[traveller][field]);
  return adultCount * priceOne('adult') + childCount * priceOne('child');
}

export function getTaxYen(rides, { adults, children }) {
  return rides.some((ride) => ride.toStationId === 'miyajima-pier') ? VISITOR_TAX_YEN * (adults + children) : 0;
}

function addDocument({ wallet }, item, document, yen, quotedYen) {
  check(!wallet.documents.has(item), `The ${item.kind} is bought twice`);
  check(yen === quotedYen, `The ${item.kind} costs ${yen} yen, but the steps say ${quotedYen}`);
  wallet.documents.set(item, document);
  wallet.paperYen += yen;
}

function isNearby(firstId, secondId) {
  const [first, second] = [firstId, secondId].map(getStation);
  return getDistanceKm(first, second) <= MAX_WALK_KM || (findCity(first) && findCity(first) === findCity(second));
}

/** `nextHop` is undefined after the last ride of a leg. */
export function obtainProduct(traveller, { purchase, station, isReminder }, nextHop) {
  if (isReminder) return void takeOut(traveller.wallet, purchase);
  const { productId, startDate } = purchase.stored;
  const { family, product } = findProductFile(productId);
  const { adultCount, childCount, partyYen } = purchase.price;
  const lastDate = addIsoDays(startDate, product.days - 1);
  const document = { kind: purchase.kind, family, product, adultCount, childCount, firstDate: startDate, lastDate };
  Object.assign(document, { freeSeatCount: 0, journeyCount: 0, roundTripSections: new Set(), dates: new Set() });

  const { kind, stationIds = [], unconfirmedStationIds = [] } = family.delivery;
  if (kind === 'collected' && !purchase.stored.isBought) {
    check(
      [...stationIds, ...unconfirmedStationIds].includes(station?.id),
      `${productId} is not handed over at ${station?.id}`,
    );
    check(isNearby(traveller.stationId, station.id), `${station.id} is far from ${traveller.stationId}`);
  } else if (kind === 'machine' || kind === 'counter') {
    check(paysBaseFare(document, nextHop), `${productId} is not sold where the ride starts, at ${traveller.stationId}`);
  }
  const { adultYen, childYen } = findLowestPrice(product, startDate);
  addDocument(traveller, purchase, document, adultCount * adultYen + childCount * childYen, partyYen);
}

function buildLineRide(line, fromStationId, toStationId) {
  const service = { kind: line.mode.endsWith('shinkansen') ? 'shinkansen' : 'local', mode: 'rail', trainId: null };
  const sections = listLineSections(line, fromStationId, toStationId);
  return {
    service,
    fromStationId,
    toStationId,
    sections,
    stopIds: [fromStationId, toStationId],
    occasionalStopIds: [],
  };
}

/** From a junction that a shinkansen passes, such as Yamashina, the route follows the old line to its next station. */
function listLineRides(line, from, to) {
  const junction = [from, to].find((station) => !station.lines.includes(line));
  if (!junction) return from === to ? [] : [buildLineRide(line, from.id, to.id)];
  const routes = junction.lines.flatMap((oldLine) =>
    oldLine.stops
      .map(({ stationId }) => getStation(stationId))
      .filter((station) => station.lines.includes(line) && oldLine.id.startsWith('jr-'))
      .map((station) =>
        junction === from
          ? [buildLineRide(oldLine, from.id, station.id), ...listLineRides(line, station, to)]
          : [...listLineRides(line, from, station), buildLineRide(oldLine, station.id, to.id)],
      ),
  );
  return minBy(routes, (rides) => sumTenthsKm(rides.flatMap((ride) => ride.sections)));
}

/** The tariff closes a loop only at a station where a ride starts. A line may pass `station` without a stop. */
function splitRideAt(ride, station) {
  const { line } = ride.sections[0];
  const [from, to] = [ride.fromStationId, ride.toStationId].map(getStation);
  if (station === from || station === to) return ride;
  const rides = [listLineRides(line, from, station), listLineRides(line, station, to)].flatMap((half) => half ?? []);
  const detourTenthsKm = sumTenthsKm(rides.flatMap(({ sections }) => sections)) - sumTenthsKm(ride.sections);
  // Parallel tracks differ by less than a kilometre.
  return Math.abs(detourTenthsKm) < 10 ? rides : ride;
}

/** Reads the route as a clerk does from the staff card: a line, then each station and the line that it leads to. */
function readVia({ from, to, via }) {
  const stations = [from, ...via.filter((_, index) => index % 2 === 1), to];
  const lines = via.filter((_, index) => index % 2 === 0);
  return lines
    .flatMap((line, index) => listLineRides(line, stations[index], stations[index + 1]))
    .flatMap((ride) => splitRideAt(ride, to));
}

/** Joins the parts of each ride that `ticket` names. */
function listTicketRides({ parts }) {
  return [...groupBy(parts, (part) => part.rideIndex).values()].map((rideParts) => ({
    ...rideParts[0].ride,
    toStationId: rideParts.at(-1).to.id,
    sections: rideParts.flatMap((part) => part.ride.sections),
    stopIds: [...new Set(rideParts.flatMap((part) => part.ride.stopIds))],
  }));
}

/** Measured from a city's centre, a loop can leave and enter it on the same track. `priceBaseFares` would split that. */
function priceCircularTicket(rides, options) {
  const jrFare = priceJrTicket(buildJrTicket(createRideGroup(rides, 0)), options);
  return mergeFares([
    jrFare,
    priceBaseFares(
      rides.filter((ride) => !isJrRide(ride)),
      options,
    ),
  ]);
}

export function sellStopoverTicket(traveller, { purchase }) {
  const rides = readVia(purchase);
  const sections = rides.flatMap((ride) => ride.sections);
  const listZoneIds = (zone) => CITY_ZONES.find(({ nameJa }) => nameJa === zone?.nameJa)?.stationIds ?? [];
  const zoneCount = [purchase.originZone, purchase.destinationZone].filter(Boolean).length;
  const km = sumTenthsKm(sections) / 10 + zoneCount * MAX_ZONE_KM;
  const stationIds = [purchase.from.id, ...sections.map((section) => section.toStationId)];
  const originZoneIds = listZoneIds(purchase.originZone);
  const destinationZoneIds = listZoneIds(purchase.destinationZone);
  const passedIds = stationIds
    .slice(0, -1)
    .filter((id) => !originZoneIds.includes(id) && !destinationZoneIds.includes(id));
  check(km > 100, `A ticket of ${km} km allows no stopover`);
  check(new Set(passedIds).size === passedIds.length, 'A one-way ticket cannot go on after its route meets itself');

  const { firstDate, price } = purchase;
  const document = {
    kind: 'stopover_ticket',
    adultCount: price.adultCount,
    childCount: price.childCount,
    firstDate,
    lastDate: addIsoDays(firstDate, Math.ceil(km / 200)),
    stationIds,
    sections,
    originZoneIds,
    destinationZoneIds,
    usedIndex: 0,
  };
  addDocument(
    traveller,
    purchase,
    document,
    priceForParty(purchase.isCircular ? priceCircularTicket : priceBaseFares, rides, { date: firstDate }, price),
    price.partyYen,
  );
}

function reserveSeats({ wallet }, ticket, { shownPurchases }, hops) {
  const holder = shownPurchases
    .map((purchase) => takeOut(wallet, purchase))
    .find(
      (document) =>
        document.family &&
        paysBaseFare(document, hops[0]) &&
        (!hops[0].seat || includesSurcharge(document.family, hops[0])),
    );
  check(holder, `Nothing shown allows a reservation from ${ticket.from.id}`);
  const { limit = Infinity, feeYen, feeYenByTrainId = {} } = holder.family.reservations ?? {};
  if (ticket.partyYen > 0) {
    return (feeYenByTrainId[hops[0].service.trainId] ?? feeYen) * (ticket.adultCount + ticket.childCount / 2);
  }
  if (hops[0].seat) holder.freeSeatCount += ticket.trains.length;
  check(holder.freeSeatCount <= limit, `${holder.family.id} has no free reservation left`);
  return 0;
}

function priceTicket(traveller, ticket, order, hops) {
  const { wallet, party } = traveller;
  const { date } = order;
  const rides = listTicketRides(ticket);
  const seat = ['green', 'unreserved', 'reserved'].find((candidate) =>
    ticket.trains.some((train) => train.seat === candidate),
  );
  const needsNothingMore = (pass, hop) => !hop.seat || (includesSurcharge(pass, hop) && !needsNozomiTicket(pass, hop));
  if (ticket.kind === 'fare') {
    check(
      !isFreeWithPasses(wallet, hops, (pass, hop) => !needsNozomiTicket(pass, hop)),
      'A fare is bought for a ride on the pass',
    );
    return priceForParty(priceBaseFares, rides, { date }, ticket) + getTaxYen(rides, party);
  }
  if (ticket.kind === 'express') {
    const isNeedless = isFreeWithPasses(wallet, hops, (pass, hop) => !pass.reservations && needsNothingMore(pass, hop));
    check(!isNeedless, 'An express ticket is bought for a train on the pass');
    return priceForParty(priceSurcharges, rides, { date, seat }, ticket);
  }
  if (ticket.kind === 'nozomi') return priceForParty(priceNozomiTicket, rides, { date, seat }, ticket);
  return ticket.kind === 'tax' ? getTaxYen(rides, party) : reserveSeats(traveller, ticket, order, hops);
}

/** Sells `ticket` for the hops of the leg that it names. */
export function sellTicket(traveller, ticket, order) {
  const { kind, from, to, trains, adultCount, childCount } = ticket;
  const sections = ticket.parts.flatMap((part) => part.ride.sections);
  const hops = traveller.hops.filter((hop) => sections.includes(hop.section));
  const { line, toStationId } = sections.at(-1);
  const onwardSections = toStationId === to.id ? [] : listLineSections(line, toStationId, to.id);
  check(
    sections[0].fromStationId === from.id && (onwardSections.length === 0 || line.link?.allowsStopover),
    `The ${kind} ticket names other stations`,
  );
  const document = { kind, sections, trains, adultCount, childCount, firstDate: order.date, lastDate: order.date };
  addDocument(traveller, ticket, document, priceTicket(traveller, ticket, order, hops), ticket.partyYen);
  if (onwardSections.length > 0) traveller.wallet.onwardTicket = { ...document, sections: onwardSections };
  return document;
}
