import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Section } from '@/components/ui/Section';
import { formatEstimateReason } from '@/components/wording/fareText';
import { useLocale } from '@/hooks/useLocale';
import type { JudgedTrip } from '@/models/trips/verdict/types';
import { formatYen } from '@/utils/money';

import { AmountRow } from './AmountRow';

export const VerdictSums = memo(function VerdictSums({ assessment }: { assessment: JudgedTrip }) {
  useLocale();
  const { verdict, agencyVerdict, singleFares, nationalPass } = assessment;
  const { payPerRideYen, passPriceYen, uncoveredYen, savingYen } = verdict;
  const reasons = new Set([...singleFares.estimateReasons, ...nationalPass.estimateReasons].map(formatEstimateReason));
  const areFaresEstimated = singleFares.estimateReasons.length > 0;
  const agencyPrice = formatYen(agencyVerdict.passPriceYen);
  return (
    <Section title={t`The sums`} hint={t`A difference within 5% of the fares is a close call.`}>
      <Card>
        <AmountRow
          label={t`Total fares`}
          hint={t`A paper ticket for every leg`}
          yen={payPerRideYen}
          isEstimate={areFaresEstimated}
        />
        <Divider />
        <AmountRow
          label={t`Pass price`}
          hint={t`On the official site. Travel agents charge ${agencyPrice}.`}
          yen={passPriceYen}
          isEstimate={nationalPass.purchases.some(({ price }) => price.estimateReasons.length > 0)}
        />
        <AmountRow
          label={t`Not covered by the pass`}
          hint={t`You would still pay this`}
          yen={uncoveredYen}
          isEstimate={areFaresEstimated && uncoveredYen > 0}
        />
        <Divider />
        <AmountRow
          label={t`Difference`}
          hint={savingYen >= 0 ? t`Saved with the pass` : t`Saved by paying per ride`}
          yen={Math.abs(savingYen)}
          isEstimate={reasons.size > 0}
          isTotal
        />
        {reasons.size > 0 && (
          <Disclosure label={t`Why “about”?`}>
            {[...reasons].map((reason) => (
              <AppText key={reason} variant="caption">
                {reason}
              </AppText>
            ))}
          </Disclosure>
        )}
      </Card>
    </Section>
  );
});
