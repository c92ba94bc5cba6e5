import type { Engine } from '@/hooks/useEngine';
import type { PlaceChoice } from '@/models/content/search/types';
import { getLocalName } from '@/utils/i18n';

export const MAX_OFFERED_CHOICE_COUNT = 2;

/** Adds the city or prefecture that tells namesakes apart: "Kusatsu (Shiga)". */
export function formatChoiceName(engine: Engine, choice: PlaceChoice): string {
  const name = getLocalName(engine.getChoiceName(choice));
  const locality = getLocalName(engine.getLocality(engine.getStation(choice.stationId)));
  return name.includes(locality) ? name : `${name} (${locality})`;
}
