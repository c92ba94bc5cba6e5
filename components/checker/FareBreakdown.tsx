import { Card, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { AmountRow } from '@/components/verdict/AmountRow';
import { formatEstimateReason, formatFareLabel } from '@/components/wording/fareText';
import { SEAT_EXPLANATIONS } from '@/constants/terms';
import type { Segment } from '@/models/segments/types';
import type { Party } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';
import { joinSentences } from '@/utils/sentences';

interface FareBreakdownProps {
  /** Priced for one adult. */
  segment: Segment;
  childSegment: Segment;
  party: Party;
}

export function FareBreakdown({ segment, childSegment, party }: FareBreakdownProps) {
  const { fareParts, totalYen, icTotalYen, estimateReasons, passEstimateReasons, seat, options } = segment;
  const isEstimate = estimateReasons.length > 0;
  const childReasons = party.children > 0 ? childSegment.estimateReasons : [];
  const reasons = [...new Set([...estimateReasons, ...passEstimateReasons, ...childReasons].map(formatEstimateReason))];
  const travellerCount = party.adults + party.children;
  const hint = joinSentences(`On ${formatDate(options.date, 'full')}.`, seat && SEAT_EXPLANATIONS[seat]);
  return (
    <Section title="The fare" hint={hint}>
      <Card>
        {fareParts.map((part, index) => (
          <AmountRow
            key={index}
            label={formatFareLabel(part.label)}
            yen={part.yen}
            isEstimate={part.estimateReasons.length > 0}
          />
        ))}
        <Divider />
        <AmountRow isTotal label="One adult" yen={totalYen} isEstimate={isEstimate} />
        {icTotalYen !== null && icTotalYen !== totalYen && (
          <AmountRow label="One adult by IC card" yen={icTotalYen} isEstimate={isEstimate} />
        )}
        {segment.passCoverage !== 'not_covered' && (
          <AmountRow
            label="One adult with the pass"
            yen={segment.passOwedYen}
            isEstimate={passEstimateReasons.length > 0}
          />
        )}
        {party.children > 0 && (
          <AmountRow label="One child (6 to 11)" yen={childSegment.totalYen} isEstimate={childReasons.length > 0} />
        )}
        {travellerCount > 1 && (
          <AmountRow
            isTotal
            label={`Tickets for ${travellerCount} travellers`}
            yen={party.adults * totalYen + party.children * childSegment.totalYen}
            isEstimate={isEstimate || childReasons.length > 0}
          />
        )}
      </Card>
      {reasons.length > 0 && <Notice tone="neutral" title="Why “about”?" message={reasons.join(' ')} />}
    </Section>
  );
}
