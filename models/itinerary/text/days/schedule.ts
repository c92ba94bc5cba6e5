import type { Entry } from '../entries/entry';
import { isAirport, isNear } from '../geography';
import { countNightsInFlight, type DayLabel, isRange, isRelative } from '../labels/dayLabel';
import type { ResolvedMention } from '../mentions/types';
import type { Timeline } from './timeline';
import { canBeBaseOfPeriod, getTiming, restatesStay } from './timing';
import type { Schedule, ScheduledMention } from './types';
import { spreadUndatedVisits, type UndatedVisit } from './undatedVisits';

/** Where the text has got to. */
interface Cursor {
  day: number;
  /** The last day of the latest label. */
  periodEnd: number;
  /** The latest stay of known length, until the traveller moves on. */
  stay: ScheduledMention | null;
  /** The label that gives `day` to the next mention, if one does. */
  dayLabel: DayLabel | null;
  /** Where the night of `day` is spent, if the text says so without counting nights. */
  night?: ResolvedMention;
}

/** Within a dated line, a label counts only if it divides a range or a stay, or starts another day of the same list. */
function appliesWithinLine(label: DayLabel, lineLabel: DayLabel | null, { stay }: Cursor): boolean {
  if (isRelative(label)) return label.references[0]!.kind === 'next_day' && label.clause.tags.has('place');
  if (!lineLabel || isRange(lineLabel) || (stay && label.clause.tags.has('place'))) return true;
  return !label.clause.isParenthetical && lineLabel.references.some(({ kind }) => kind === label.references[0]!.kind);
}

function getCheckInDay(mention: ResolvedMention, { day, stay, dayLabel, night }: Cursor): number {
  // In "overnight in Hakone, Kyoto 3 nights", the two cannot share a night.
  if (!stay) return night && !isNear(mention, night) ? day + 1 : day;
  // In "Hiroshima 2 nights, Miyajima on day 2, Matsuyama 2 nights", the label dates only Miyajima.
  const hasOwnDay =
    dayLabel && day !== stay.day && (dayLabel.clause === mention.clause || !dayLabel.clause.tags.has('place'));
  return hasOwnDay || stay.nights === null || restatesStay(mention, stay) ? day : stay.checkOutDay!;
}

function scheduleMention(mention: ResolvedMention, day: number, checkOutDay: number | null = null): ScheduledMention {
  return { ...mention, day, checkOutDay, isDayAssumed: !!mention.areNightsAssumed && day > 1 };
}

