import { Converter } from 'opencc-js';

import { places, prefecturesById } from '@/models/content/loader/places';
import { getNetwork } from '@/models/content/network';
import { translateJapaneseWords } from '@/models/content/search/foreignNames';

type Overrides = Partial<Record<string, string>>;

const keepCharacters = (characters: string): Overrides =>
  Object.fromEntries([...characters].map((character) => [character, character]));

/** OpenCC gives Japan's old forms, some of which are not Taiwan's, or are another word: 台 in 仙台 is not 臺. */
const TRADITIONAL_OVERRIDES: Overrides = {
  ...keepCharacters('台並岳糸余予弁真衛緒郎研餅鉢鮎踊亘槙'),
  ...{ 郷: '鄉', 渋: '澀', 挙: '舉', 戸: '戶', 内: '內', 産: '產', 騨: '驒', 彦: '彥', 氷: '冰', 呉: '吳' },
  ...{ 瑠: '琉', 兎: '兔', 冨: '富', 嶋: '島', 舎: '舍', 姫: '姬', 猪: '豬', 箪: '簞', 渕: '淵', 姉: '姊' },
  ...{ 倶: '俱', 厨: '廚', 厩: '廄', 讃: '讚', 繋: '繫', 莱: '萊', 竪: '豎', 楡: '榆', 砺: '礪', 韮: '韭' },
};

/** By traditional form. */
const SIMPLIFIED_OVERRIDES: Overrides = { ...keepCharacters('碕麴'), 篠: '筱', 閤: '阁' };

const convertJapanese = Converter({ from: 'jp', to: 'tw' });
const convertTraditional = Converter({ from: 'tw', to: 'cn' });

function toTraditional(character: string): string {
  return TRADITIONAL_OVERRIDES[character] ?? convertJapanese(character);
}

/** Keeps the traditional form where the simplified one is outside the basic block, since phones may lack its glyph. */
function toSimplified(character: string): string {
  const traditionalForm = toTraditional(character);
  const simplifiedForm = SIMPLIFIED_OVERRIDES[traditionalForm] ?? convertTraditional(traditionalForm);
  return /[\u4e00-\u9fff]/.test(simplifiedForm) ? simplifiedForm : traditionalForm;
}

/** Maps each character of a place name to its form in each Chinese script, where that differs. */
export function buildHanForms(): Record<string, Record<string, string>> {
  const names = [...places, ...prefecturesById.values(), ...getNetwork().stations.values()];
  const characters = [...new Set(names.map(({ nameJa }) => translateJapaneseWords(nameJa)).join(''))].sort();
  const buildTable = (convert: (character: string) => string) =>
    Object.fromEntries(
      characters.map((character) => [character, convert(character)]).filter(([character, form]) => form !== character),
    );
  return { 'zh-Hant': buildTable(toTraditional), 'zh-Hans': buildTable(toSimplified) };
}
