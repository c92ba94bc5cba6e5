import { fillSlots } from '@/utils/phraseSlots';

import type { BilingualName, Phrase } from './types';

/** Writes `station` into the phrase's destination slot. */
export function fillStationSlot(phrase: Phrase, station: BilingualName): Phrase {
  return { ...phrase, ...fillSlots(phrase, { to: station }) };
}
