import { getStation } from '@/models/content/network';
import type { Pass } from './catalog';
import { COVER_LEVELS, getPassLevels } from './coverage';
import type { PriceRecord } from '@/models/passes/records';
import type { Ride } from '@/models/routing/types';
import type { Party } from '@/models/trips/types';
import { addIsoDays } from '@/utils/dates';

import type { TripContext } from './passWindows';
import type {
  AirportTicketOffer,
  DatedLeg,
  LegChoice,
  PassWindow,
  Solution,
  StopoverOffer,
  TicketOffer,
} from './problem';
import type {
  AirportTicketPurchase,
  BilingualName,
  PassPurchase,
  Purchase,
  StopoverTicketPurchase,
} from '@/models/plan/types';

function listEstimateReasons(name: string, price: PriceRecord, { children }: Party): string[] {
  if (!price.isConfirmed) return [`The price of the ${name} is due to change before your trip.`];
  return price.isChildPriceEstimated && children > 0
    ? [`The child price of the ${name} is taken as half the adult price.`]
    : [];
}

function findMidLegStartName(pass: Pass, { option }: LegChoice, { pricedLeg: { segment } }: DatedLeg): string | null {
  if (!segment || pass.scope !== 'regional') return null;
  const { rides } = option.reroute ?? segment.route;
  const levels = getPassLevels(pass, rides, segment.options).flat();
  const sections = rides.flatMap((ride) => ride.sections);
  const startIndex = levels.findIndex((level) => level > COVER_LEVELS.none);
  return startIndex > 0 ? getStation(sections[startIndex]!.fromStationId).nameEn : null;
}

function describePass(
  window: PassWindow,
  { choices }: Solution,
  legs: readonly DatedLeg[],
  trip: TripContext,
): PassPurchase {
  const { pass, product, price, priceYen, startDay, endDay } = window;
  const legIndexes = choices.flatMap((choice, legIndex) => (choice.windows.includes(window) ? legIndex : []));
  return {
    kind: 'pass',
    key: `${product.id}-${startDay}`,
    productId: product.id,
    name: `${product.hours ? `${product.hours}-hour` : `${product.days}-day`} ${pass.name}`,
    midLegStartName: findMidLegStartName(pass, choices[legIndexes[0]!]!, legs[legIndexes[0]!]!),
    nationalPass: null,
    sales: pass,
    price,
    totalYen: priceYen,
    startDate: addIsoDays(trip.firstDate, startDay),
    endDate: addIsoDays(trip.firstDate, endDay),
    legIndexes,
    estimateReasons: listEstimateReasons(pass.name, price, trip).map((text) => ({ kind: 'stated', text })),
  };
}

function describeTicketUse({ kind, stretches }: TicketOffer, legs: readonly DatedLeg[]) {
  const legIndexes = stretches.map(({ legIndex }) => legIndex);
  const dates = legIndexes.map((legIndex) => legs[legIndex]!.pricedLeg.leg.date);
  const key = [kind, stretches[0]!.rides[0]!.fromStationId, ...legIndexes].join('-');
  return { key, legIndexes, startDate: dates[0]!, endDate: dates.at(-1)! };
}

function describeAirportTicket(
  offer: AirportTicketOffer,
  legs: readonly DatedLeg[],
  party: Party,
): AirportTicketPurchase {
  const { ticket, product, price, priceYen } = offer;
  return {
    ...describeTicketUse(offer, legs),
    kind: 'airport_ticket',
    productId: product.id,
    name:
      ticket.products.length > 1 ? `${ticket.name}, ${offer.stretches.length > 1 ? 'return' : 'one way'}` : ticket.name,
    sales: ticket,
    price,
    totalYen: priceYen,
    estimateReasons: listEstimateReasons(ticket.name, price, party).map((text) => ({ kind: 'stated', text })),
  };
}

const pickNames = ({ nameEn, nameJa }: BilingualName): BilingualName => ({ nameEn, nameJa });

function listViaNames(rides: readonly Ride[]): BilingualName[] {
  const sections = rides.flatMap((ride) => ride.sections);
  return sections
    .flatMap<BilingualName>(({ line, fromStationId }, index) => {
      if (index === 0) return [line];
      return line === sections[index - 1]!.line ? [] : [getStation(fromStationId), line];
    })
    .map(pickNames);
}

function describeStopoverTicket(offer: StopoverOffer, legs: readonly DatedLeg[]): StopoverTicketPurchase {
  const use = describeTicketUse(offer, legs);
  const rides = offer.journeys.flat();
  const from = pickNames(getStation(rides[0]!.fromStationId));
  const to = pickNames(getStation(rides.at(-1)!.toStationId));
  return {
    ...use,
    kind: 'stopover_ticket',
    name: `Stopover ticket, ${from.nameEn} to ${to.nameEn}`,
    totalYen: offer.fare.yen,
    endDate: addIsoDays(use.startDate, offer.validDayCount - 1),
    from,
    to,
    via: listViaNames(rides),
    stopovers: offer.journeys.slice(1).map((journey) => pickNames(getStation(journey[0]!.fromStationId))),
    estimateReasons: offer.fare.estimateReasons,
  };
}

export function describePurchases(solution: Solution, legs: readonly DatedLeg[], trip: TripContext): Purchase[] {
  const purchases = [
    ...solution.windows.map((window) => describePass(window, solution, legs, trip)),
    ...solution.tickets.map((offer) =>
      offer.kind === 'airport' ? describeAirportTicket(offer, legs, trip) : describeStopoverTicket(offer, legs),
    ),
  ];
  return purchases.sort((a, b) => a.legIndexes[0]! - b.legIndexes[0]!);
}
