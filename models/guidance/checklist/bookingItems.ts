import { findStation } from '@/models/content/network';
import { findPlace } from '@/models/content/search/places';
import { listLegBookings } from '@/models/guidance/booking/bookings';
import type { Booking } from '@/models/guidance/booking/types';
import { findDeliveryKind } from '@/models/guidance/purchaseSteps';
import type { GuideOptions } from '@/models/guidance/types';
import { getFirstLegIndex } from '@/models/trips/collection';
import type { EvaluatedPlan, ValidPurchase } from '@/models/trips/evaluation/types';
import type { Leg } from '@/models/trips/records';
import { minBy } from '@/utils/collections';

import { findFirstUseStation } from './purchaseItems';
import { scheduleAhead, scheduleInJapan } from './schedules';
import type { ItemDraft, Stage } from './types';

function getStage(booking: Booking): Stage {
  const { risks, remoteSales, order, trains } = booking;
  if (!booking.canBookRemotely) return 'in_japan';
  if (risks.some(({ kind }) => kind !== 'all_reserved')) return 'first';
  const isBusOrBoat = trains.every(({ seat }) => seat === null);
  if (risks.length > 0 && isBusOrBoat) return 'first';

  const costsMoreOnline = booking.partyYen === 0 && remoteSales.some((sale) => sale.kind === 'purchase' && sale.hasFee);
  if (costsMoreOnline || booking.followsFlight) return 'in_japan';
  if (risks.length > 0) return 'first';

  // The office that sells a stopover ticket sells its express tickets in the same visit.
  const hasStopoverTicket = order.shownPurchases.some(({ kind }) => kind === 'stopover_ticket');
  const needsSeat = booking.advisesReservedSeat || trains.some(({ seat }) => seat !== 'unreserved');
  return needsSeat && !hasStopoverTicket ? 'ahead' : 'in_japan';
}

/** Returns the visit to a ticket office at which the traveller gets `purchase`, or null if there is none. */
function findOfficeVisit(purchase: ValidPurchase, { legs }: EvaluatedPlan) {
  if (purchase.kind === 'stopover_ticket') {
    const legIndex = purchase.legIndexes[0]!;
    return { station: findFirstUseStation(purchase, legs[legIndex]!), date: legs[legIndex]!.leg.date, legIndex };
  }
  const { collection } = purchase;
  return collection?.kind === 'on_trip' ? { ...collection, legIndex: getFirstLegIndex(collection) } : null;
}

/** A seat is reserved as soon as the traveller holds every purchase that it is used with, or else just before the ride. */
function draftStationItem(booking: Booking, plan: EvaluatedPlan<Leg>, legIndex: number): ItemDraft {
  const { leg } = plan.legs[legIndex]!;
  const boarding = { station: booking.from, date: leg.date, legIndex };
  const visits = booking.order.shownPurchases.map(
    (purchase) => (booking.isJr && findOfficeVisit(purchase, plan)) || boarding,
  );
  const visit = minBy(visits, (candidate) => -candidate.legIndex) ?? boarding;
  return {
    kind: 'book',
    booking,
    leg,
    station: visit.legIndex < legIndex || visit.date < leg.date ? visit.station : null,
    ...scheduleInJapan(visit.date, visit.legIndex),
  };
}

/** The seat of a voucher's first ride is chosen as the voucher is exchanged. */
function isReservedOnExchange({ seatPurchases }: Booking, legIndex: number): boolean {
  return seatPurchases.some(
    (purchase) => findDeliveryKind(purchase) === 'counter' && purchase.legIndexes[0] === legIndex,
  );
}

export function draftBookingItems(plan: EvaluatedPlan<Leg>, options: GuideOptions): ItemDraft[] {
  return plan.legs.flatMap((evaluatedLeg, legIndex): ItemDraft[] => {
    const { leg } = evaluatedLeg;
    if (leg.kind === 'own_fare' && leg.mode === 'flight') {
      const { stationId, name } = leg.to;
      const to = findPlace(leg.toPlaceId) ?? findStation(stationId ?? '') ?? { nameEn: name, nameJa: name };
      return [{ kind: 'book_flight', to, leg, ...scheduleAhead(null, plan.legs[0]!.leg.date, legIndex) }];
    }
    return listLegBookings(evaluatedLeg, legIndex, options)
      .filter((booking) => !isReservedOnExchange(booking, legIndex))
      .map((booking) => {
        const stage = getStage(booking);
        if (stage === 'in_japan') return draftStationItem(booking, plan, legIndex);
        return {
          kind: 'book',
          booking,
          leg,
          station: null,
          ...scheduleAhead(booking.opening, leg.date, legIndex),
          stage,
        };
      });
  });
}
