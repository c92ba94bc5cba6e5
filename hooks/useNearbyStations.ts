import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { NearbyStation } from '@/models/content/search/types';

import { useEngine } from './useEngine';
import { useLocationAsked } from './useLocationAsked';
import { useServices } from './useServices';

export type NearbyFailure =
  { kind: 'denied' } | { kind: 'services_off' } | { kind: 'timeout' } | { kind: 'too_far'; nearest: NearbyStation };

interface NearbyStations {
  kind: 'found';
  stations: readonly NearbyStation[];
  /** How far out an approximate position may be. Null for a precise one. */
  uncertaintyKm: number | null;
}

type NearbyState = { kind: 'locating' } | NearbyStations | NearbyFailure;

const MAX_NEARBY_KM = 30;

/** City stations are a few hundred metres apart, so a less accurate position can rank them wrongly. */
const MAX_PRECISE_ACCURACY_METERS = 100;

/** Locates the device and ranks the stations around it. This is the only place that asks for location permission. */
export function useNearbyStations() {
  const { listNearestStations } = useEngine();
  const { location } = useServices();
  const { wasLocationAsked, markLocationAsked } = useLocationAsked();
  const [state, setState] = useState<NearbyState>({ kind: 'locating' });
  const [attemptCount, setAttemptCount] = useState(0);

  async function obtainPermission(): Promise<boolean> {
    const permission = await location.getPermission();
    if (permission !== 'undetermined' || wasLocationAsked) return permission === 'granted';
    const isGranted = (await location.requestPermission()) === 'granted';
    // Only a refusal is recorded: a one-time grant expires, and that traveller expects another prompt.
    if (!isGranted) markLocationAsked();
    return isGranted;
  }

  const findNearbyStations = useEffectEvent(async (): Promise<NearbyState> => {
    if (!(await obtainPermission())) return { kind: 'denied' };
    const position = await location.getPosition();
    if (position.kind !== 'found') return position;
    const nearestStations = listNearestStations(position.coordinates);
    const stations = nearestStations.filter(({ distanceKm }) => distanceKm <= MAX_NEARBY_KM);
    if (stations.length === 0) return { kind: 'too_far', nearest: nearestStations[0]! };
    const isApproximate = position.accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
    return { kind: 'found', stations, uncertaintyKm: isApproximate ? position.accuracyMeters / 1000 : null };
  });

  useEffect(() => {
    let isCurrent = true;
    void findNearbyStations()
      .catch((): NearbyState => ({ kind: 'services_off' }))
      .then((newState) => isCurrent && setState(newState));
    return () => {
      isCurrent = false;
    };
  }, [attemptCount]);

  // Tries again when the traveller comes back from the system settings.
  const dependsOnSettings =
    state.kind === 'denied' ||
    state.kind === 'services_off' ||
    (state.kind === 'found' && state.uncertaintyKm !== null);
  useEffect(() => {
    if (!dependsOnSettings) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setAttemptCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, [dependsOnSettings]);

  function retryLocating() {
    setState({ kind: 'locating' });
    setAttemptCount((count) => count + 1);
  }

  return { state, retryLocating };
}
