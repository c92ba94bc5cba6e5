import { generateIcsCalendar, type IcsAlarm, type IcsEvent } from 'ts-ics';

import { getJapanInstant, type IsoDate } from './dates';

export interface CalendarEvent {
  /** A calendar replaces an event that it imported with the same id. */
  id: string;
  title: string;
  description: string;
  /** The date in Japan. */
  date: IsoDate;
  /** `time` is `HH:MM`, Japan time. Null for an all-day event. */
  timing: { time: string; minutes: number; hasAlarm: boolean } | null;
}

/** RFC 5545, section 3.1. */
const MAX_LINE_BYTES = 75;
const FOLD = '\r\n ';

// ts-ics does not escape an alarm's description, so it holds no user text.
const ALARM: IcsAlarm = {
  action: 'DISPLAY',
  description: 'Tabifare',
  trigger: { type: 'relative', value: { before: true, minutes: 10 } },
};

/** ts-ics escapes a line feed, but writes a carriage return or another control character as it is. */
function cleanText(text: string): string {
  return text.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');
}

/** ts-ics folds by UTF-16 code units, which overruns the limit in Japanese and can split an emoji. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterBytes = encoder.encode(character).length;
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      foldedLine += FOLD;
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterBytes;
  }
  return foldedLine;
}

function buildEvent({ id, title, description, date, timing }: CalendarEvent, now: Date): IcsEvent {
  const event = {
    uid: `${id.replace(/[^\w-]/g, '-')}@tabifare`,
    stamp: { date: now },
    summary: cleanText(title),
    description: cleanText(description),
  };
  // A date-only string parses as UTC midnight, which is what ts-ics reads an all-day date from.
  if (!timing) {
    return {
      ...event,
      start: { date: new Date(date), type: 'DATE' },
      duration: { days: 1 },
      timeTransparent: 'TRANSPARENT',
    };
  }
  return {
    ...event,
    start: { date: getJapanInstant(date, timing.time) },
    duration: { minutes: Math.max(1, Math.round(timing.minutes)) },
    alarms: timing.hasAlarm ? [ALARM] : [],
  };
}

/** Returns the text of an iCalendar file. Its times are in UTC, so a calendar shows each in its own zone. */
export function buildCalendarFile(events: readonly CalendarEvent[], now: Date): string {
  const calendar = generateIcsCalendar({
    version: '2.0',
    prodId: '-//Tabifare//Checklist//EN',
    events: events.map((event) => buildEvent(event, now)),
  });
  return calendar.replaceAll(FOLD, '').split('\r\n').map(foldLine).join('\r\n');
}
