import type { IsoDate } from '@/utils/dates';

import { listEntryMentions, removeMentions, type Sections } from '../entries/entry';
import { reviseBody } from '../entries/reviseBody';
import type { ResolvedMention } from '../mentions/types';
import { addArrivalAirport, addDepartureAirport, listMisplacedGateways, markClosingRemarks } from './airports';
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

function shiftDays(mentions: ScheduledMention[], dayCount: number): ScheduledMention[] {
  if (dayCount === 0) return mentions;
  return mentions.map((mention) => {
    const { day, checkOutDay } = mention;
    return { ...mention, day: day + dayCount, checkOutDay: checkOutDay === null ? null : checkOutDay + dayCount };
  });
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
  const shiftedMentions = markClosingRemarks(shiftDays(schedule.mentions, 1 - firstDay), lastDay);
  const bodyMentions = shiftedMentions.filter(({ day }) => day >= 1);
  const outerMentions = listOuterPlaces(outerEntries, bodyMentions, lastDay);
  const mentions = bodyMentions
    .concat(outerMentions, findOuterBase(outerEntries, bodyMentions, lastDay) ?? [])
    .sort((first, second) => first.day - second.day);

  const outboundMentions = shiftedMentions
    .filter(({ day }) => day < 1)
    .map((mention) => ({ ...mention, gateway: 'arrival' as const }));
  const others = [...outboundMentions, ...misplacedGateways, ...outerEntries.flatMap(listEntryMentions)];
  return {
    mentions: addDepartureAirport(addArrivalAirport(mentions, others), others, body, lastDay),
    lastDay,
    startDate: calendar.hasMonth ? startDate : undefined,
  };
}
