import { Card, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Judgement, TripSettings } from '@/models/trips/types';
import { formatYen } from '@/utils/money';

import { AmountRow } from './AmountRow';
import { formatSaving, OUTCOME_LABELS } from './verdictText';

function AgencyPriceNotice({ judgement: { verdict, agencyVerdict, estimateReasons } }: { judgement: Judgement }) {
  const priceText = `Travel agents charge ${formatYen(agencyVerdict.passPriceYen)}.`;
  if (agencyVerdict.outcome === verdict.outcome) {
    return <Notice tone="neutral" message={`${priceText} The verdict is the same at that price.`} />;
  }
  const saving = formatSaving(agencyVerdict, estimateReasons.length > 0);
  return (
    <Notice
      tone="caution"
      title="The seller changes the verdict"
      message={`${priceText} At that price the pass ${saving}, and the verdict is “${OUTCOME_LABELS[agencyVerdict.outcome]}”.`}
    />
  );
}

export function VerdictSums({ settings, judgement }: { settings: TripSettings; judgement: Judgement }) {
  const { payPerRideYen, passPriceYen, uncoveredYen, savingYen } = judgement.verdict;
  const isEstimate = judgement.estimateReasons.length > 0;
  return (
    <Section title="The sums" hint="A difference within 5% of the fares is a close call.">
      <Card>
        <AmountRow
          label="Total fares"
          hint="A paper ticket for every leg"
          yen={payPerRideYen}
          isEstimate={isEstimate}
        />
        <Divider />
        <AmountRow label="Pass price" hint={`${settings.passDays} days, on the official site`} yen={passPriceYen} />
        <AmountRow
          label="Not covered by the pass"
          hint="You would still pay this"
          yen={uncoveredYen}
          isEstimate={isEstimate && uncoveredYen > 0}
        />
        <Divider />
        <AmountRow
          label="Difference"
          hint={savingYen >= 0 ? 'Saved with the pass' : 'Saved by paying per ride'}
          yen={Math.abs(savingYen)}
          isEstimate={isEstimate}
          isTotal
        />
      </Card>
      <AgencyPriceNotice judgement={judgement} />
    </Section>
  );
}
