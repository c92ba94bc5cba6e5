import { t } from '@lingui/core/macro';

import type { Opening } from '@/models/guidance/booking/types';
import { convertJapanTime, formatDate, type IsoDate } from '@/utils/dates';

/** Formats a time in Japan and, unless the device is on Japan's time, the same instant in the device's zone. */
export function formatJapanTime(date: IsoDate, time: string): string {
  const day = formatDate(date);
  const { date: ownDate, time: ownTime } = convertJapanTime(date, time);
  if (ownDate === date && ownTime === time) return t`${day} at ${time}`;
  const ownDay = formatDate(ownDate);
  return t`${day} at ${time} in Japan, which is ${ownDay} at ${ownTime} your time`;
}

/** Like `formatJapanTime`, for a row of the list. */
export function formatShortJapanTime(date: IsoDate, time: string): string {
  const day = formatDate(date, 'dayMonth');
  const { date: ownDate, time: ownTime } = convertJapanTime(date, time);
  if (ownDate === date) return ownTime === time ? t`${day}, ${time}` : t`${day}, ${time} (your ${ownTime})`;
  const ownDay = formatDate(ownDate, 'dayMonth');
  return t`${day}, ${time} (your ${ownDay}, ${ownTime})`;
}

export function describeOpening({ date, time, isConfirmed }: Opening, today: IsoDate): string {
  if (date < today) return isConfirmed ? t`It is on sale now.` : t`It is usually on sale by now.`;
  const start = time === null ? formatDate(date) : formatJapanTime(date, time);
  return isConfirmed ? t`Sales open on ${start}.` : t`Sales usually open on ${start}.`;
}
