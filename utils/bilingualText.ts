import { parseISO } from 'date-fns/parseISO';

import { formatDate, type IsoDate } from './dates';
import { formatCount } from './text';

const JAPANESE_WEEKDAYS = '日月火水木金土';

export function describeDate(date: IsoDate) {
  const day = parseISO(date);
  return {
    en: formatDate(date),
    ja: `${day.getMonth() + 1}月${day.getDate()}日（${JAPANESE_WEEKDAYS[day.getDay()]}）`,
  };
}

export function describeParty({ adults, children }: { adults: number; children: number }) {
  const adultText = { en: formatCount(adults, 'adult'), ja: `大人${adults}名` };
  const childText = { en: formatCount(children, 'child', 'children'), ja: `子ども${children}名` };
  if (children === 0) return adultText;
  if (adults === 0) return childText;
  return { en: `${adultText.en}, ${childText.en}`, ja: `${adultText.ja}・${childText.ja}` };
}
