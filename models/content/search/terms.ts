import { toRomaji } from 'wanakana';

import { getCharacterMask } from './editDistance';
import { listChineseNames, listKoreanNames } from './foreignNames';
import { foldRomanisation, getKeys, type Script } from './keys';
import { foldText, isAscii, splitName } from './normalize';
import { isPlace } from './places';
import { getProminence } from './prominence';
import type { Target } from './types';

/** One key of one name. */
export interface Term {
  key: string;
  /** `literal` and `loose` are a name's `Keys`. `suffix` is a name from a later word on: "Umeda" of Higashi-Umeda. */
  kind: 'literal' | 'loose' | 'suffix';
  characterMask: number;
  target: Target;
  prominence: number;
}

const listAliases = (target: Target) => (isPlace(target) ? (target.aliases ?? []) : []);

function listNames(target: Target, script: Script): string[] {
  const { nameEn, nameJa, reading } = target;
  switch (script) {
    case 'latin':
      return isPlace(target)
        ? [nameEn, toRomaji(reading), ...listAliases(target).filter(isAscii)]
        : [nameEn, nameEn.replace(/( Station)? \(.*/, '')];
    case 'han': {
      // The tram stop 広島駅 must not be a better match for that text than the station 広島.
      const names = nameJa.endsWith('駅') ? [nameJa.slice(0, -1)] : [nameJa, ...listChineseNames(target)];
      return [...names, reading, ...listAliases(target).filter((alias) => !isAscii(alias))];
    }
    case 'hangul':
      return listKoreanNames(target);
  }
}

function listSuffixKeys({ nameEn, nameJa }: Target, script: Script): string[] {
  const keys: string[] = [];
  if (script === 'latin') {
    const words = splitName(nameEn);
    for (let index = 1; index < words.length; index++) keys.push(foldRomanisation(words.slice(index).join('')));
  }
  if (script === 'han') {
    const name = foldText(nameJa);
    for (let index = 1; index < name.length - 1; index++) {
      if (/[\u4e00-\u9fff]/.test(name.charAt(index))) keys.push(name.slice(index));
    }
  }
  return keys;
}

export function listTerms(target: Target, script: Script): Term[] {
  const prominence = getProminence(target);
  const terms: Term[] = [];
  function addTerm(key: string, kind: Term['kind']) {
    if (terms.some((term) => term.key === key)) return;
    terms.push({ key, kind, characterMask: getCharacterMask(key), target, prominence });
  }

  const nameKeys = [...new Set(listNames(target, script))].map((name) => getKeys(splitName(name)));
  for (const { literalKey } of nameKeys) addTerm(literalKey, 'literal');
  for (const { looseKey } of nameKeys) addTerm(looseKey, 'loose');
  for (const key of listSuffixKeys(target, script)) addTerm(key, 'suffix');
  return terms;
}
