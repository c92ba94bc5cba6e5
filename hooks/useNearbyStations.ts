import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { NearbyStation } from '@/models/content/search/types';

import { useEngine } from './useEngine';
import { useLocationAsked } from './useLocationAsked';
import { useServices } from './useServices';

export type NearbyFailure =
  { kind: 'denied' } | { kind: 'services_off' } | { kind: 'timeout' } | { kind: 'too_far'; nearest: NearbyStation };

type NearbyState = { kind: 'locating' } | { kind: 'found'; stations: readonly NearbyStation[] } | NearbyFailure;

const MAX_NEARBY_KM = 30;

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
    // Only a refusal is recorded: "Allow Once" expires to undetermined, and that traveller expects another prompt.
    if (!isGranted) markLocationAsked();
    return isGranted;
  }

  const findNearbyStations = useEffectEvent(async (): Promise<NearbyState> => {
    if (!(await obtainPermission())) return { kind: 'denied' };
    const position = await location.getPosition();
    if (position.kind !== 'found') return position;
    const nearestStations = listNearestStations(position.coordinates);
    const stations = nearestStations.filter(({ distanceKm }) => distanceKm <= MAX_NEARBY_KM);
    return stations.length > 0 ? { kind: 'found', stations } : { kind: 'too_far', nearest: nearestStations[0]! };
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
  const dependsOnSettings = state.kind === 'denied' || state.kind === 'services_off';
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
