import { plural, t } from '@lingui/core/macro';

import type { BilingualText } from '@/models/content/survival/types';
import type { Headcount } from '@/models/trips/evaluation/types';
import { formatDate, getWeekday, type IsoDate } from '@/utils/dates';

const JAPANESE_WEEKDAYS = '日月火水木金土';

export function describeDate(date: IsoDate): BilingualText {
  const [, month, day] = date.split('-').map(Number);
  return { en: formatDate(date), ja: `${month}月${day}日（${JAPANESE_WEEKDAYS[getWeekday(date)]}）` };
}

export function describeHeadcount({ adultCount, childCount }: Headcount): BilingualText {
  const adults = plural(adultCount, { one: '# adult', other: '# adults' });
  const children = plural(childCount, { one: '# child', other: '# children' });
  if (childCount === 0) return { en: adults, ja: `大人${adultCount}名` };
  return { en: t`${adults}, ${children}`, ja: `大人${adultCount}名・子ども${childCount}名` };
}

export function joinLines(lines: readonly BilingualText[]): BilingualText {
  return { en: lines.map(({ en }) => en).join('\n'), ja: lines.map(({ ja }) => ja).join('\n') };
}
