import { answerQuestion } from '@/dev/ask/answerQuestion';

const askPlan = (fields) => answerQuestion(JSON.stringify({ ask: 'trip', startDate: '2027-03-05', ...fields })).plan;

test('names the passes of each leg, in the order of the question', () => {
  const legs = [
    { day: 6, from: 'hiroshima', to: 'shin-osaka' },
    { day: 1, from: 'namba', to: 'shin-osaka' },
    { day: 2, from: 'shin-osaka', to: 'hiroshima' },
  ];
  expect(askPlan({ legs }).legs.map(({ passIds }) => passIds)).toEqual([
    ['kansai-hiroshima'],
    [],
    ['kansai-hiroshima'],
  ]);
});

test.each([
  [undefined, 2210],
  ['keep_routes', 2210 + 3060],
])('with the preference %s, Himeji to Kyoto costs %i', (preference, expectedYen) => {
  const legs = [{ day: 1, from: 'himeji', to: 'kyoto', trains: ['hikari'] }];
  expect(askPlan({ legs, preference }).totalYen).toBe(expectedYen);
});
