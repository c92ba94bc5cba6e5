import { plural, t } from '@lingui/core/macro';

import { formatShortPurchaseName } from '@/components/wording/chipText';
import type { Today } from '@/models/guidance/today/buildToday';
import type { Frequency } from '@/models/guidance/types';
import { type BilingualName, getLocalName } from '@/utils/i18n';

export function describeFrequency(vehicle: BilingualName, frequency: Frequency): string {
  const name = getLocalName(vehicle);
  if (frequency.kind === 'frequent') return t`The ${name} runs several times an hour.`;
  const { runsPerDay } = frequency;
  return plural(runsPerDay, { one: `The ${name} runs once a day.`, other: `The ${name} runs about # times a day.` });
}

/** For a ride on one vehicle, whose name stands just above. */
export function describeDirectFrequency(frequency: Frequency): string {
  if (frequency.kind === 'frequent') return t`Runs several times an hour.`;
  const { runsPerDay } = frequency;
  return plural(runsPerDay, { one: 'Runs once a day.', other: 'Runs about # times a day.' });
}

export function describeValidity({ purchase, dayCount }: Today['validities'][number]): string {
  const name = formatShortPurchaseName(purchase);
  return plural(dayCount, { 1: `${name}: last day`, other: `${name}: # days left, counting today` });
}
