import type { Pass } from './catalog';
import type { Segment } from '@/models/segments/types';
import { isJrRide } from '@/models/tariff/rideGroups';
import type { Party, PricedLeg } from '@/models/trips/types';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import { type Combination, getCombinationWithout, listCombinations } from './coverCombinations';
import { listAirportTicketCovers, listPassCovers, type ReservationFee } from './covers';
import { createChargeLister } from './partyFare';
import type { Charge, LegOption, Stretch, Task } from './problem';
import type { Reroute } from './reroutes';

interface LegContext {
  legIndex: number;
  party: Party;
  /** The passes that may help on this leg. */
  passes: readonly Pass[];
}

function createFeeCharge({ ride, yenPerTraveller }: ReservationFee, { adults, children }: Party): Charge {
  return {
    kind: 'express',
    label: { kind: 'reservation_fee' },
    yen: yenPerTraveller * (adults + children),
    estimateReasons: children > 0 ? [{ kind: 'unconfirmed_amount' }] : [],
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

type StretchInterner = ReturnType<typeof createStretchInterner>;

/** Separates what a stopover or airport ticket can pay for from the other charges. */
function splitCharges({ covers }: Combination, allCharges: readonly Charge[], internStretch: StretchInterner) {
  const airportStretches = covers
    .filter((cover) => cover.kind === 'airport_ticket')
    .map(({ rides, tickets }) => internStretch({ rides, baseFare: null, airportTickets: tickets }));
  const jrStretches = allCharges
    .filter(isJrBaseFare)
    .map((baseFare) => internStretch({ rides: baseFare.rides, baseFare, airportTickets: [] }));
  const charges = allCharges.filter((charge) => !isJrBaseFare(charge));
  return { stretches: [...airportStretches, ...jrStretches], charges, chargesYen: sumCharges(charges) };
}

/** Lists the options on `reroute` or, if it is null, on the segment's own route. */
function* listRouteOptions(
  segment: Segment,
  reroute: Reroute | null,
  { party, passes }: LegContext,
  internStretch: StretchInterner,
): Task<LegOption[]> {
  const route = reroute?.route ?? segment.route;
  const listCharges = createChargeLister(route.rides, segment.options, party, reroute ? undefined : segment.fareParts);
  if (!listCharges) return [];
  const combinations = listCombinations(route, [
    ...listPassCovers(passes, route.rides, segment.options),
    ...listAirportTicketCovers(route.rides, segment.options),
  ]);
  const priceCombination = memoizeByIdentity(({ covers, levels }: Combination) => {
    const fees = covers.flatMap((cover) => (cover.kind === 'pass' ? cover.reservationFees : []));
    return listCharges(levels)?.concat(fees.map((fee) => createFeeCharge(fee, party)));
  });

  const options: LegOption[] = [];
  for (const combination of combinations) {
    const passCovers = combination.covers.filter((cover) => cover.kind === 'pass');
    if (reroute && !passCovers.some((cover) => cover.passes.some((pass) => reroute.passes.includes(pass)))) continue;
    const charges = priceCombination(combination);
    if (!charges) continue;
    const requirements = passCovers.map((cover) => {
      const chargesWithout =
        priceCombination(getCombinationWithout(combinations, combination, cover)) ??
        priceCombination(combinations[0]!)!;
      return { passes: cover.passes, quota: cover.quota, savingYen: sumCharges(chargesWithout) - sumCharges(charges) };
    });
    if (requirements.every(({ savingYen }) => savingYen > 0)) {
      options.push({ reroute: reroute && route, requirements, ...splitCharges(combination, charges, internStretch) });
    }
    yield;
  }
  return reroute ? options.flatMap((option) => restrictToPasses(option, reroute.passes)) : options;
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
  const charge: Charge = { kind: 'base', label: { kind: 'own_fare' }, yen: partyYen, estimateReasons: [], rides: [] };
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
  const options: LegOption[] = [];
  for (const reroute of [null, ...reroutes])
    options.push(...(yield* listRouteOptions(segment, reroute, context, internStretch)));
  return options;
}
