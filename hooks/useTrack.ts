import { useCallback } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/models/store/types';
import type { AnalyticsEvent } from '@/utils/ports';

import { useServices } from './useServices';

/** Returns a stable `track` function that discards events while the analytics setting is off. */
export function useTrack(): (event: AnalyticsEvent) => void {
  const store = useStore<RootState>();
  const { analytics } = useServices();
  return useCallback(
    (event) => {
      if (store.getState().savedData.settings.analyticsOn) analytics.track(event);
    },
    [store, analytics],
  );
}
