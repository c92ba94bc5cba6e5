import { weakMapMemoize } from '@reduxjs/toolkit';

import { formatPassRefusal, formatStillToPay } from '@/components/ride/coverageText';
import { AppText } from '@/components/ui/AppText';
import { formatPaymentReason } from '@/components/wording/paymentText';
import { type Engine, useEngine } from '@/hooks/useEngine';
import type { Segment } from '@/models/segments/types';

import { SegmentChips } from './SegmentChips';

const labelSegment = weakMapMemoize((engine: Engine, segment: Segment, ...passIds: string[]) =>
  engine.labelSegment(segment, passIds),
);

/** The chips of `segment` for a holder of `passIds`, and the reasons for them. */
export function SegmentLabels({ segment, passIds }: { segment: Segment; passIds: readonly string[] }) {
  const leg = labelSegment(useEngine(), segment, ...passIds);
  const notes = [formatPaymentReason(segment.payment), formatPassRefusal(leg), formatStillToPay(leg)];
  return (
    <>
      <SegmentChips chips={leg.chips} />
      {notes.filter(Boolean).map((note) => (
        <AppText key={note} variant="caption" isMuted>
          {note}
        </AppText>
      ))}
    </>
  );
}
