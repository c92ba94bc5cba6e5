import type { Opening } from '@/models/guidance/booking/types';
import { countDaysBetween, type IsoDate, subtractIsoMonths } from '@/utils/dates';

import type { Action, ItemDraft, Schedule, Stage } from './types';

const STAGE_ORDER: readonly Stage[] = ['first', 'ahead', 'in_japan'];
const KIND_ORDER: readonly Action['kind'][] = ['book_flight', 'get_ic_card', 'buy', 'collect', 'book'];

/** Schedules something that is done from home, and is first needed on `useDate`. */
export function scheduleAhead(opening: Opening | null, useDate: IsoDate, legIndex: number): Schedule {
  return { stage: 'ahead', date: opening?.date ?? subtractIsoMonths(useDate, 1), opening, legIndex };
}

export function scheduleInJapan(date: IsoDate, legIndex: number): Schedule {
  return { stage: 'in_japan', date, opening: null, legIndex };
}

const countRisks = (item: ItemDraft) => (item.kind === 'book' ? item.booking.risks.length : 0);

/** Orders items as they are done. Of the seats that one visit to an office reserves, those at risk come first. */
export function compareItems(first: ItemDraft, second: ItemDraft): number {
  return (
    STAGE_ORDER.indexOf(first.stage) - STAGE_ORDER.indexOf(second.stage) ||
    countDaysBetween(second.date, first.date) ||
    first.legIndex - second.legIndex ||
    KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
    countRisks(second) - countRisks(first)
  );
}
