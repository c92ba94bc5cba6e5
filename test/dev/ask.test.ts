import { answerQuestion } from '@/dev/ask/answerQuestion';

const askQuestion = (question) => answerQuestion(JSON.stringify(question));
const SEGMENTS = { ask: 'segments', from: 'tokyo', to: 'kyoto', date: '2027-03-05' };
const TRIP = { ask: 'trip', startDate: '2027-03-05', passDays: 7, passClass: 'ordinary', adults: 1, children: 0 };
const RETURN_LEGS = [
  { day: 1, from: 'tokyo', to: 'kyoto' },
  { day: 5, from: 'Kyoto Station', to: '東京' },
];

test('lists stations as the picker ranks them', () => {
  expect(askQuestion({ ask: 'stations', query: 'shin osaka' }).stations[0]).toEqual({
    id: 'shin-osaka',
    nameEn: 'Shin-Osaka',
  });
});

test('describes a segment, with a reserved seat by default', () => {
  expect(askQuestion({ ...SEGMENTS, trains: ['nozomi'] }).segments[0]).toMatchObject({
    id: 'tokyo~nozomi~kyoto',
    totalYen: 14170,
    chips: ['Ticket needed', 'Pass + ¥4,960'],
    minutes: 132,
    rides: [{ operator: 'JR Central', train: 'nozomi', from: 'tokyo', to: 'kyoto' }],
  });
});

test('gives the IC fare as the total when payment is ic', () => {
  expect(askQuestion({ ...SEGMENTS, to: 'yokohama', operators: ['JR'], payment: 'ic' }).segments[0].totalYen).toBe(528);
});

test('answers a pair without a route with no segments and a reason', () => {
  expect(askQuestion({ ...SEGMENTS, operators: ['Toei'] })).toMatchObject({ segments: [], reason: expect.any(String) });
});

test('judges a trip whose legs name stations by id or by text', () => {
  expect(askQuestion({ ...TRIP, legs: RETURN_LEGS })).toMatchObject({
    legs: [{ totalYen: 13850 }, { totalYen: 13850 }],
    verdict: { payPerRideYen: 27700, passPriceYen: 50000, uncoveredYen: 0, savingYen: -22300, outcome: 'dont_buy' },
  });
});

test('gives no verdict or plan when a leg has no price', () => {
  const legs = [RETURN_LEGS[0], { day: 2, from: 'kyoto', to: 'qqqqqq' }];
  expect(askQuestion({ ...TRIP, legs })).toMatchObject({
    legs: [{ totalYen: 13850 }, { totalYen: null }],
    verdict: null,
    plan: null,
  });
});

test.each([
  ['an unknown question', { ask: 'weather' }, 'ask'],
  ['an impossible date', { ...SEGMENTS, date: '2027-02-30' }, 'date'],
  ['an unknown station', { ...SEGMENTS, to: 'atlantis' }, 'atlantis'],
  ['an unknown operator', { ...SEGMENTS, operators: ['Amtrak'] }, 'Amtrak'],
  ['an unknown train', { ...SEGMENTS, trains: ['maglev'] }, 'maglev'],
  ['a party of nobody', { ...TRIP, adults: 0, legs: RETURN_LEGS }, 'adults'],
])('names the cause of %s', (_name, question, expected) => {
  expect(askQuestion(question)).toEqual({ error: expect.stringContaining(expected) });
});

test('answers a line that is not JSON with an error', () => {
  expect(answerQuestion('{"ask":')).toEqual({ error: expect.stringContaining('JSON') });
});
