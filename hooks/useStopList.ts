import { useState } from 'react';

import { MAX_LEGS_PER_TRIP } from '@/constants/limits';
import type { Stop } from '@/models/trips/types';

import { useEngine } from './useEngine';

export type StopRefusal = { kind: 'repeated'; stationId: string } | { kind: 'limit'; maxStopCount: number };

// A day trip adds two legs.
const MAX_STOP_COUNT = MAX_LEGS_PER_TRIP / 2;

/** Holds the stops of a quick verdict. `refusal` says why the last `addStop` was refused. */
export function useStopList() {
  const engine = useEngine();
  const [stops, setStops] = useState<readonly Stop[]>([]);
  const [refusal, setRefusal] = useState<StopRefusal | null>(null);

  function replaceStops(nextStops: readonly Stop[]) {
    setStops(nextStops);
    setRefusal(null);
  }

  function addStop(stationId: string) {
    if (stops.at(-1)?.stationId === stationId) setRefusal({ kind: 'repeated', stationId });
    else if (stops.length >= MAX_STOP_COUNT) setRefusal({ kind: 'limit', maxStopCount: MAX_STOP_COUNT });
    else replaceStops([...stops, engine.createStop(stationId)]);
  }

  function updateStop(index: number, changes: Partial<Stop>) {
    replaceStops(stops.map((stop, stopIndex) => (stopIndex === index ? { ...stop, ...changes } : stop)));
  }

  function moveStopUp(index: number) {
    const swappedPair = stops.slice(index - 1, index + 1).reverse();
    replaceStops([...stops.slice(0, index - 1), ...swappedPair, ...stops.slice(index + 1)]);
  }

  function removeStop(index: number) {
    replaceStops(stops.filter((_, stopIndex) => stopIndex !== index));
  }

  return { stops, refusal, addStop, updateStop, moveStopUp, removeStop };
}
