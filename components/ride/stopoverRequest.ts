import { t } from '@lingui/core/macro';

import type { EvaluatedStopoverTicket } from '@/models/trips/evaluation/types';
import { type BilingualName, getLocalName } from '@/utils/i18n';
import { formatList } from '@/utils/text';

import { describeDate, describeHeadcount, joinLines } from './requestLines';
import type { StaffRequest } from './StaffRequestCard';

const joinJapaneseNames = (names: readonly BilingualName[]) => names.map(({ nameJa }) => nameJa).join('・');

/** Returns the request for exactly `ticket`, to show at a JR ticket office. */
export function buildStopoverRequest(ticket: EvaluatedStopoverTicket): StaffRequest {
  const origin = ticket.originZone ?? ticket.from;
  const destination = ticket.destinationZone ?? ticket.to;
  const from = getLocalName(origin);
  const to = getLocalName(destination);
  const route = formatList(ticket.via.map(getLocalName));
  const stations = formatList(ticket.stopovers.map(getLocalName));
  const { en: day, ja: dayJa } = describeDate(ticket.firstDate);
  const lines = [
    ticket.isCircular
      ? { en: t`I would like one one-way fare ticket for this whole loop.`, ja: '一筆書きの片道乗車券をお願いします。' }
      : { en: t`I would like one one-way fare ticket for the whole way.`, ja: '通しの片道乗車券をお願いします。' },
    { en: t`${from} to ${to}`, ja: `${origin.nameJa}→${destination.nameJa}` },
    { en: t`Via ${route}`, ja: `経由：${joinJapaneseNames(ticket.via)}` },
    { en: t`Starting on ${day}`, ja: `${dayJa}から` },
    describeHeadcount(ticket.price),
  ];
  if (ticket.stopovers.length > 0) {
    lines.push({
      en: t`I will break the journey at ${stations}.`,
      ja: `${joinJapaneseNames(ticket.stopovers)}で途中下車します。`,
    });
  }
  return { ...joinLines(lines), answerIds: ['can-issue', 'separate-tickets'] };
}
