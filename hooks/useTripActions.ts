import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { createTripActions } from '@/models/store/tripActions';
import type { RootState } from '@/models/store/types';

import { useServices } from './useServices';

/** Returns the operations on trips and legs. Their identity is stable. */
export function useTripActions() {
  const store = useStore<RootState>();
  const services = useServices();
  return useMemo(() => createTripActions(store, services), [store, services]);
}
