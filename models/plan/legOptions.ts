import { type Pass, sharesIssuer } from '@/models/passes/catalog';
import { COVER_LEVELS, type CoverLevels } from '@/models/passes/coverage';
import type { Route } from '@/models/routing/types';
import type { Segment } from '@/models/segments/types';
import { isJrRide } from '@/models/tariff/rideGroups';
import type { Party, PricedLeg } from '@/models/trips/types';
import { sumBy } from '@/utils/collections';

import { type Cover, listAirportTicketCovers, listPassCovers, type ReservationFee } from './covers';
import { createChargeLister } from './partyFare';
import type { Charge, LegOption, Stretch, Task } from './problem';
import type { Reroute } from './reroutes';

interface LegContext {
  legIndex: number;
  party: Party;
  /** The passes that may help on this leg. */
  passes: readonly Pass[];
}

interface Combination {
  covers: readonly Cover[];
  levels: CoverLevels;
}

/** True if `cover` pays for something that no other cover of `covers` does. */
function isNeeded(cover: Cover, covers: readonly Cover[]): boolean {
  return cover.levels.some((rideLevels, rideIndex) =>
    rideLevels.some(
      (level, index) =>
        level > COVER_LEVELS.none &&
        covers.every((other) => other === cover || other.levels[rideIndex]![index]! < level),
    ),
  );
}

function canBeHeldTogether(first: Cover, second: Cover): boolean {
  if (first.kind !== 'pass' || second.kind !== 'pass') return true;
  return first.passes.some((pass) => second.passes.some((other) => !sharesIssuer(pass, other)));
}

/** Lists every set of covers in which each one is needed, the empty set first. */
function listCombinations(route: Route, covers: readonly Cover[]): Combination[] {
  const emptyLevels = route.rides.map((ride) => ride.sections.map(() => COVER_LEVELS.none));
  const combinations: Combination[] = [{ covers: [], levels: emptyLevels }];
  for (const cover of covers) {
    for (const base of [...combinations]) {
      if (!base.covers.every((other) => canBeHeldTogether(cover, other))) continue;
      const members = [...base.covers, cover];
      if (!members.every((member) => isNeeded(member, members))) continue;
      const levels = base.levels.map((rideLevels, rideIndex) =>
        rideLevels.map((level, index) => Math.max(level, cover.levels[rideIndex]![index]!)),
      );
      combinations.push({ covers: members, levels });
    }
  }
  return combinations;
}

function createFeeCharge({ ride, yenPerTraveller }: ReservationFee, { adults, children }: Party): Charge {
  return {
    kind: 'express',
    label: 'Seat reservation beyond the free ones',
    yen: yenPerTraveller * (adults + children),
    estimateReasons: children > 0 ? ['The child price of an extra seat reservation is not known.'] : [],
    rides: [ride],
  };
}

const isJrBaseFare = ({ kind, rides }: Charge) => kind === 'base' && rides.every(isJrRide);

const sumCharges = (charges: readonly Charge[]) => sumBy(charges, (charge) => charge.yen);

/** Returns a function that gives the options of a leg one instance for each stretch of track and kind of ticket. */
function createStretchInterner(legIndex: number) {
  const stretches = new Map<string, Stretch>();
  return (fields: Omit<Stretch, 'id' | 'legIndex'>): Stretch => {
    const rideKeys = fields.rides.map((ride) => `${ride.service.id} ${ride.fromStationId} ${ride.toStationId}`);
    const key = `${fields.baseFare?.kind} ${rideKeys}`;
    const stretch = stretches.get(key) ?? { id: `${legIndex}.${stretches.size}`, legIndex, ...fields };
    stretches.set(key, stretch);
    return stretch;
  };
}

