import { useState } from 'react';

interface DraftPair {
  fromStationId: string | null;
  toStationId: string | null;
}

/** State that belongs to a pair of stations: a swap keeps it, and any other change resets it to `initialValue`. */
export function usePairState<Value>({ fromStationId, toStationId }: DraftPair, initialValue: Value) {
  const pairKey = [fromStationId, toStationId].sort().join(' ');
  const [state, setState] = useState({ pairKey, value: initialValue });
  const isCurrent = state.pairKey === pairKey;
  if (!isCurrent) setState({ pairKey, value: initialValue });
  return [isCurrent ? state.value : initialValue, (value: Value) => setState({ pairKey, value })] as const;
}
