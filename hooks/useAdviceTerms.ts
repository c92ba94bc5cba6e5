import type { AdviceTerms } from '@/models/plan/adviceTypes';

import { internValue } from './internValue';
import { useToday } from './useToday';

export type TripTerms = Omit<AdviceTerms, 'today'>;

/**
 * Returns the fields of `trip` that its verdict and plan depend on. Equal values give the same object, so an edit of
 * any other field, such as the name, recomputes nothing.
 */
export function useAdviceTerms(trip: TripTerms): AdviceTerms {
  const terms: AdviceTerms = {
    today: useToday(),
    startDate: trip.startDate,
    adults: trip.adults,
    children: trip.children,
    infants: trip.infants,
    seatedInfants: trip.seatedInfants,
    livesInJapan: trip.livesInJapan,
    passDays: trip.passDays,
    passClass: trip.passClass,
    passStartDate: trip.passStartDate,
    preference: trip.preference,
    purchases: trip.purchases,
    isPlanInUse: trip.isPlanInUse,
  };
  return internValue(terms);
}
