import { useEngine } from '@/hooks/useEngine';

import { EndpointPairFields } from './EndpointPairFields';
import { findEndpoint } from './findEndpoint';

export interface StationPairDraft {
  fromStationId: string | null;
  toStationId: string | null;
  fromPlaceId?: string;
  toPlaceId?: string;
}

interface StationPairFieldsProps extends StationPairDraft {
  onChange: (pair: StationPairDraft) => void;
}

/** From and To as station ids. An unknown id is shown as not chosen. */
export function StationPairFields({
  fromStationId,
  toStationId,
  fromPlaceId,
  toPlaceId,
  onChange,
}: StationPairFieldsProps) {
  const engine = useEngine();
  return (
    <EndpointPairFields
      from={findEndpoint(engine, fromStationId, fromPlaceId)}
      to={findEndpoint(engine, toStationId, toPlaceId)}
      onChange={({ from, to }) =>
        onChange({
          fromStationId: from?.stationId ?? null,
          toStationId: to?.stationId ?? null,
          fromPlaceId: from?.placeId,
          toPlaceId: to?.placeId,
        })
      }
    />
  );
}
