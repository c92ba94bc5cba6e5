import { listStops, parse } from './parsing';

const TRIP = 'Day 1: Osaka\nDay 2: day trip to Nara, Todai-ji\nDay 3: to Kyoto';

test.each([
  'actually, scrap Nara',
  'Sam: Nara is off',
  "we're not doing Nara anymore",
  'Edit: no Nara',
  '奈良不去了',
  '算了，取消奈良',
  '그럼 나라는 빼자',
  'やっぱり奈良はなしで',
])('"%s" leaves out the town and its sights, and offers them back', (correction) => {
  const text = `${TRIP}\n${correction}`;
  expect(listStops(text)).toEqual(['1 osaka', '3 kyoto']);
  expect(parse(text).omissions).toMatchObject([
    { reason: 'cancelled', day: 2, candidates: [{ placeId: 'nara' }] },
    { reason: 'cancelled', day: 2, candidates: [{ placeId: 'todai-ji' }] },
  ]);
});

test.each([
  "let's do Kobe instead of Nara",
  'swap Nara for Kobe',
  'Day 2 is now Kobe',
  '奈良改成神戶',
  '나라 대신 고베',
  '奈良はやめて神戸にする',
])('"%s" puts the other town on that day', (correction) => {
  expect(listStops(`${TRIP}\n${correction}`)).toEqual(['1 osaka', '2 kobe', '3 kyoto']);
});

test.each([
  'Should we skip Nara?',
  'If it rains, skip Nara',
  'Short on time? Drop Nara.',
  'You can skip Nara',
  '- skip Nara',
  'skip the Nara deer',
  'cancel the hotel in Nara',
  'Day 4: skip Nara',
  'dinner is in Kyoto, not Nara',
  '下雨的話奈良就不去了',
  '奈良的和服體驗取消',
])('"%s" cancels nothing', (remark) => {
  expect(listStops(`${TRIP}\n${remark}`)).toContain('2 nara');
});

test('the stays after a cancelled one move up', () => {
  expect(listStops('Tokyo 3 nights, Hakone 1 night, Kyoto 2 nights. Actually, drop Hakone')).toEqual([
    '1 tokyo',
    '4 kyoto',
  ]);
});
