import { type ReactNode, useMemo } from 'react';

import { useEngine } from '@/hooks/useEngine';
import { useHeldPasses } from '@/hooks/useHeldPasses';
import { useSettings } from '@/hooks/useSettings';
import type { Segment } from '@/models/segments/types';
import type { PassChoice } from '@/models/store/types';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import type { Party } from '@/models/trips/records';

import { formatPassRefusal } from './coverageText';
import { HeldTicketNotice } from './HeldTicketNotice';
import { describeHeldPasses, PassRow } from './PassRow';
import { RideGuideScreen } from './RideGuideScreen';

interface SegmentRideProps {
  segment: Segment;
  party: Party;
  choice: PassChoice;
  onChoiceChange: (choice: PassChoice) => void;
  /** Replaces the warning about a ticket that a trip holds. */
  notice?: ReactNode;
}

/** How to ride `segment` with the pass that `choice` names, whatever any plan says. */
export function SegmentRide({ segment, party, choice, onChoiceChange, notice }: SegmentRideProps) {
  const { buildSegmentGuide, labelSegment } = useEngine();
  const { paysByIcCard } = useSettings().settings;
  const held = useHeldPasses(choice, segment.options.date);
  const guide = useMemo(
    () => buildSegmentGuide(segment, held.passIds, { party, paysByIcCard }),
    [buildSegmentGuide, segment, held, party, paysByIcCard],
  );

  function describeCover(leg: EvaluatedLeg) {
    if (leg.purchases.length > 0) return { chips: leg.planChips, note: null };
    const { chips } = leg.kind === 'route' ? labelSegment(leg.segment, held.chipPassIds) : leg;
    return { chips, note: formatPassRefusal({ chips }) };
  }

  return (
    <RideGuideScreen
      guide={guide}
      describeCover={describeCover}
      passRow={<PassRow {...describeHeldPasses(held, choice)} choice={choice} onChange={onChoiceChange} />}
      notice={notice ?? <HeldTicketNotice heldPurchases={held.heldPurchases} segment={segment} />}
    />
  );
}
