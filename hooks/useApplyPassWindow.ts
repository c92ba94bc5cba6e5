import type { WindowOption } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';

import { useShowToast } from './useShowToast';
import { useTripActions } from './useTripActions';

/** Returns a function that sets a trip's pass length and start date, and confirms it. */
export function useApplyPassWindow(tripId: string) {
  const { updateTrip } = useTripActions();
  const showToast = useShowToast();
  return ({ passDays, passStartDate }: Pick<WindowOption, 'passDays' | 'passStartDate'>) => {
    const result = updateTrip(tripId, { passDays, passStartDate });
    showToast(
      result.kind === 'refused' ? result.message : `Now a ${passDays}-day pass from ${formatDate(passStartDate)}`,
    );
  };
}
