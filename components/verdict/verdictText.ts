import { plural, t } from '@lingui/core/macro';

import type { Party, TripSettings } from '@/models/trips/records';
import type { Outcome, Verdict } from '@/models/trips/verdict/types';
import { formatYen } from '@/utils/money';
import { formatList } from '@/utils/text';

export function formatOutcome(outcome: Outcome): string {
  switch (outcome) {
    case 'buy':
      return t`Buy the pass`;
    case 'close':
      return t`Close call`;
    case 'dont_buy':
      return t`Don't buy: pay per ride`;
  }
}

export function formatNationalPassName({ passDays, passClass }: Pick<TripSettings, 'passDays' | 'passClass'>): string {
  return passClass === 'green' ? t`${passDays}-day Green Japan Rail Pass` : t`${passDays}-day Japan Rail Pass`;
}

export function formatParty({ adults, children, infants, seatedInfants }: Party): string {
  const infantCount = infants + seatedInfants;
  const groups = [
    adults > 0 && plural(adults, { one: '# adult', other: '# adults' }),
    children > 0 && plural(children, { one: '# child', other: '# children' }),
    infantCount > 0 && plural(infantCount, { one: '# under-six', other: '# under-sixes' }),
  ];
  return formatList(groups.filter((group) => group !== false));
}

export function describePassSaving({ savingYen }: Verdict): string {
  const amount = formatYen(Math.abs(savingYen));
  if (savingYen === 0) return t`The pass costs the same as paying per ride.`;
  return savingYen > 0
    ? t`The pass saves ${amount} against paying per ride.`
    : t`The pass costs ${amount} more than paying per ride.`;
}
