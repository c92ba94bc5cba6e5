import { toRomaji } from 'wanakana';

import { listChineseNames, listKoreanNames } from './foreignNames';
import { foldRomanisation, getKeys, type Script } from './keys';
import { foldText, isAscii, splitName } from './normalize';
import { isPlace } from './places';
import type { Target } from './types';

export const TERM_KINDS = ['name', 'alias', 'loose', 'suffix'] as const;

/** One key of one name. */
export interface Term {
  key: string;
  /**
   * `name` and `alias` are literal keys, and `loose` is the loose key of either. `suffix` is a name from a later word
   * on: the "Umeda" of Higashi-Umeda.
   */
  kind: (typeof TERM_KINDS)[number];
  target: Target;
}

function listNames(target: Target, script: Script): string[] {
  const { nameEn, nameJa, reading } = target;
  switch (script) {
    case 'latin':
      return [nameEn, nameEn.replace(/( Station)? \(.*/, '')];
    case 'han':
      // The tram stop 広島駅 must not be a better match for that text than the station 広島.
      return nameJa.endsWith('駅') ? [nameJa.slice(0, -1), reading] : [nameJa, reading, ...listChineseNames(target)];
    case 'hangul':
      return listKoreanNames(target);
  }
}

/** A place's romanised reading is an alias: "Ashinoko" for Lake Ashi. */
function listAliases(target: Target, script: Script): string[] {
  if (!isPlace(target) || script === 'hangul') return [];
  const { aliases = [], reading } = target;
  return script === 'latin'
    ? [...aliases.filter(isAscii), toRomaji(reading)]
    : aliases.filter((alias) => !isAscii(alias));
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
  const terms: Term[] = [];
  function addTerm(key: string, kind: Term['kind']) {
    if (!terms.some((term) => term.key === key)) terms.push({ key, kind, target });
  }

  const listKeys = (names: string[]) => [...new Set(names)].map((name) => getKeys(splitName(name)));
  const nameKeys = listKeys(listNames(target, script));
  const aliasKeys = listKeys(listAliases(target, script));
  for (const { literalKey } of nameKeys) addTerm(literalKey, 'name');
  for (const { literalKey } of aliasKeys) addTerm(literalKey, 'alias');
  for (const { looseKey } of [...nameKeys, ...aliasKeys]) addTerm(looseKey, 'loose');
  for (const key of listSuffixKeys(target, script)) addTerm(key, 'suffix');
  return terms;
}
