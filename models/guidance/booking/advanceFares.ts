import type { Seat } from '@/constants/tripOptions';
import { advanceTariffs } from '@/models/content/loader/booking';
import { findRevisionInForce } from '@/models/content/revisions';
import type { AdvanceProduct, AdvanceTariff } from '@/models/content/schemas/booking';
import type { Ticket } from '@/models/guidance/types';
import type { Segment } from '@/models/segments/types';
import { findHolidayPeak } from '@/models/tariff/holidays';
import { findPairValue, isInPeriods } from '@/models/tariff/lookups';
import { priceRides } from '@/models/tariff/routeFare';
import { sumBy } from '@/utils/collections';
import { addIsoDays, type IsoDate } from '@/utils/dates';

import { findSeller } from './sellers';
import type { AdvanceFare, Booking } from './types';

function isBlackedOut({ blackouts, blackoutsKnownUntil }: AdvanceTariff, date: IsoDate): boolean {
  if (date <= blackoutsKnownUntil) return isInPeriods(blackouts, date);
  const peak = findHolidayPeak(date);
  return peak !== null && peak !== 'long_weekend';
}

/** A traveller who chose an unreserved seat would take a cheaper reserved one. */
function listAcceptableSeats({ trains }: Ticket): Seat[] {
  if (trains.some(({ seat }) => seat === 'green')) return ['green'];
  const acceptsUnreserved = trains.every(({ seat, needsBaggageSeat }) => seat === 'unreserved' && !needsBaggageSeat);
  return acceptsUnreserved ? ['unreserved', 'reserved'] : ['reserved'];
}

function acceptsParty({ travellerCountRange }: AdvanceProduct, { adultCount, childCount }: Ticket): boolean {
  const [minCount, maxCount] = travellerCountRange ?? [1, Infinity];
  return minCount <= adultCount + childCount && adultCount + childCount <= maxCount;
}

/**
 * Returns the adult fare of `segment` less that of the rides before and after `ticket`, which an advance fare leaves to
 * be paid for separately. Returns null if those have no fare of their own.
 */
function findReplacedYen({ parts }: Ticket, { route: { rides }, options, totalYen }: Segment): number | null {
  const connections = [rides.slice(0, parts[0]!.rideIndex), rides.slice(parts.at(-1)!.rideIndex + 1)];
  let replacedYen = totalYen;
  for (const connectingRides of connections.filter(({ length }) => length > 0)) {
    const fare = priceRides(connectingRides, options);
    if (fare.kind !== 'priced') return null;
    replacedYen -= sumBy(fare.parts, ({ yen }) => yen);
  }
  return replacedYen;
}

/** Lists the advance fares that would save money in place of `ticket`, an express ticket on `segment`. */
export function listAdvanceFares(ticket: Ticket, segment: Segment): AdvanceFare[] {
  const { from, to, parts } = ticket;
  const { date } = segment.options;
  const seller = findSeller(parts);
  const revisions = advanceTariffs.filter(({ sellerId }) => sellerId === seller?.id);
  const tariff = findRevisionInForce(revisions, date);
  const hasWholeRides = parts.every(
    ({ ride, rideIndex }) => ride.sections.length === segment.route.rides[rideIndex]!.sections.length,
  );
  if (!seller || !tariff || !hasWholeRides || isBlackedOut(tariff, date)) return [];
  const stationYen = findReplacedYen(ticket, segment);
  if (stationYen === null) return [];

  const fromId = tariff.assumedFareStationIds[from.id] ?? from.id;
  const toId = tariff.assumedFareStationIds[to.id] ?? to.id;
  const terms = {
    seller,
    from,
    to,
    stationYen,
    closingTime: tariff.closingTime,
    isEstimate: date > tariff.pricesKnownUntil || fromId !== from.id || toId !== to.id,
    isStationFareEstimate: segment.estimateReasons.length > 0,
    mayBeBlackedOut: findHolidayPeak(date) === 'long_weekend',
  };
  const seats = listAcceptableSeats(ticket);
  return tariff.products
    .filter((product) => acceptsParty(product, ticket))
    .flatMap(({ name, daysAhead, offers }) =>
      offers.flatMap(({ seat, condition, fares }): AdvanceFare | [] => {
        const adultYen = findPairValue(fares, fromId, toId);
        if (adultYen === undefined || adultYen >= stationYen || !seats.includes(seat)) return [];
        const lastDate = addIsoDays(date, -daysAhead);
        return { ...terms, name, condition, adultYen, savingYen: stationYen - adultYen, lastDate };
      }),
    );
}

/** Lists the advance fares of `booking` that can still be bought, the cheapest first. */
export function listFaresOnSale({ advanceFares }: Booking, today: IsoDate): AdvanceFare[] {
  return advanceFares.filter(({ lastDate }) => lastDate >= today);
}
