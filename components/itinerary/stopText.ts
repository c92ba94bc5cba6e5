import type { Engine } from '@/hooks/useEngine';
import type { Stop } from '@/models/itinerary/types';
import { getLocalName } from '@/utils/i18n';

export function formatStopName(engine: Engine, stop: Stop): string {
  const record = engine.findStopRecord(stop);
  return record ? getLocalName(record) : stop.name;
}
