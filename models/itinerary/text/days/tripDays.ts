import type { IsoDate } from '@/utils/dates';

import { listEntryMentions, removeMentions, type Sections } from '../entries/entry';
import { reviseBody } from '../entries/reviseBody';
import type { ResolvedMention } from '../mentions/types';
import {
  addImpliedAirports,
  addNamedAirports,
  findReturnAirport,
  listMisplacedGateways,
  markClosingRemarks,
} from './airports';
import type { Calendar } from './calendar';
import { findFirstDay } from './firstDay';
import { findDepartureDay, findOuterBase, findOuterDate, listOuterPlaces } from './outerEntries';
import { createSchedule } from './schedule';
import { Timeline } from './timeline';
import type { ScheduledMention } from './types';

interface TripDays {
  /** In order of day. Day 1 is the first day in Japan. */
  mentions: ScheduledMention[];
  lastDay: number;
  startDate: IsoDate | undefined;
}

function shiftDays(mention: ScheduledMention, dayCount: number): ScheduledMention {
  const { day, checkOutDay } = mention;
  return { ...mention, day: day + dayCount, checkOutDay: checkOutDay === null ? null : checkOutDay + dayCount };
}

/** Puts the mentions of a text on the days of the trip. */
export function listTripDays({ body, outerEntries, isDated }: Sections<ResolvedMention>, calendar: Calendar): TripDays {
  const revisedBody = reviseBody(body);
  const misplacedGateways = isDated ? [] : listMisplacedGateways(revisedBody);
  const timeline = new Timeline(calendar);
  const schedule = createSchedule(removeMentions(revisedBody, misplacedGateways), isDated, timeline);
  const firstDay = findFirstDay(schedule);
  if (firstDay === undefined) return { mentions: [], lastDay: 1, startDate: undefined };

  const startDate = timeline.findDate(firstDay) ?? findOuterDate(outerEntries, timeline);
  const lastDay = Math.max(schedule.lastDay - firstDay + 1, findDepartureDay(outerEntries, timeline, startDate) ?? 1);
  const shiftedMentions = schedule.mentions.map((mention) => shiftDays(mention, 1 - firstDay));
  const bodyMentions = markClosingRemarks(
    shiftedMentions.filter(({ day }) => day >= 1),
    lastDay,
  );

  const outboundMentions = shiftedMentions
    .filter(({ day }) => day < 1)
    .map((mention) => ({ ...mention, gateway: 'arrival' as const }));
  const unscheduledMentions = [...outboundMentions, ...misplacedGateways, ...outerEntries.flatMap(listEntryMentions)];
  const outerBase = findOuterBase(outerEntries, bodyMentions, lastDay);
  const outerMentions = listOuterPlaces(outerEntries, bodyMentions, lastDay).concat(outerBase ?? []);
  const namedMentions = addNamedAirports(
    [...bodyMentions, ...outerMentions].sort((first, second) => first.day - second.day),
    unscheduledMentions,
    lastDay,
  );
  const mentions = addImpliedAirports(namedMentions, unscheduledMentions, lastDay);
  const returnAirport = findReturnAirport(mentions, body, lastDay);
  if (returnAirport) mentions.push(returnAirport);

  return { mentions, lastDay, startDate: calendar.hasMonth ? startDate : undefined };
}
