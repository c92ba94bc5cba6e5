import type { BilingualName, Phrase } from './types';

const STATION_SLOT = '{station}';
const BLANK_STATION: BilingualName = { nameEn: '____', nameJa: '〇〇' };

export function hasStationSlot(text: string): boolean {
  return text.includes(STATION_SLOT);
}

/** Writes `station` into the phrase's slot, or a visible blank while no station is chosen. */
export function fillStationSlot(phrase: Phrase, station = BLANK_STATION): Phrase {
  return {
    ...phrase,
    en: phrase.en.replace(STATION_SLOT, station.nameEn),
    ja: phrase.ja.replace(STATION_SLOT, station.nameJa),
    romaji: phrase.romaji.replace(STATION_SLOT, station.nameEn),
  };
}
