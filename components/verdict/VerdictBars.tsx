import { t } from '@lingui/core/macro';

import type { TripSettings } from '@/models/trips/records';
import type { Verdict } from '@/models/trips/verdict/types';

import { CostBars } from './CostBars';
import { formatNationalPassName } from './verdictText';

export function VerdictBars({ verdict, settings }: { verdict: Verdict; settings: TripSettings }) {
  const costs = [
    { label: t`Pay per ride`, yen: verdict.payPerRideYen, isHighlighted: verdict.savingYen <= 0 },
    { label: formatNationalPassName(settings), yen: verdict.withPassYen, isHighlighted: verdict.savingYen > 0 },
  ];
  return <CostBars costs={costs} />;
}
