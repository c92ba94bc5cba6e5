import type { Entry } from '../entries/types';
import { findCityOf, isAirport, isLocal } from '../geography';
import { isPrecededBy } from '../lexer/tags';
import type { ResolvedMention } from '../mentions/types';
import type { DayLabel } from './dayLabels';
import type { Period, Timeline } from './timeline';
import type { ScheduledMention } from './types';
import { spreadUndatedVisits, type UndatedVisit } from './undatedVisits';

export interface Schedule {
  /** In the order of the text. */
  mentions: ScheduledMention[];
  /** The first day of each dated line. */
  daysByEntry: Map<Entry<ResolvedMention>, number>;
  lastDay: number;
}

/** When a place that is named after a stay, without a day of its own, is reached. */
type Timing = 'on_arrival' | 'during_stay' | 'on_departure';

interface State {
  day: number;
  /** The period of the latest label. */
  period: Period | null;
  /** The latest stay of known length, until the traveller moves on. */
  stay: ScheduledMention | null;
  /** The label that gives `day` to the next mention, if one does. */
  dayLabel: DayLabel | null;
}

const isPlanned = ({ certainty }: ResolvedMention) => certainty !== 'optional';

/** "Tokyo 4 nights" and "Shinjuku 4 nights" are one stay. "Shinjuku 2 nights" and "Asakusa 2 nights" are two. */
function restatesStay({ candidate }: ResolvedMention, stay: ScheduledMention): boolean {
  if (!candidate || !stay.candidate) return false;
  return findCityOf(candidate) === stay.candidate.target || findCityOf(stay.candidate) === candidate.target;
}

function getTiming(mention: ResolvedMention, stay: ScheduledMention, precedesStay: boolean): Timing {
  const { candidate, clause, gateway } = mention;
  const isInStayLine = clause.line === stay.clause.line;
  const isNextItem =
    !clause.isParenthetical &&
    (clause.openingTags.includes('then') ||
      (isPrecededBy(mention, ['arrow', 'dash']) && (isInStayLine || mention.index === 1)));
  if (isAirport(candidate)) {
    const isArrival =
      gateway === 'arrival' ||
      (mention.mode === 'flight' && !precedesStay) ||
      (clause.isParenthetical && gateway === null && stay.day === 1);
    return isArrival && !isNextItem ? 'on_arrival' : 'on_departure';
  }
  if (!candidate || !stay.candidate) return 'on_arrival';
  if (isLocal(candidate, stay.candidate)) return mention.overnight || mention.isOrigin ? 'on_arrival' : 'during_stay';
  if (mention.isDayTrip) return 'during_stay';
  if (isNextItem || gateway === 'departure' || (precedesStay && !clause.isParenthetical)) return 'on_departure';
  if (mention.isEnRoute) return isInStayLine || stay.nights === null ? 'on_arrival' : 'on_departure';
  if (mention.isOrigin) return 'on_arrival';
  const movesOn =
    stay.nights !== null && !clause.isParenthetical && (mention.overnight || (mention.isDestination && isInStayLine));
  return movesOn ? 'on_departure' : 'during_stay';
}

/** Says whether `mention` is the base that a range of days, such as "Days 5–8", is spent at. */
function isBaseOfPeriod(mention: ResolvedMention, previous: ResolvedMention | undefined): boolean {
  const { candidate, isDayTrip, isEnRoute, isOrigin } = mention;
  const leavesLastBase = isOrigin && !!candidate && !!previous?.candidate && isLocal(candidate, previous.candidate);
  return !isAirport(candidate) && !isDayTrip && !isEnRoute && !leavesLastBase;
}

/** Within a dated line, a label counts only if it subdivides that line's range, or starts another day of the same list. */
function isLabelApplicable(label: DayLabel, entry: Entry, linePeriod: Period | null): boolean {
  const [reference] = label.references;
  if (reference?.kind === 'next_day' || reference?.kind === 'last_day') return false;
  if (!entry.label || !linePeriod || linePeriod.lastDay > linePeriod.firstDay) return true;
  return !label.clause.isParenthetical && reference?.kind === entry.label.references[0]?.kind;
}

