import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { locationAsked } from '@/models/store/locationAskedSlice';

import { useSavedData } from './useSavedData';

/** Records that the location prompt was refused, since only iOS reports reliably that it must not be shown again. */
export function useLocationAsked() {
  const dispatch = useDispatch();
  const wasLocationAsked = useSavedData((savedData) => savedData.wasLocationAsked);
  const markLocationAsked = useCallback(() => void dispatch(locationAsked()), [dispatch]);
  return { wasLocationAsked, markLocationAsked };
}
