import { listStops, parse } from './parsing';

const findStartDate = (firstDay) => parse(`May 2: ${firstDay}\nMay 3: Ueno\nMay 5: Kyoto`).startDate.date;

test.each([
  'LHR → HND',
  'fly from Chicago to Tokyo',
  'AC 003 Vancouver to Narita, 13:20',
  'Singapore 23:55 → Narita 08:00',
  'Sydney → Haneda, departs 21:45',
  'fly to Tokyo, sleep on the plane',
  '洛杉磯飛成田',
  '23:55 香港→成田',
  '밤비행기 인천 → 나리타',
])('"%s" lands on the next day, which is day 1', (flight) => {
  expect(findStartDate(flight)).toBe('2027-05-03');
});

test.each([
  'Taipei → Narita',
  'Seoul 09:00 → Narita 11:20',
  'land at Haneda from London',
  'LHR → HND 06:50',
  'LAX → NRT, hotel in Asakusa',
  'Delhi → HND, arrives 22:00',
])('"%s" lands on its own date', (flight) => {
  expect(findStartDate(flight)).toBe('2027-05-02');
});

test.each([
  'We fly from Seattle to Narita on May 2. Tokyo 2 nights, Kyoto 3',
  'We leave London on 2 May.\n\nDay 1: Tokyo\nDay 3: Kyoto',
])('%j starts on the day after the flight', (text) => {
  expect(parse(text).startDate.date).toBe('2027-05-03');
  expect(listStops(text)).toContain('3 kyoto');
});

test.each([
  ['Tokyo', 'haneda-airport'],
  ['Osaka', 'kansai-airport'],
])('landing in %s implies its nearest international airport', (city, airportId) => {
  expect(listStops(`Day 1: land in ${city}\nDay 3: Hiroshima`)[0]).toBe(`1 ${airportId}`);
});

test('a remark after the last airport adds no stop', () => {
  const text = 'Day 1: Osaka\nDay 3: to Kansai Airport. Extensions to Kyoto are available';
  expect(listStops(text)).toEqual(['1 osaka', '3 kansai-airport']);
});

test('a day trip that is written after the flight home is from a stay', () => {
  expect(listStops('Kyoto 3 nights, home from KIX. Day trip to Nara')).toEqual([
    '1 kyoto',
    '2 nara',
    '4 kansai-airport',
  ]);
});
