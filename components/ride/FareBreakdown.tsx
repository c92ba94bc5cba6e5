import { t } from '@lingui/core/macro';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { AmountRow } from '@/components/verdict/AmountRow';
import { formatEstimateReason, formatFareLabel } from '@/components/wording/fareText';
import { explainSeat } from '@/components/wording/termText';
import type { Charge, EvaluatedRouteLeg } from '@/models/trips/evaluation/types';
import { getLocalName } from '@/utils/i18n';
import { formatFare, formatYen } from '@/utils/money';
import { joinSentences } from '@/utils/sentences';

import { formatItems } from './ticketText';

function formatChargeHint({ payment, adultYen, childYen, ...charge }: Charge): string {
  const from = getLocalName(charge.from);
  const to = getLocalName(charge.to);
  const icFare = payment.kind === 'ic' && payment.adultIcYen !== adultYen && formatYen(payment.adultIcYen);
  const childFare = childYen !== null && formatYen(childYen);
  return [t`${from} to ${to}`, icFare && t`${icFare} by IC card`, childFare && t`${childFare} for a child`]
    .filter(Boolean)
    .join(' · ');
}

/** What is left to pay on `leg`, at paper prices. */
export function FareBreakdown({ leg }: { leg: EvaluatedRouteLeg }) {
  const { charges, segment, purchases, adultOwedYen, owedYen } = leg;
  const reasons = [...new Set(charges.flatMap(({ estimateReasons }) => estimateReasons).map(formatEstimateReason))];
  const isEstimate = reasons.length > 0;
  const items = formatItems(purchases);
  const fullFare = formatFare(segment.totalYen, segment.estimateReasons.length > 0);
  const hasTotals = charges.length !== 1 || owedYen !== adultOwedYen;
  return (
    <>
      <Card>
        {charges.map((charge, index) => (
          <AmountRow
            key={index}
            label={formatFareLabel(charge.label)}
            hint={formatChargeHint(charge)}
            yen={charge.adultYen}
            isEstimate={charge.estimateReasons.length > 0}
          />
        ))}
        {hasTotals && charges.length > 0 && <Divider />}
        {hasTotals && <AmountRow isTotal label={t`One adult`} yen={adultOwedYen} isEstimate={isEstimate} />}
        {owedYen !== adultOwedYen && (
          <AmountRow isTotal label={t`Your whole party`} yen={owedYen} isEstimate={isEstimate} />
        )}
      </Card>
      {purchases.length > 0 && <AppText>{t`Without ${items}, one adult pays ${fullFare}.`}</AppText>}
      {segment.seat && <AppText>{explainSeat(segment.seat)}</AppText>}
      {isEstimate && <Notice tone="neutral" title={t`Why “about”?`} message={joinSentences(...reasons)} />}
    </>
  );
}
