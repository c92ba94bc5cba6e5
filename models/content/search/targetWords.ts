import { getNetwork } from '@/models/content/network';
import type { Station } from '@/models/content/types';
import { getRequired } from '@/utils/collections';
import type { BilingualName } from '@/utils/i18n';
import { memoizeByIdentity } from '@/utils/lazy';

import { getPrefecture } from './cities';
import { foldText, isAscii, splitName } from './normalize';
import { isPlace } from './places';
import type { Target } from './types';

const listRecordWords = memoizeByIdentity(({ nameEn, nameJa }: BilingualName) => [
  ...splitName(nameEn),
  foldText(nameJa),
]);

/** Lists the folded words of the English names of `target`. */
export function listNameWords(target: Target): string[] {
  const aliases = isPlace(target) ? (target.aliases ?? []) : [];
  return [target.nameEn, ...aliases.filter(isAscii)].flatMap(splitName);
}

/** Lists the folded words that tell `station` from its namesakes: those of its prefecture, lines and operators. */
export function listContextWords(station: Station): string[] {
  const operators = station.lines.map((line) => getRequired(getNetwork().operators, line.operatorId));
  return [getPrefecture(station), ...station.lines, ...operators].flatMap(listRecordWords);
}
