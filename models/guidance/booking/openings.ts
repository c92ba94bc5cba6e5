import type { OpeningRule } from '@/models/content/schemas/booking';
import { addIsoDays, type IsoDate, subtractIsoMonths } from '@/utils/dates';

import type { Opening } from './types';

/** Returns when sales start for something that is first used on `useDate`. */
export function getOpening(rule: OpeningRule, useDate: IsoDate): Opening {
  const { isConfirmed } = rule;
  return 'daysAhead' in rule
    ? { date: addIsoDays(useDate, -rule.daysAhead), time: null, isConfirmed }
    : { date: subtractIsoMonths(useDate, rule.monthsAhead), time: rule.time ?? null, isConfirmed };
}
