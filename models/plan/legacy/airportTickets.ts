import { findLowestPrice } from './prices';
import { sumForParty } from '@/models/trips/legPricing';
import type { Party } from '@/models/trips/types';

import type { AirportTicketOffer, DatedLeg, Stretch } from './problem';

/** Lists every use of an airport ticket: one stretch, or one from the airport and a later one back to it. */
export function listAirportTicketOffers(stretches: readonly Stretch[], legs: readonly DatedLeg[], party: Party) {
  const offers: AirportTicketOffer[] = [];
  for (const stretch of stretches) {
    const { day, pricedLeg } = legs[stretch.legIndex]!;
    for (const ticket of stretch.airportTickets) {
      const isFromAirport = ({ rides }: Stretch) => ticket.airportStationIds.includes(rides[0]!.fromStationId);
      const isReturn = (other: Stretch) =>
        other.legIndex > stretch.legIndex && other.airportTickets.includes(ticket) && !isFromAirport(other);
      const returnStretches = isFromAirport(stretch) ? stretches.filter(isReturn) : [];
      for (const product of ticket.products) {
        const price = findLowestPrice(product, pricedLeg.leg.date);
        if (!price) continue;
        const priceYen = sumForParty(party, price.adultYen, price.childYen);
        const uses = product.isRoundTrip
          ? returnStretches
              .filter(({ legIndex }) => legs[legIndex]!.day < day + product.days)
              .map((other) => [stretch, other])
          : [[stretch]];
        for (const use of uses) offers.push({ kind: 'airport', ticket, product, price, priceYen, stretches: use });
      }
    }
  }
  return offers;
}
