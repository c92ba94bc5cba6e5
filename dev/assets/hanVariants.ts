import { Converter } from 'opencc-js';

import { groupBy } from '@/utils/collections';

const FIRST_CODE_POINT = 0x4e00;
const LAST_CODE_POINT = 0x9fff;

/** Forms that OpenCC does not connect, and characters that Chinese writers commonly substitute in place names. */
const OVERRIDES: Partial<Record<string, string>> = {
  澁: '澀',
  涉: '澀',
  呉: '吳',
  姫: '姬',
  倶: '俱',
  鎌: '鐮',
  騨: '驒',
  麹: '麴',
  嶋: '島',
  薗: '園',
  冨: '富',
  祗: '祇',
  崛: '堀',
  舄: '潟',
  泻: '潟',
  琦: '埼',
  枥: '栃',
  综: '总',
  旷: '广',
  叉: '差',
  辆: '两',
  联: '连',
  鲶: '鲇',
  戸: '戶',
  鄕: '鄉',
  衞: '衛',
  竝: '並',
  緖: '緒',
  擧: '舉',
  郞: '郎',
  硏: '研',
  餠: '餅',
  渕: '淵',
  姉: '姊',
  氷: '冰',
  舎: '舍',
  讃: '讚',
  繋: '繫',
  楡: '榆',
  脇: '脅',
  駄: '馱',
  瑠: '琉',
  砲: '炮',
  毘: '毗',
  叡: '睿',
  祐: '佑',
  栢: '柏',
  筿: '筱',
};

const convertJapanese = Converter({ from: 'jp', to: 't' });
const convertTraditional = Converter({ from: 'tw', to: 'cn' });

/** Converts `character` to its traditional form and then its simplified form, skipping a result outside the BMP. */
function simplifyCharacter(character: string): string {
  const applyOverride = (form: string) => OVERRIDES[form] ?? form;
  return [applyOverride, convertJapanese, applyOverride, convertTraditional, applyOverride].reduce((form, convert) => {
    const convertedForm = convert(form);
    return convertedForm.length === 1 ? convertedForm : form;
  }, character);
}

/** Maps each simplified Chinese character to its Japanese and traditional forms. */
export function buildHanVariants(): Record<string, string> {
  const characters = Array.from({ length: LAST_CODE_POINT - FIRST_CODE_POINT + 1 }, (_item, index) =>
    String.fromCodePoint(FIRST_CODE_POINT + index),
  );
  // A simplified form can be the Japanese form of another character, so the conversion runs twice.
  const foldCharacter = (character: string) => simplifyCharacter(simplifyCharacter(character));
  const variants = characters.filter((character) => foldCharacter(character) !== character);
  return Object.fromEntries([...groupBy(variants, foldCharacter)].map(([form, group]) => [form, group.join('')]));
}
