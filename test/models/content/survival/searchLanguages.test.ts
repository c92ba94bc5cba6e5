import { createAnalyzer, splitList } from '@/models/content/survival/search/analyzer';
import { createKitSearch } from '@/models/content/survival/search/createKitSearch';
import { listDocuments } from '@/models/content/survival/search/documents';
import { getSearchLanguage } from '@/models/content/survival/search/searchKit';
import { LOCALES } from '@/utils/languages';
import { runTask } from '@/utils/task';
import { loadCatalogs } from '@/utils/translations';

describe.each(LOCALES)('the %s vocabulary', (locale) => {
  let language, vocabulary, keywords, emergencies, getExpressionKey;

  beforeAll(async () => {
    await loadCatalogs(locale, ['kit']);
    language = getSearchLanguage(locale);
    ({ vocabulary, keywords, emergencies } = language);
    ({ getExpressionKey } = runTask(createAnalyzer(language)));
  });

  test('names only documents that exist', () => {
    const documentKeys = listDocuments(language).map((document) => document.key);
    expect(Object.keys({ ...keywords, ...emergencies }).filter((key) => !documentKeys.includes(key))).toEqual([]);
  });

  test('has no expression in two synonym groups, or both in a group and ignored', () => {
    const keys = [vocabulary.ignored, ...vocabulary.synonyms].flatMap((group) => [
      ...new Set(splitList(group).map(getExpressionKey)),
    ]);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  test('has no expression that consists of fillers alone', () => {
    const lists = [...vocabulary.synonyms, ...Object.values({ ...vocabulary.implications, ...emergencies })];
    const expressions = lists.flatMap((list) => list.split(/[,+]/));
    expect(expressions.filter((expression) => getExpressionKey(expression) === '')).toEqual([]);
  });
});

describe('a language without reliable spaces', () => {
  const searchKit = runTask(
    createKitSearch({
      translateText: () => '',
      vocabulary: {
        fillers: '了, 的, 好像, 를',
        ignored: '我, 어요',
        people: '媽',
        wordForms: { 不: '唔' },
        synonyms: ['車票, 票', '遺失, 不見', '분실, 잃어버'],
        implications: { 東西: '外套' },
      },
      keywords: {
        'guide/lost-paper-ticket': '車票遺失, 승차권 분실',
        'guide/left-on-train': '東西',
        'phrase/where-toilet': '洗手間',
      },
      emergencies: { 'guide/someone-collapsed': '昏倒, 呼吸停, 叫 + 不醒' },
    }),
  );

  test.each([
    ['synonyms inside a clause', '我的票不見了', 'lost-paper-ticket'],
    ['an emergency with a variant character', '叫唔醒', 'someone-collapsed'],
    ['an emergency with a filler inside', '呼吸好像停了', 'someone-collapsed'],
    ['a keyword that is in no list', '請問洗手間在哪', 'where-toilet'],
    ['an implied term', '外套忘了', 'left-on-train'],
    ['an emergency beside another topic', '車票不見了我媽昏倒了', 'someone-collapsed'],
    ['an emergency in two parts', '怎麼叫都不醒', 'someone-collapsed'],
    ['a stem before its ending, and a noun before its particle', '승차권을 잃어버렸어요', 'lost-paper-ticket'],
  ])('finds %s', (_name, query, expectedId) => {
    const { emergencies, ranked } = searchKit(query);
    expect([...emergencies, ...ranked][0].entry.id).toBe(expectedId);
  });
});
