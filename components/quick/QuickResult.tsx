import { t } from '@lingui/core/macro';

import { formatLegName } from '@/components/legs/legText';
import { PlanBanner } from '@/components/plan/PlanBanner';
import { formatRideNames } from '@/components/plan/planText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { AmountRow } from '@/components/verdict/AmountRow';
import { VerdictNotices } from '@/components/verdict/VerdictNotices';
import { useEngine } from '@/hooks/useEngine';
import type { AdviceState } from '@/hooks/useTripAdvice';
import type { TripSettings } from '@/models/trips/records';
import { formatDate } from '@/utils/dates';

export function QuickResult({ settings, state }: { settings: TripSettings; state: AdviceState }) {
  const engine = useEngine();
  const { assessment } = state;
  if (assessment.kind !== 'judged') return null;
  return (
    <>
      <PlanBanner state={state} verdict={assessment.verdict} settings={settings} />
      <VerdictNotices notices={assessment.decisiveNotices} />
      <Section title={t`Your legs`} hint={t`Single fares on the recommended way.`}>
        <Card>
          {assessment.singleFares.legs.map((evaluatedLeg, index) => (
            <AmountRow
              key={index}
              label={formatLegName(engine, evaluatedLeg.leg)}
              hint={[
                formatDate(evaluatedLeg.leg.date),
                evaluatedLeg.kind === 'route' && formatRideNames(evaluatedLeg.segment),
              ]
                .filter(Boolean)
                .join(' · ')}
              yen={evaluatedLeg.owedYen}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
