import type { Seat } from '@/constants/tripOptions';
import { describeDate, describeParty } from '@/utils/bilingualText';

import { getAnswers } from './kit';
import { mergeThroughRides } from './ridePhrases';
import type { BilingualText, LegRide, SeatRequest, SeatRequestQuery } from './types';

const SEAT_NAMES: Record<Seat, BilingualText> = {
  unreserved: { en: 'unreserved seat', ja: '自由席' },
  reserved: { en: 'reserved seat', ja: '指定席' },
  green: { en: 'Green Car', ja: 'グリーン車' },
};

const OPENINGS: Record<SeatRequest['kind'], BilingualText> = {
  tickets: { en: 'I would like to buy these tickets.', ja: '以下のきっぷをお願いします。' },
  pass: { en: 'I would like to reserve with my rail pass.', ja: 'レールパスで座席の予約をお願いします。' },
};

const EXTRA_TICKET_TRAIN_IDS: readonly (string | null)[] = ['nozomi', 'mizuho'];
const EXTRA_TICKET_LINE = {
  en: 'I will also buy the extra ticket for the Nozomi or Mizuho.',
  ja: '「のぞみ・みずほ利用券」も購入します。',
};
const EXTRA_CHARGE_LINE = { en: 'I will pay for what the pass does not cover.', ja: 'パスの対象外の分は支払います。' };

const RESERVATION_ANSWER_IDS = ['what-time', 'window-or-aisle', 'sold-out'];

type SeatedTrain = LegRide & { seat: Seat };

function describeTrain({ nameEn, nameJa, seat, from, to }: SeatedTrain): BilingualText {
  return {
    en: `${nameEn}, ${SEAT_NAMES[seat].en}: ${from.nameEn} to ${to.nameEn}`,
    ja: `【${nameJa}・${SEAT_NAMES[seat].ja}】\n${from.nameJa}→${to.nameJa}`,
  };
}

function describeBaseFare(rides: readonly LegRide[]): BilingualText {
  const { from } = rides[0]!;
  const { to } = rides.at(-1)!;
  return { en: `Basic fare: ${from.nameEn} to ${to.nameEn}`, ja: `【乗車券】\n${from.nameJa}→${to.nameJa}` };
}

/** Splits a leg into the runs of rides that one ticket office sells together. A through train stays in one run. */
function splitByTicket({ rides, fareParts }: SeatRequestQuery): LegRide[][] {
  const startsBaseFare = (index: number) =>
    fareParts.some((part) => part.kind === 'base' && part.firstRideIndex === index);
  const startIndexes = rides.flatMap(({ ride }, index) => (startsBaseFare(index) && !ride.isThrough ? index : []));
  return startIndexes.map((startIndex, runIndex) => rides.slice(startIndex, startIndexes[runIndex + 1]));
}

function buildRequest(
  kind: SeatRequest['kind'],
  query: SeatRequestQuery,
  trains: readonly SeatedTrain[],
  closingLines: readonly BilingualText[],
): SeatRequest {
  const lines = [
    OPENINGS[kind],
    describeDate(query.date),
    describeParty(query),
    ...trains.map(describeTrain),
    ...closingLines,
  ];
  return {
    kind,
    summary: trains.map(({ nameEn, to }) => `${nameEn} to ${to.nameEn}`).join(', then '),
    en: lines.map((line) => line.en).join('\n'),
    ja: lines.map((line) => line.ja).join('\n'),
    answers: getAnswers(trains.some((train) => train.seat !== 'unreserved') ? RESERVATION_ANSWER_IDS : []),
  };
}

function buildPassRequest(query: SeatRequestQuery, trains: readonly SeatedTrain[]): SeatRequest {
  // An unreserved seat needs no visit to the counter, so the request is for the reserved seat that the pass includes.
  const reservedTrains = trains.map((train): SeatedTrain =>
    train.seat === 'unreserved' ? { ...train, seat: 'reserved' } : train,
  );
  const extraLines = trains
    .filter((train) => train.passCoverage === 'partial')
    .map(({ ride }) => (EXTRA_TICKET_TRAIN_IDS.includes(ride.service.trainId) ? EXTRA_TICKET_LINE : EXTRA_CHARGE_LINE));
  return buildRequest('pass', query, reservedTrains, [...new Set(extraLines)]);
}

/** Lists the requests to show at a ticket office for the leg's surcharge trains, without and with the national pass. */
export function listSeatRequests(query: SeatRequestQuery): SeatRequest[] {
  return splitByTicket(query).flatMap((rides) => {
    const trains = mergeThroughRides(rides).filter((train): train is SeatedTrain => train.seat !== null);
    if (trains.length === 0) return [];
    const ticketRequest = buildRequest('tickets', query, trains, [describeBaseFare(rides)]);
    const passTrains = trains.filter((train) => train.passCoverage !== 'not_covered');
    return passTrains.length > 0 ? [ticketRequest, buildPassRequest(query, passTrains)] : [ticketRequest];
  });
}