/** Gives each mention of the body its day. `isDated` is true for a list of dated lines. */
export function createSchedule(
  body: readonly Entry<ResolvedMention>[],
  isDated: boolean,
  timeline: Timeline,
): Schedule {
  const mentions: ScheduledMention[] = [];
  const undatedVisits: UndatedVisit[] = [];
  const daysByEntry = new Map<Entry<ResolvedMention>, number>();
  let state: State = { day: 1, period: null, stay: null, dayLabel: null };
  let lastStay: ScheduledMention | undefined;
  let lastDay = 1;

  function applyLabel(label: DayLabel) {
    const { day, stay } = state;
    const period = timeline.findPeriod(label, { day, checkOutDay: stay?.checkOutDay ?? day });
    if (!period) return;
    const previous = mentions.at(-1);
    if (label.isCheckOut && previous && previous.day < period.firstDay) {
      mentions.pop();
      addStay({ ...previous, nights: period.firstDay - previous.day }, previous.day, period.firstDay);
      return;
    }
    const isSingleDay = period.firstDay === period.lastDay;
    const isDuringStay = isSingleDay && !label.isLeading && period.firstDay < (stay?.checkOutDay ?? 0);
    state = { day: period.firstDay, period, stay: isDuringStay ? stay : null, dayLabel: isSingleDay ? label : null };
    lastDay = Math.max(lastDay, period.lastDay);
  }

  function addMention(mention: ResolvedMention, day: number, checkOutDay: number | null = null): ScheduledMention {
    const scheduledMention = { ...mention, day, checkOutDay, isDayAssumed: false };
    mentions.push(scheduledMention);
    lastDay = Math.max(lastDay, checkOutDay ?? day);
    return scheduledMention;
  }

  function addStay(mention: ResolvedMention, day: number, checkOutDay: number) {
    lastStay = addMention({ ...mention, overnight: mention.overnight ?? 'nearby' }, day, checkOutDay);
    state = { ...state, day, stay: lastStay, dayLabel: isDated ? state.dayLabel : null };
  }

  function applyMention(mention: ResolvedMention, precedesStay: boolean) {
    if (
      state.dayLabel?.clause.isParenthetical &&
      !state.dayLabel.isLeading &&
      state.stay &&
      !mention.clause.isParenthetical
    )
      state.dayLabel = null;
    const { day, period, stay, dayLabel } = state;
    if (!isPlanned(mention)) {
      addMention(mention, day);
    } else if (mention.nights !== null) {
      const followsStay = stay?.nights != null && !restatesStay(mention, stay) && (!dayLabel || stay.day === day);
      const checkInDay = followsStay ? stay.checkOutDay! : day;
      addStay(mention, checkInDay, checkInDay + mention.nights);
    } else if (!stay && period && day < period.lastDay && isBaseOfPeriod(mention, lastStay)) {
      addStay(mention, day, period.lastDay);
    } else if (!stay || (dayLabel && !(mention.isDayTrip && stay.day === day))) {
      addMention(mention, day);
    } else {
      const timing = getTiming(mention, stay, precedesStay);
      if (timing === 'on_departure') state = { ...state, day: stay.checkOutDay!, stay: null };
      const visit = addMention(mention, timing === 'on_departure' ? stay.checkOutDay! : stay.day);
      if (timing === 'during_stay') undatedVisits.push({ visit, stay });
    }
  }

  let lineState = state;
  for (const entry of body) {
    // A label inside a line does not date the lines below it.
    if (isDated && state.period !== lineState.period && !entry.label) state = { ...lineState };
    const lastStayIndex = entry.items.map((item) => item.kind === 'mention' && item.nights !== null).lastIndexOf(true);
    entry.items.forEach((item, index) => {
      if (item.kind === 'mention') {
        applyMention(item, index < lastStayIndex);
      } else if (item === entry.label) {
        applyLabel(item);
        lineState = state;
        daysByEntry.set(entry, state.day);
      } else if (!isDated || isLabelApplicable(item, entry, lineState.period)) {
        applyLabel(item);
      }
    });
  }
  return { mentions: spreadUndatedVisits(mentions, undatedVisits), daysByEntry, lastDay };
}
