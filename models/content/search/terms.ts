import { getNetwork, getStation } from '@/models/content/network';
import type { Station } from '@/models/content/types';
import { createLazyGetter } from '@/utils/lazy';

import { getCharacterMask } from './editDistance';
import { foldSpelling, isAscii, listSpellings, splitWords } from './normalize';
import { PLACES } from './places';
import { COMMON_STATION_IDS, isShinkansenLine } from './summaries';
import type { Place } from './types';

/** What a name leads to: one station, or the stations of a place. */
interface Target {
  stations: readonly Station[];
  place: Place | null;
  /** How likely a visitor is to mean it, from 0 to `MAX_PROMINENCE`. */
  prominence: number;
}

/** One searchable name. */
export interface Term {
  name: string;
  words: readonly string[];
  /** One spelling of the joined words. */
  key: string;
  characterMask: number;
  target: Target;
}

export const MAX_PROMINENCE = 10;

/** Breaks ties between like-named stations in favour of the cities with most visitors. */
const AREA_PROMINENCES: Partial<Record<Station['area'], number>> = { tokyo: 0.4, kyoto: 0.2, osaka: 0.1 };

function createProminenceGetter(): (station: Station) => number {
  const gatewayIds = new Set(PLACES.map((place) => place.stationIds[0]));
  return ({ id, lines, area }) =>
    Math.min(lines.length, 5) / 2 +
    (AREA_PROMINENCES[area] ?? 0) +
    (lines.some(isShinkansenLine) ? 1 : 0) +
    (gatewayIds.has(id) ? 2 : 0) +
    (COMMON_STATION_IDS.includes(id) ? 3 : 0);
}

const getNamedTargets = createLazyGetter((): { names: string[]; target: Target }[] => {
  const getProminence = createProminenceGetter();
  return [
    ...[...getNetwork().stations.values()].map((station) => ({
      names: [station.nameEn, station.nameJa, station.reading],
      target: { stations: [station], place: null, prominence: getProminence(station) },
    })),
    ...PLACES.map((place) => ({
      names: [place.nameEn, place.nameJa, ...(place.aliases ?? [])],
      target: {
        stations: place.stationIds.map(getStation),
        place,
        prominence: getProminence(getStation(place.stationIds[0])),
      },
    })),
  ];
});

function buildTerms(includesName: (name: string) => boolean): Term[] {
  const terms: Term[] = [];
  for (const { names, target } of getNamedTargets()) {
    for (const name of names.filter(includesName)) {
      const plainWords = splitWords(name);
      const words = plainWords.map(foldSpelling);
      for (const key of listSpellings(plainWords.join(''))) {
        terms.push({ name, words, key, characterMask: getCharacterMask(key), target });
      }
    }
  }
  return terms;
}

const getLatinTerms = createLazyGetter(() => buildTerms(isAscii));
const getNonLatinTerms = createLazyGetter(() => buildTerms((name) => !isAscii(name)));

/** Returns the terms in the script of `key`. Each script is indexed when it is first searched. */
export function getTerms(key: string): readonly Term[] {
  return isAscii(key) ? getLatinTerms() : getNonLatinTerms();
}

/** Builds the indexes ahead of the first keystroke, each in a task of its own. */
export function prepareStationSearch(): void {
  for (const buildIndex of [getLatinTerms, getNonLatinTerms]) setTimeout(buildIndex);
}
