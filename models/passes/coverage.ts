import { type Seat, SEATS } from '@/constants/tripOptions';
import type { RideFilter, Service } from '@/models/routing/types';
import { memoizeByIdentity } from '@/utils/lazy';

import { getValidityLookup, type Validity } from './areas';
import type { Pass } from './types';

/** How much of the price of a ride is paid for. A higher level leaves less to pay. */
export const COVER_LEVELS = { none: 0, baseFare: 1, allButNozomiTicket: 2, full: 3, fullWithTax: 4 } as const;

/** Returns why `pass` does not pay the surcharge of `service` inside its area, or null if it does. */
export function findSurchargeRefusal(pass: Pass, { trainId }: Service, seat: Seat | null, validity?: Validity) {
  if (trainId === null || seat === null) return null;
  const { seat: highestSeat, onlyTrainIds, exceptTrainIds, isOutboundOnly } = pass.surcharges;
  const isExcluded =
    pass.excludedTrainIds?.includes(trainId) ||
    exceptTrainIds?.includes(trainId) ||
    (onlyTrainIds && !onlyTrainIds.includes(trainId)) ||
    (isOutboundOnly && validity === 'inbound');
  if (isExcluded) return 'excluded_train';
  return SEATS.indexOf(seat) > SEATS.indexOf(highestSeat) ? 'seat_class' : null;
}

/** Returns the level that `pass` gives to `service` inside its area. `seat` is null without a surcharge. */
export function getServiceLevel(pass: Pass, service: Service, seat: Seat | null, validity?: Validity): number {
  const { trainId, hasSurcharge, mode } = service;
  if (pass.includesVisitorTax && mode === 'ferry') return COVER_LEVELS.fullWithTax;
  if (trainId === null || !hasSurcharge) return COVER_LEVELS.full;
  if (pass.excludedTrainIds?.includes(trainId)) return COVER_LEVELS.none;
  if (findSurchargeRefusal(pass, service, seat, validity)) return COVER_LEVELS.baseFare;
  return pass.surcharges.nozomiTicketTrainIds?.includes(trainId) ? COVER_LEVELS.allButNozomiTicket : COVER_LEVELS.full;
}

/**
 * Returns the filter of the rides on which a holder of `pass` in an ordinary seat pays nothing. It is memoized because
 * the router caches by function identity.
 */
export const getPassFilter = memoizeByIdentity((pass: Pass): RideFilter => {
  const getValidity = getValidityLookup(pass);
  return (service, section) =>
    getValidity(section) !== undefined && getServiceLevel(pass, service, 'unreserved') >= COVER_LEVELS.full;
});
