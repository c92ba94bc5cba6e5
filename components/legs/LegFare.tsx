import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { FareText } from '@/components/segments/FareText';
import { formatJourneySummary } from '@/components/segments/segmentText';
import { HomeAmount } from '@/components/settings/HomeAmount';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { formatSeat } from '@/components/wording/termText';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import { formatFare } from '@/utils/money';

import { listOwnEstimateReasons } from './legSummaryText';

function AdultFare({ evaluatedLeg }: { evaluatedLeg: EvaluatedLeg }) {
  const { adultOwedYen, purchases } = evaluatedLeg;
  const estimateReasons = listOwnEstimateReasons(evaluatedLeg);
  if (purchases.length > 0) {
    const amount = formatFare(adultOwedYen, estimateReasons.length > 0);
    return (
      <AppText variant="bodyStrong">{adultOwedYen === 0 ? t`Nothing more to pay` : t`${amount} more to pay`}</AppText>
    );
  }
  const icYen = evaluatedLeg.kind === 'route' ? evaluatedLeg.segment.icTotalYen : null;
  return <FareText isStatic yen={adultOwedYen} icYen={icYen} estimateReasons={estimateReasons} />;
}

/** What is left to pay on a leg, for one adult and for the party, beside its seat and time. */
export function LegFare({ evaluatedLeg }: { evaluatedLeg: EvaluatedLeg }) {
  const { leg, owedYen, adultOwedYen } = evaluatedLeg;
  const segment = evaluatedLeg.kind === 'route' ? evaluatedLeg.segment : null;
  const amount = formatFare(owedYen, listOwnEstimateReasons(evaluatedLeg).length > 0);
  const details = [
    leg.isReturn && t`Return`,
    segment?.mode === 'ferry' && t`Ferry`,
    segment?.seat && formatSeat(segment.seat),
    segment && formatJourneySummary(segment),
  ];
  return (
    <>
      <Row justify="space-between" isWrapping style={styles.figures}>
        <AdultFare evaluatedLeg={evaluatedLeg} />
        <AppText variant="caption" isMuted>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Row>
      {owedYen !== adultOwedYen && (
        <Row isWrapping style={styles.figures}>
          <AppText variant="caption">{t`${amount} for all of you`}</AppText>
          <HomeAmount yen={owedYen} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: 0 },
});
