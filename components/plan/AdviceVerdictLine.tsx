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
  isBought?: boolean;
}

/** Returns null unless the plan to follow is settled, holds no national pass, and costs less than the verdict's. */
function describeCheaperPlan(engine: Engine, { followed, inUse, status, comparison }: PlanAdvice): string | null {
  if (status === 'searching' && !inUse) return null;
  if (followed.purchases.some((purchase) => purchase.kind === 'pass' && engine.isNationalProduct(purchase.product)))
    return null;
  const nationalPass = comparison.find(({ roles }) => roles.includes('national_pass'))!.plan;
  const savingYen = nationalPass.totalYen - followed.totalYen;
  const amount = formatYen(savingYen);
  return savingYen > 0 ? t`Only against single fares. The plan above costs ${amount} less, without this pass.` : null;
}

/** The verdict under a plan. It compares the national pass only with single fares, so a cheaper plan is pointed out. */
export function AdviceVerdictLine({ outcome, advice, isBought }: AdviceVerdictLineProps) {
  const engine = useEngine();
  const note = advice && outcome !== 'dont_buy' ? describeCheaperPlan(engine, advice) : null;
  return (
    <Column gap="xs">
      <VerdictLine outcome={outcome} isBought={isBought} />
      {note !== null && <AppText variant="caption">{note}</AppText>}
    </Column>
  );
}
