import type { StaffMessage } from '@/models/content/survival/types';
import type { StopoverTicketPurchase } from '@/models/plan/types';
import type { Party } from '@/models/trips/types';
import { describeDate, describeParty } from '@/utils/bilingualText';

const ANSWERS = [
  { en: 'I can issue this ticket.', ja: 'このきっぷは発券できます。' },
  { en: 'Would you also like express tickets?', ja: '特急券もお求めですか。' },
  { en: 'It has to be separate tickets.', ja: '別々のきっぷになります。' },
];

/** Returns the request for exactly this ticket, to show at a JR counter. */
export function buildStopoverRequest(
  { from, to, via, stopovers, startDate }: StopoverTicketPurchase,
  party: Party,
): StaffMessage {
  const date = describeDate(startDate);
  const lines = [
    { en: 'I would like a one-way base fare ticket for the whole way.', ja: '通しの片道乗車券をお願いします。' },
    { en: `${from.nameEn} to ${to.nameEn}`, ja: `${from.nameJa}→${to.nameJa}` },
    {
      en: `Via ${via.map(({ nameEn }) => nameEn).join(', ')}`,
      ja: `経由：${via.map(({ nameJa }) => nameJa).join('・')}`,
    },
    { en: `Starting on ${date.en}`, ja: `${date.ja}から` },
    describeParty(party),
    {
      en: `I will break the journey at ${stopovers.map(({ nameEn }) => nameEn).join(', ')}.`,
      ja: `${stopovers.map(({ nameJa }) => nameJa).join('・')}で途中下車します。`,
    },
  ];
  return { en: lines.map(({ en }) => en).join('\n'), ja: lines.map(({ ja }) => ja).join('\n'), answers: ANSWERS };
}
