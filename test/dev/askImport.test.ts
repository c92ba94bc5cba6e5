import { answerQuestion } from '@/dev/ask/answerQuestion';

const askImport = (fields) => answerQuestion(JSON.stringify({ ask: 'import', today: '2027-01-09', ...fields }));

test('lists the stops with their days and positions', () => {
  expect(askImport({ text: 'April 13: Tokyo\nApril 16: Kyoto' })).toMatchObject({
    startDate: '2027-04-13',
    stops: [
      { day: 1, name: 'Tokyo', lat: expect.closeTo(35.68, 1), lon: expect.closeTo(139.77, 1) },
      { day: 4, name: 'Kyoto' },
    ],
  });
});

test('gives both readings of an ambiguous date, and no start date', () => {
  expect(askImport({ text: '4/5 Tokyo' })).toMatchObject({
    startDate: null,
    startDates: { month_first: '2027-04-05', day_first: '2027-05-04' },
  });
});

test('names the reason for a refusal', () => {
  expect(askImport({ text: 'hello' })).toEqual({ startDate: null, stops: [], refusal: 'no_places' });
});

test('rejects an invalid date for today', () => {
  expect(askImport({ text: 'Tokyo', today: 'soon' }).error).toContain('Invalid date');
});
