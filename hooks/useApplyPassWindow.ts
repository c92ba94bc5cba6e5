import type { TripSettings, WindowOption } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';

import { useShowToast } from './useShowToast';
import { useTripActions } from './useTripActions';

type PassChoice = Pick<WindowOption, 'passDays' | 'passStartDate'> & Partial<Pick<TripSettings, 'passClass'>>;

/** Returns a function that sets a trip's pass length, start date and optionally class, and confirms it. */
export function useApplyPassWindow(tripId: string) {
  const { updateTrip } = useTripActions();
  const showToast = useShowToast();
  return ({ passDays, passStartDate, passClass }: PassChoice) => {
    const result = updateTrip(tripId, { passDays, passStartDate, ...(passClass && { passClass }) });
    showToast(
      result.kind === 'refused' ? result.message : `Now a ${passDays}-day pass from ${formatDate(passStartDate)}`,
    );
  };
}
