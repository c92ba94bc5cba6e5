import { t } from '@lingui/core/macro';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { VerdictLine } from '@/components/verdict/VerdictLine';
import { type Engine, useEngine } from '@/hooks/useEngine';
import type { PlanAdvice } from '@/models/plan/adviceTypes';
import type { Outcome } from '@/models/trips/verdict/types';
import { formatYen } from '@/utils/money';

interface AdviceVerdictLineProps {
  outcome: Outcome;
  advice: PlanAdvice | null;
}

/**
 * Returns what the plan to follow saves over a national pass that the verdict does not reject. Null unless that plan is
 * settled, holds no national pass, and costs less.
 */
export function findSavingOverPassYen(engine: Engine, outcome: Outcome, advice: PlanAdvice | null): number | null {
  if (!advice || outcome === 'dont_buy') return null;
  const { followed, inUse, status, comparison } = advice;
  if (status === 'searching' && !inUse) return null;
  if (followed.purchases.some((purchase) => purchase.kind === 'pass' && engine.isNationalProduct(purchase.product)))
    return null;
  const nationalPass = comparison.find(({ roles }) => roles.includes('national_pass'))!.plan;
  const savingYen = nationalPass.totalYen - followed.totalYen;
  return savingYen > 0 ? savingYen : null;
}

/** The verdict under a plan. It compares the national pass only with single fares, so a cheaper plan is pointed out. */
export function AdviceVerdictLine({ outcome, advice }: AdviceVerdictLineProps) {
  const savingYen = findSavingOverPassYen(useEngine(), outcome, advice);
  const amount = savingYen === null ? null : formatYen(savingYen);
  return (
    <Column gap="xs">
      <VerdictLine outcome={outcome} />
      {amount !== null && (
        <AppText variant="caption">{t`Only against single fares. The plan above costs ${amount} less, without this pass.`}</AppText>
      )}
    </Column>
  );
}
