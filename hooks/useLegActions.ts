import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { selectLeg } from '@/models/store/selectors';
import type { RootState } from '@/models/store/types';
import type { Leg } from '@/models/trips/records';
import { formatDate, type IsoDate } from '@/utils/dates';

import { useReportEdit } from './useReportEdit';
import { useTripActions } from './useTripActions';

export type LegActions = ReturnType<typeof useLegActions>;

/** Returns the actions on a trip's legs, with their Undo toasts. Editing a leg does not change their identity. */
export function useLegActions(tripId: string) {
  const router = useRouter();
  const store = useStore<RootState>();
  const tripActions = useTripActions();
  const reportEdit = useReportEdit();

  return useMemo(() => {
    function openRideGuide(leg: Leg) {
      router.navigate({ pathname: '/ride', params: { tripId, legId: leg.id } });
    }

    function openLegEditor(leg: Leg) {
      router.navigate({ pathname: '/trips/[tripId]/legs/[legId]', params: { tripId, legId: leg.id } });
    }

    function deleteLeg(legId: string) {
      reportEdit(tripActions.deleteLeg(legId), t`Leg deleted`);
    }

    /** A move that changes the leg's date can change its fare and the verdict, so it is announced. */
    function moveLeg(leg: Leg, toIndex: number, date?: IsoDate) {
      const result = tripActions.moveLeg(leg.id, toIndex, date);
      const newDate = selectLeg(store.getState().savedData, leg.id)?.date ?? leg.date;
      const day = formatDate(newDate);
      if (result.kind === 'refused' || newDate !== leg.date) reportEdit(result, t`Moved to ${day}`);
    }

    return { openRideGuide, openLegEditor, deleteLeg, moveLeg };
  }, [router, store, tripActions, reportEdit, tripId]);
}
