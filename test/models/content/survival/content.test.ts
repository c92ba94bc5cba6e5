import { toRomaji } from 'wanakana';

import answerFile from '@/assets/content/survival/answers.json';
import responseFile from '@/assets/content/survival/responses.json';
import {
  findGuide,
  findPhrase,
  getPhrase,
  listCategories,
  listEmergencyNumbers,
  findCategory,
  listGuides,
  listGuideTexts,
  listPhrases,
  listSignGroups,
} from '@/models/content/survival/kit';
import releasedIds from '@/test/fixtures/survival-kit-ids.json';
import { listSlots } from '@/utils/phraseSlots';

const categories = listCategories();
const phrases = listPhrases();
const guides = listGuides();
const steps = guides.flatMap((guide) => guide.steps);
const signs = listSignGroups().flatMap((group) => group.signs);
const numbers = listEmergencyNumbers();

const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe('coverage', () => {
  test('each of the nine categories has phrases and guides', () => {
    expect(categories.filter(({ phrases, guides }) => phrases.length > 0 && guides.length > 0)).toHaveLength(9);
  });

  test('there are at least 100 phrases and 20 guides', () => {
    expect(phrases.length).toBeGreaterThanOrEqual(100);
    expect(guides.length).toBeGreaterThanOrEqual(20);
  });

  test('every question has answers for staff to point at', () => {
    expect(phrases.filter(({ en, answers }) => en.includes('?') && answers.length < 2)).toEqual([]);
  });

  test('every question from staff has responses for the traveller to show', () => {
    expect(Object.values(answerFile).filter(({ en, responseIds }) => en.includes('?') && !responseIds)).toEqual([]);
  });

  test('only confirmed phone numbers are offered', () => {
    expect(numbers.map((number) => number.dialNumber)).toEqual(['119', '110', '+815038162787']);
  });
});

describe('references', () => {
  test.each([
    ['phrase ids', phrases.map((phrase) => phrase.id)],
    ['guide ids', guides.map((guide) => guide.id)],
    ['signs', signs.map((sign) => sign.ja)],
  ])('%s are unique', (_name, values) => {
    expect(listDuplicates(values)).toEqual([]);
  });

  test('every phrase that a guide names exists', () => {
    expect(steps.flatMap((step) => step.phraseIds).filter((phraseId) => !findPhrase(phraseId))).toEqual([]);
  });

  test('guides name exactly the listed emergency numbers', () => {
    const namedIds = new Set(steps.flatMap((step) => step.numberId ?? []));
    expect(namedIds).toEqual(new Set(numbers.map((number) => number.id)));
  });

  test('every step that says to call 119 offers the number', () => {
    const callSteps = steps.filter(({ title, text }) => /call 119/i.test(`${title} ${text}`));
    expect(new Set(callSteps.map((step) => step.numberId))).toEqual(new Set(['ambulance-fire']));
  });

  test('every medical step that offers 119 asks for an ambulance', () => {
    const medicalSteps = findCategory('medical').guides.flatMap((guide) => guide.steps);
    const callSteps = medicalSteps.filter((step) => step.numberId === 'ambulance-fire');
    expect(new Set(callSteps.map((step) => step.requestPhraseId))).toEqual(new Set(['call-ambulance']));
  });

  test('answers name exactly the listed responses', () => {
    const namedIds = Object.values(answerFile).flatMap((answer) => answer.responseIds ?? []);
    expect(new Set(namedIds)).toEqual(new Set(Object.keys(responseFile)));
  });

  test.each(numbers)('the request to call $displayNumber contains the number', (number) => {
    expect(getPhrase(number.requestPhraseId).ja).toContain(number.displayNumber);
  });

  test('every answer belongs to a phrase or to the stopover ticket’s card', () => {
    const usedIds = new Set([...phrases.flatMap((phrase) => phrase.answerIds ?? []), 'can-issue', 'separate-tickets']);
    expect(Object.keys(answerFile).filter((answerId) => !usedIds.has(answerId))).toEqual([]);
  });
});

describe('ids in saved data', () => {
  test('the phrase ids equal the fixture, which is only ever added to', () => {
    expect(phrases.map((phrase) => phrase.id).sort()).toEqual([...releasedIds.phraseIds].sort());
  });

  test('the guide ids and step indexes equal the fixture, which is only ever added to', () => {
    const stepTitles = Object.fromEntries(guides.map(({ id, steps }) => [id, steps.map((step) => step.title)]));
    expect(stepTitles).toEqual(releasedIds.stepTitlesByGuideId);
  });
});

describe('language', () => {
  test('every text of a phrase or a response has the same known slots', () => {
    for (const template of [...phrases, ...Object.values(responseFile)]) {
      const expectedSlots = listSlots(template).sort();
      for (const text of [template.en, template.ja, template.romaji ?? template.ja]) {
        const slots = [...text.matchAll(/\{(.*?)\}/g)].map(([, slot]) => slot);
        expect([text, slots.sort()]).toEqual([text, expectedSlots]);
      }
    }
  });

  test('the romaji contains the reading of every katakana word', () => {
    const foldRomaji = (text) =>
      text
        .normalize('NFD')
        .toLowerCase()
        .replace(/[^a-z]/g, '')
        .replace(/([aeiou])\1/g, '$1');
    // wanakana reads フィ as "fyi", where Hepburn has "fi".
    const getReading = (word) => foldRomaji(toRomaji(word, { customRomajiMapping: { ふぃ: 'fi' } }));
    const mismatches = [...phrases, ...signs].filter(({ ja, romaji }) =>
      ja.match(/[ァ-ヴー]+/g)?.some((word) => !foldRomaji(romaji).includes(getReading(word))),
    );
    expect(mismatches).toEqual([]);
  });
});

test.each([
  ['lost-paper-ticket', 'only if the first ticket turns up within a year'],
  ['lost-rail-pass', 'a second one whose dates overlap the first'],
  ['dropped-on-track', 'Something big? Press the emergency stop button'],
  ['missed-stop', 'Do not just cross the platform'],
  ['nozomi-with-pass', 'must be bought before boarding'],
  ['wrong-seat-or-car', 'even if you stand'],
  ['missed-reserved-train', 'cars 1 and 2'],
  ['subway-street-transfer', '60 minutes'],
  ['train-delayed', 'its express charge only'],
  ['oversized-baggage', 'still needs a special reserved seat'],
])('the guide %s corrects the common wrong advice: "%s"', (guideId, expectedText) => {
  expect(listGuideTexts(findGuide(guideId)).join('\n')).toContain(expectedText);
});
