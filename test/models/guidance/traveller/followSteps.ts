/*
 * A traveller who does what the steps say and nothing else. The sellers, gates and conductor have their own rules: they
 * read the network, the tariff and the product files, and never what the plan says is valid or owed.
 */
import { inspectSeat } from './conductor';
import { checkChangeInsideGates, passGate, payAtDoor } from './gates';
import { obtainProduct, sellStopoverTicket, sellTicket } from './sellers';
import { check, createWallet } from './wallet';

/** The leg's parts give only the track, which they divide at a junction that a shinkansen passes, such as Yamashina. */
function listHops({ leg, steps }) {
  const rideSteps = steps.filter(({ kind }) => kind === 'ride');
  const legSections = (leg.parts ?? []).flatMap((part) => part.ride.sections);
  return rideSteps.flatMap(({ ride, seat, staysOnBoard }, index) =>
    leg.parts
      .filter(({ rideIndex }) => rideIndex === index)
      .flatMap((part) => part.ride.sections)
      .map((section) => ({
        section,
        legSections,
        ride,
        seat,
        service: ride.service,
        isThroughTrain: ride.isThrough || staysOnBoard,
        date: leg.leg.date,
      })),
  );
}

function takeRide(traveller, { ride }, previousStep) {
  const hops = traveller.hops.filter((hop) => hop.ride === ride);
  const previousHop = traveller.hops[traveller.hops.indexOf(hops[0]) - 1];
  check(traveller.entry || traveller.doorHops.includes(hops[0]), `The steps board ${ride.service.id} without paying`);
  check(traveller.entry || ride.service.mode !== 'rail', `The steps board ${ride.service.id} without passing a gate`);
  if (traveller.entry && previousStep.gate !== 'entry' && !ride.isThrough) {
    checkChangeInsideGates(previousHop, hops[0], previousStep.gate === 'transfer');
  }
  for (const hop of hops) inspectSeat(traveller, hop);
  if (traveller.entry) traveller.uncheckedHops.push(...hops);
  traveller.stationId = ride.toStationId;
}

function passDoor(traveller, step, laterSteps) {
  if (step.door === 'boarding') {
    check(!traveller.entry && !traveller.owesDoorFare, `The steps board at ${step.station.id} with a fare unsettled`);
    const endIndex = laterSteps.findIndex(
      ({ kind, door }) => kind !== 'ride' && kind !== 'walk' && door !== 'changing',
    );
    const rides = laterSteps.slice(0, endIndex < 0 ? undefined : endIndex).map(({ ride }) => ride);
    traveller.doorHops = traveller.hops.filter((hop) => rides.includes(hop.ride));
    traveller.owesDoorFare = true;
  }
  const isFareCheck =
    step.door === 'changing' ? step.dueTickets.length > 0 : !['tap_in', 'take_slip'].includes(step.action);
  if (!isFareCheck) return;
  check(traveller.owesDoorFare || step.action === 'show', `The steps pay again at ${step.station.id}`);
  payAtDoor(traveller, step, traveller.doorHops);
  traveller.owesDoorFare = false;
}

function followStep(traveller, steps, index) {
  const step = steps[index];
  const laterSteps = steps.slice(index + 1);
  const nextRide = laterSteps.find(({ kind }) => kind === 'ride')?.ride;
  const nextHop = traveller.hops.find((hop) => hop.ride === nextRide);
  const stationId = step.from?.stationId ?? step.station?.id;
  check(
    step.kind === 'obtain' || stationId === traveller.stationId,
    `A ${step.kind} step is at ${stationId}, not ${traveller.stationId}`,
  );
  switch (step.kind) {
    case 'obtain':
      return obtainProduct(traveller, step, nextHop);
    case 'buy_stopover_ticket':
      return sellStopoverTicket(traveller, step);
    case 'buy':
      return step.order.tickets.forEach((ticket) => sellTicket(traveller, ticket, step.order));
    case 'gate':
      return passGate(traveller, step, nextHop);
    case 'door':
      return passDoor(traveller, step, laterSteps);
    case 'ride':
      return takeRide(traveller, step, steps[index - 1]);
    case 'walk':
      traveller.stationId = step.to.stationId;
  }
}

function followLeg(wallet, party, guide) {
  const { leg, segment } = guide.leg;
  const [fromStationId, toStationId] = segment
    ? [segment.fromStationId, segment.toStationId]
    : [leg.from.stationId, leg.to.stationId];
  const traveller = { wallet, party, date: leg.date, stationId: fromStationId, hops: listHops(guide) };
  Object.assign(traveller, { entry: null, uncheckedHops: [], doorHops: [], owesDoorFare: false, icRides: [] });
  guide.steps.forEach((step, index) => {
    if (step.kind === 'own_way') traveller.stationId = toStationId;
    else followStep(traveller, guide.steps, index);
  });
  check(traveller.stationId === toStationId, `The steps end at ${traveller.stationId}, not ${toStationId}`);
  check(!traveller.entry && !traveller.owesDoorFare, 'The steps end with a fare unsettled');
  // A ticket for one leg is of no use on the next.
  for (const document of wallet.documents.values()) document.isGone ||= 'trains' in document;
}

/** Follows each of `guides` in turn and returns the wallet. Throws at the first thing that would go wrong. */
export function followSteps(party, guides) {
  const wallet = createWallet();
  for (const guide of guides) {
    try {
      followLeg(wallet, party, guide);
    } catch (error) {
      throw new Error(`${error.message} (segment ${guide.leg.segment?.id})`, { cause: error });
    }
  }
  for (const { kind, isUsed } of wallet.documents.values()) check(isUsed, `A ${kind} is bought and never needed`);
  return wallet;
}
