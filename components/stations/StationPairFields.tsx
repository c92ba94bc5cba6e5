import { useEngine } from '@/hooks/useEngine';
import type { Endpoint } from '@/models/trips/types';

import { EndpointPairFields } from './EndpointPairFields';

export interface StationPairDraft {
  fromStationId: string | null;
  toStationId: string | null;
}

interface StationPairFieldsProps extends StationPairDraft {
  onChange: (pair: StationPairDraft) => void;
}

/** From and To as station ids. An unknown id is shown as not chosen. */
export function StationPairFields({ fromStationId, toStationId, onChange }: StationPairFieldsProps) {
  const { findStation } = useEngine();

  function findEndpoint(stationId: string | null): Endpoint | null {
    const station = stationId !== null && findStation(stationId);
    return station ? { stationId, name: station.nameEn } : null;
  }

  return (
    <EndpointPairFields
      from={findEndpoint(fromStationId)}
      to={findEndpoint(toStationId)}
      onChange={({ from, to }) =>
        onChange({ fromStationId: from?.stationId ?? null, toStationId: to?.stationId ?? null })
      }
    />
  );
}
