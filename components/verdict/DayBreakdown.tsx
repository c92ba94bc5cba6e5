import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { formatLegName, formatTripDay } from '@/components/legs/legText';
import { SegmentChips } from '@/components/segments/SegmentChips';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Row } from '@/components/ui/Layout';
import { useEngine } from '@/hooks/useEngine';
import { useLocale } from '@/hooks/useLocale';
import type { LegDraft, TripSettings } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';
import { formatYen } from '@/utils/money';
import { getPassWindow, isInWindow } from '@/utils/tripDates';

import { AmountRow } from './AmountRow';

/** What the party pays for a leg in each of the verdict's two plans. */
export interface ComparedLeg {
  leg: LegDraft;
  fareYen: number;
  uncoveredYen: number;
}

interface DayBreakdownProps {
  settings: TripSettings;
  date: IsoDate;
  legs: readonly ComparedLeg[];
}

function describeCoverage({ fareYen, uncoveredYen }: ComparedLeg): string {
  const amount = formatYen(uncoveredYen);
  if (fareYen === 0) return t`Nothing to pay`;
  if (uncoveredYen === 0) return t`Free with the pass`;
  return uncoveredYen === fareYen ? t`Paid in full, even with the pass` : t`${amount} to pay with the pass`;
}

function ComparedLegRow({ comparedLeg }: { comparedLeg: ComparedLeg }) {
  const { leg, fareYen } = comparedLeg;
  const name = formatLegName(useEngine(), leg);
  if (leg.kind === 'own_fare' && leg.fareYen === null) return <AppText isMuted>{t`${name}: no fare entered`}</AppText>;
  return <AmountRow label={name} hint={describeCoverage(comparedLeg)} yen={fareYen} />;
}

export const DayBreakdown = memo(function DayBreakdown({ settings, date, legs }: DayBreakdownProps) {
  useLocale();
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Heading level={3} variant="label" isMuted>
          {formatTripDay(settings, date)}
        </Heading>
        {!isInWindow(getPassWindow(settings), date) && <SegmentChips chips={[{ kind: 'outside_window' }]} />}
      </Row>
      {legs.map((leg, index) => (
        <ComparedLegRow key={index} comparedLeg={leg} />
      ))}
    </Card>
  );
});