/** Gives each mention of the body its day. `isDated` is true for a list of dated lines. */
export function createSchedule(
  body: readonly Entry<ResolvedMention>[],
  isDated: boolean,
  timeline: Timeline,
): Schedule {
  const mentions: ScheduledMention[] = [];
  const undatedVisits: UndatedVisit[] = [];
  const datedLines: Schedule['datedLines'] = [];
  let cursor: Cursor = { day: 1, periodEnd: 1, stay: null, dayLabel: null };
  let lastStay: ScheduledMention | undefined;
  let lastDay = 1;

  function addMention(mention: ResolvedMention, day: number, checkOutDay: number | null = null): ScheduledMention {
    const scheduledMention = scheduleMention(mention, day, checkOutDay);
    mentions.push(scheduledMention);
    lastDay = Math.max(lastDay, checkOutDay ?? day);
    return scheduledMention;
  }

  function addStay(mention: ResolvedMention, day: number, checkOutDay: number) {
    lastStay = addMention({ ...mention, overnight: mention.overnight ?? 'nearby' }, day, checkOutDay);
    // In prose, a stay ends the reach of a label: "Friday, Osaka 2 nights, then Kyoto".
    cursor = { ...cursor, day, stay: lastStay, night: undefined, dayLabel: isDated ? cursor.dayLabel : null };
  }

  function endStay() {
    cursor = { ...cursor, day: cursor.stay?.checkOutDay ?? cursor.day, stay: null };
  }

  function addUndatedMention(mention: ResolvedMention, stay: ScheduledMention, precedesStay: boolean) {
    const timing = getTiming(mention, stay, precedesStay);
    if (timing === 'on_departure') endStay();
    if (timing === 'during_stay') undatedVisits.push({ visit: scheduleMention(mention, stay.day), stay });
    else addMention(mention, timing === 'on_departure' ? stay.checkOutDay! : stay.day);
  }

  function applyLabel(label: DayLabel) {
    const checkOutDay = cursor.stay?.checkOutDay ?? cursor.day;
    const days = timeline.readDays(label, { day: cursor.day, checkOutDay });
    if (days[0] === undefined) return;
    const periodEnd = days.at(-1)!;
    // In a list of dated lines, `findFirstDay` skips the day of the flight.
    const day = days[0] + (isDated || mentions.length > 0 ? 0 : countNightsInFlight(label));
    if (label.isCheckOut && day > (mentions.at(-1)?.day ?? Infinity)) {
      const mention = mentions.pop()!;
      addStay({ ...mention, nights: day - mention.day }, mention.day, day);
      return;
    }
    const dayLabel = day >= periodEnd ? label : null;
    const isDuringStay = !!dayLabel && !label.isLeading && day < checkOutDay;
    cursor = { day, periodEnd, stay: isDuringStay ? cursor.stay : null, dayLabel };
    lastDay = Math.max(lastDay, day, periodEnd);
  }

  function applyMention(mention: ResolvedMention, precedesStay: boolean) {
    const { day, periodEnd, stay, dayLabel } = cursor;
    // The label in "Kyoto 4 nights (Nara on Tuesday), Osaka" ends with its parentheses.
    const hasDay =
      !!dayLabel && (dayLabel.isLeading || !dayLabel.clause.isParenthetical || mention.clause.isParenthetical);
    if (mention.certainty === 'optional') {
      addMention(mention, day);
    } else if (mention.nights !== null) {
      // Both flights are often given first, and the stays are then counted from the arrival.
      const followsFlights = mentions.at(-1)?.gateway === 'departure' && mentions.every(({ gateway }) => gateway);
      const checkInDay = followsFlights ? mentions[0]!.day : getCheckInDay(mention, cursor);
      addStay(mention, checkInDay, checkInDay + mention.nights);
      if (mention.isOnBoard) addMention({ ...mention, gateway: 'arrival', nights: null, mode: null }, checkInDay + 1);
    } else if (!hasDay && lastStay && mention.isDayTrip && isAirport(mentions.at(-1)?.candidate)) {
      // A day trip that is written after the flight home is from one of the stays.
      addUndatedMention(mention, lastStay, false);
    } else if (!stay && day < periodEnd && canBeBaseOfPeriod(mention, lastStay)) {
      addStay(isDated ? mention : { ...mention, nights: periodEnd - day }, day, periodEnd);
    } else if (!stay || (hasDay && (day !== stay.day || !mention.isDayTrip))) {
      addMention(mention, day);
    } else {
      addUndatedMention(mention, stay, precedesStay);
    }
    if (!isDated && !cursor.stay && mention.overnight && mention.certainty !== 'optional') cursor.night = mention;
  }

  for (const entry of body) {
    const lastStayIndex = entry.items.map((item) => item.kind === 'mention' && item.nights !== null).lastIndexOf(true);
    let lineCursor: Cursor | undefined;
    entry.items.forEach((item, index) => {
      if (item.kind === 'mention') {
        const next = entry.items[index + 1];
        if (next?.kind === 'label' && next.isCheckOut) endStay();
        applyMention(item, index < lastStayIndex);
      } else if (item === entry.label) {
        applyLabel(item);
        datedLines.push({ entries: [], day: cursor.day });
      } else if (!isDated || appliesWithinLine(item, entry.label, cursor)) {
        lineCursor ??= cursor;
        applyLabel(item);
      }
    });
    datedLines.at(-1)?.entries.push(entry);
    // In a list, a label inside a line does not date the lines below it.
    if (isDated && lineCursor) cursor = lineCursor;
  }
  return { mentions: [...mentions, ...spreadUndatedVisits(undatedVisits, mentions)], datedLines, lastDay };
}
