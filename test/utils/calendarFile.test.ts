import * as fc from 'fast-check';

import { buildCalendarFile } from '@/utils/calendarFile';

const EVENT = { id: 'trip-1|book', title: 'Reserve', description: 'Hikari', date: '2027-04-04', timing: null };

const buildFile = (changes) => buildCalendarFile([{ ...EVENT, ...changes }], new Date('2027-01-15T12:00:00Z'));

/** Reads the file from its UTF-8 bytes, as a calendar does, and unfolds its lines. */
const readLines = (text) =>
  Buffer.from(text)
    .toString()
    .replaceAll('\r\n ', '')
    .split(/\r\n|\r|\n/);

const unescapeText = (text) => text.replace(/\\(.)/g, (_, character) => (character === 'n' ? '\n' : character));

test('10:00 in Japan is 01:00 UTC', () => {
  expect(readLines(buildFile({ timing: { time: '10:00', minutes: 15, hasAlarm: false } }))).toContain(
    'DTSTART:20270404T010000Z',
  );
});

test('an all-day event keeps its date', () => {
  expect(readLines(buildFile({}))).toContain('DTSTART;VALUE=DATE:20270404');
});

test.each(['\r', '\r\n', '\n'])('a note with %j cannot add a property', (lineBreak) => {
  const lines = readLines(buildFile({ description: `Gate${lineBreak}URL:https://example.com` }));
  expect(lines).toContain('DESCRIPTION:Gate\\nURL:https://example.com');
});

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'an ,;:\\\n東😀'),
  minLength: 1,
  maxLength: 200,
  size: 'max',
});

test('any text reads back as it was written', () => {
  fc.assert(
    fc.property(textArbitrary, (description) => {
      const line = readLines(buildFile({ description })).find((candidate) => candidate.startsWith('DESCRIPTION:'));
      expect(unescapeText(line)).toBe(`DESCRIPTION:${description}`);
    }),
    { seed: 1 },
  );
});

test('no line exceeds 75 bytes', () => {
  const lines = buildFile({ title: '東京😀'.repeat(60) }).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});
