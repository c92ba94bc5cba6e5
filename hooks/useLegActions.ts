import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { selectLegs } from '@/models/store/selectors';
import type { RootState } from '@/models/store/types';
import type { Leg, Trip } from '@/models/trips/types';
import { formatDate, type IsoDate } from '@/utils/dates';

import { useShowToast } from './useShowToast';
import { useTripActions } from './useTripActions';

export type LegActions = ReturnType<typeof useLegActions>;

/** Returns the actions on a trip's legs, with their Undo toasts. Editing a leg does not change their identity. */
export function useLegActions({ id: tripId, passClass, adults, children }: Trip) {
  const router = useRouter();
  const store = useStore<RootState>();
  const tripActions = useTripActions();
  const showToast = useShowToast();

  return useMemo(() => {
    const getLegs = () => selectLegs(store.getState().savedData, tripId);

    function openRideGuide({ segmentId, date, seat }: Leg & { kind: 'route' }) {
      router.navigate({ pathname: '/ride', params: { segmentId, date, seat, passClass, adults, children } });
    }

    function openLegEditor(leg: Leg) {
      router.navigate({ pathname: '/trips/[tripId]/legs/[legId]', params: { tripId, legId: leg.id } });
    }

    function restoreLeg(leg: Leg) {
      const result = tripActions.restoreLeg(leg);
      if (result.kind === 'refused') showToast(result.message);
    }

    function deleteLeg(leg: Leg) {
      tripActions.deleteLeg(leg.id);
      showToast('Leg deleted', { label: 'Undo', onPress: () => restoreLeg(leg) });
    }

    /** A move that changes the leg's date can change its fare and the verdict, so it is announced. */
    function moveLeg(leg: Leg, toIndex: number, date?: IsoDate) {
      const fromIndex = getLegs().findIndex(({ id }) => id === leg.id);
      tripActions.moveLeg(leg.id, toIndex, date);
      const newDate = getLegs()[toIndex]?.date ?? leg.date;
      if (newDate === leg.date) return;
      const undoMove = () => tripActions.moveLeg(leg.id, fromIndex, leg.date);
      showToast(`Moved to ${formatDate(newDate)}`, { label: 'Undo', onPress: undoMove });
    }

    return { openRideGuide, openLegEditor, deleteLeg, moveLeg };
  }, [router, store, tripActions, showToast, tripId, passClass, adults, children]);
}
