import { listBoardingQuestions, listSeatRequests } from '@/models/content/survival';
import { findSegments } from '@/models/segments';

const FRIDAY = '2027-02-05';

function buildQuery(fromStationId, toStationId, { adults = 1, children = 0, ...options } = {}) {
  const defaults = { date: FRIDAY, seat: 'reserved', traveller: 'adult', passClass: 'ordinary' };
  const { steps, fareParts } = findSegments({ fromStationId, toStationId, ...defaults, ...options }).choices[0].segment;
  return { rides: steps.filter((step) => step.kind === 'ride'), fareParts, date: FRIDAY, adults, children };
}

const listQuestionTexts = (query) => listBoardingQuestions(query.rides).map((question) => question.ja);
const findRequest = (kind, query) => listSeatRequests(query).find((request) => request.kind === kind);

describe('listBoardingQuestions', () => {
  test('asks for the platform and whether the train stops at the destination', () => {
    expect(listQuestionTexts(buildQuery('tokyo', 'kyoto'))).toEqual([
      '京都まで行きます。「ひかり」は何番線ですか。',
      'この電車は京都に止まりますか。',
    ]);
  });

  test('asks for the pier of a ferry', () => {
    expect(listQuestionTexts(buildQuery('hiroshima', 'miyajima-pier')).at(-1)).toMatch(/「JR宮島フェリー」の乗り場/);
  });

  test('treats a train that runs over two railways as one', () => {
    expect(listQuestionTexts(buildQuery('shinjuku', 'kawaguchiko', { trainIds: ['fuji-excursion'] }))).toEqual([
      '河口湖まで行きます。「富士回遊」は何番線ですか。',
      'この電車は河口湖に止まりますか。',
    ]);
  });
});

describe('listSeatRequests', () => {
  test('a ticket request states the date, party, train, seat and stations in both languages', () => {
    const { en, ja } = findRequest('tickets', buildQuery('tokyo', 'kyoto', { adults: 2, children: 1 }));
    expect(ja.split('\n')).toEqual([
      '以下のきっぷをお願いします。',
      '2月5日（金）',
      '大人2名・子ども1名',
      '【ひかり・指定席】',
      '東京→京都',
      '【乗車券】',
      '東京→京都',
    ]);
    expect(en.split('\n')).toEqual([
      'I would like to buy these tickets.',
      'Fri 5 Feb',
      '2 adults, 1 child',
      'Hikari, reserved seat: Tokyo to Kyoto',
      'Basic fare: Tokyo to Kyoto',
    ]);
  });

  test('the basic fare includes the connecting JR trains', () => {
    expect(findRequest('tickets', buildQuery('shinjuku', 'saga-arashiyama')).ja).toContain('【乗車券】\n新宿→嵯峨嵐山');
  });

  test('a pass request buys no basic fare', () => {
    expect(findRequest('pass', buildQuery('tokyo', 'kyoto')).ja).not.toContain('乗車券');
  });

  test('a pass request for an unreserved leg asks for a reserved seat', () => {
    expect(findRequest('pass', buildQuery('tokyo', 'kyoto', { seat: 'unreserved' })).ja).toContain('ひかり・指定席');
  });

  test('a pass request for a Nozomi buys the extra ticket', () => {
    expect(findRequest('pass', buildQuery('tokyo', 'kyoto', { trainIds: ['nozomi'] })).ja).toContain(
      'のぞみ・みずほ利用券',
    );
  });

  test('a pass request for a partly covered train offers to pay the rest', () => {
    const query = buildQuery('shinjuku', 'kawaguchiko', { trainIds: ['fuji-excursion'] });
    expect(findRequest('pass', query).en).toContain('I will pay for what the pass does not cover.');
  });

  test('a private railway has no pass request', () => {
    const requests = listSeatRequests(buildQuery('shinjuku', 'hakone-yumoto', { trainIds: ['romancecar'] }));
    expect(requests.map((request) => request.kind)).toEqual(['tickets']);
  });

  test('trains of two companies get a ticket request each', () => {
    const requests = listSeatRequests(
      buildQuery('narita-airport-terminal-1', 'kyoto', { trainIds: ['skyliner', 'hikari'] }),
    );
    expect(requests.filter(({ kind }) => kind === 'tickets').map(({ summary }) => summary)).toEqual([
      expect.stringMatching(/^Skyliner to [\w-]+$/),
      'Hikari to Kyoto',
    ]);
  });

  test('a leg without a surcharge train has no request', () => {
    expect(listSeatRequests(buildQuery('shinjuku', 'shibuya'))).toEqual([]);
  });
});