function* listRouteOptions(
  segment: Segment,
  route: Route,
  context: LegContext,
  internStretch: ReturnType<typeof createStretchInterner>,
): Task<LegOption[]> {
  const { rides } = route;
  const isOwnRoute = route === segment.route;
  const listCharges = createChargeLister(
    rides,
    segment.options,
    context.party,
    isOwnRoute ? segment.fareParts : undefined,
  );
  if (!listCharges) return [];
  const covers = [
    ...listPassCovers(context.passes, rides, segment.options),
    ...listAirportTicketCovers(rides, segment.options),
  ];

  const priced: { members: readonly Cover[]; charges: Charge[] }[] = [];
  for (const { covers: members, levels } of listCombinations(route, covers)) {
    const fees = members.flatMap((cover) => (cover.kind === 'pass' ? cover.reservationFees : []));
    const charges = listCharges(levels)?.concat(fees.map((fee) => createFeeCharge(fee, context.party)));
    if (charges) priced.push({ members, charges });
    yield;
  }

  const getYenWithout = (cover: Cover, covered: readonly Cover[]) => {
    const others = covered.filter((other) => other !== cover);
    const match = priced.find(
      ({ members }) => members.length === others.length && members.every((member) => others.includes(member)),
    );
    return sumCharges((match ?? priced[0]!).charges);
  };
  return priced
    .map(({ members, charges }): LegOption => {
      const requirements = members
        .filter((cover) => cover.kind === 'pass')
        .map((cover) => ({
          passes: cover.passes,
          quota: cover.quota,
          savingYen: getYenWithout(cover, members) - sumCharges(charges),
        }));
      const airportStretches = members
        .filter((cover) => cover.kind === 'airport_ticket')
        .map((cover) => internStretch({ rides: cover.rides, baseFare: null, airportTickets: cover.tickets }));
      const jrStretches = charges
        .filter(isJrBaseFare)
        .map((baseFare) => internStretch({ rides: baseFare.rides, baseFare, airportTickets: [] }));
      const otherCharges = charges.filter((charge) => !isJrBaseFare(charge));
      return {
        reroute: isOwnRoute ? null : route,
        requirements,
        stretches: [...airportStretches, ...jrStretches],
        charges: otherCharges,
        chargesYen: sumCharges(otherCharges),
      };
    })
    .filter(({ requirements }) => requirements.every(({ savingYen }) => savingYen > 0));
}

/** Narrows an option on a reroute to the uses of the passes that the reroute is for. */
function restrictToPasses(option: LegOption, reroutePasses: readonly Pass[]): LegOption[] {
  const variants = option.requirements.flatMap((requirement) => {
    const passes = requirement.passes.filter((pass) => reroutePasses.includes(pass));
    if (passes.length === 0) return [];
    if (passes.length === requirement.passes.length) return option;
    return {
      ...option,
      requirements: option.requirements.map((other) => (other === requirement ? { ...other, passes } : other)),
    };
  });
  return variants.includes(option) ? [option] : variants;
}

/** The traveller's word that "the pass" covers an own-fare leg is about the national pass only. */
function listOwnFareOptions({ partyYen, partyOwedYen }: PricedLeg, passes: readonly Pass[]): LegOption[] {
  const charge: Charge = { kind: 'base', label: 'Your own fare', yen: partyYen, estimateReasons: [], rides: [] };
  const fullFare: LegOption = {
    reroute: null,
    requirements: [],
    stretches: [],
    charges: [charge],
    chargesYen: partyYen,
  };
  if (partyOwedYen === partyYen) return [fullFare];
  const requirement = { passes: passes.filter(({ scope }) => scope === 'national'), quota: null, savingYen: partyYen };
  return [fullFare, { ...fullFare, requirements: [requirement], charges: [], chargesYen: 0 }];
}

/** Lists the ways to pay for a leg, single fares on the traveller's own route first. */
export function* listLegOptions(
  pricedLeg: PricedLeg,
  reroutes: readonly Reroute[],
  context: LegContext,
): Task<LegOption[]> {
  const { segment } = pricedLeg;
  if (!segment) return listOwnFareOptions(pricedLeg, context.passes);
  const internStretch = createStretchInterner(context.legIndex);
  const options = yield* listRouteOptions(segment, segment.route, context, internStretch);
  for (const { route, passes } of reroutes) {
    const routeOptions = yield* listRouteOptions(segment, route, context, internStretch);
    options.push(...routeOptions.flatMap((option) => restrictToPasses(option, passes)));
  }
  return options;
}
