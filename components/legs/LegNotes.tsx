import { t } from '@lingui/core/macro';

import { formatRideNames } from '@/components/plan/planText';
import { describeLastStretch } from '@/components/stations/LastStretchNotice';
import { AppText } from '@/components/ui/AppText';
import { describeRefusalReason, formatChip } from '@/components/wording/chipText';
import { formatFareLabel } from '@/components/wording/fareText';
import { type Engine, useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import type { EvaluatedLeg, EvaluatedRouteLeg, LegChip } from '@/models/trips/evaluation/types';
import { formatYen } from '@/utils/money';

interface LegNotesProps {
  evaluatedLeg: EvaluatedLeg;
  chips: readonly LegChip[];
  bestLeg: EvaluatedLeg | undefined;
}

/** Itemises what a purchase leaves one adult to pay, such as the Miyajima tax. */
function listOwedItems({ purchases, charges }: EvaluatedRouteLeg, isTotalShown: boolean): string[] {
  if (purchases.length === 0) return [];
  const isAmountShown = isTotalShown && charges.length === 1;
  return charges.map(({ label, adultYen }) => {
    const charge = formatFareLabel(label);
    const amount = formatYen(adultYen);
    return isAmountShown ? t`Still to pay: ${charge}` : t`Still to pay: ${charge} (${amount})`;
  });
}

function listLastStretchNotes(engine: Engine, { leg, segment }: EvaluatedRouteLeg): string[] {
  return [
    engine.findLastStretch({ stationId: segment.fromStationId, placeId: leg.fromPlaceId }),
    engine.findLastStretch({ stationId: segment.toStationId, placeId: leg.toPlaceId }),
  ].flatMap((lastStretch) => (lastStretch ? describeLastStretch(lastStretch) : []));
}

/** Names the purchases that pay for a leg, with what they leave to pay. Returns '' for a leg on single fares. */
function formatPayers({ planChips }: EvaluatedLeg): string {
  return planChips.flatMap((chip) => (chip.kind === 'paid_by' ? formatChip(chip) : [])).join(' + ');
}

/** Returns null where the best plan rides and pays as `nationalPassLeg`, which the leg's chips describe. */
function describeBestLeg(bestLeg: EvaluatedLeg, nationalPassLeg: EvaluatedLeg): string | null {
  const payer = formatPayers(bestLeg);
  if (bestLeg.kind === 'route' && bestLeg.reroute) {
    const rides = formatRideNames(bestLeg.segment);
    return payer ? t`Best plan: take ${rides}, on ${payer}` : t`Best plan: take ${rides}, on a single fare`;
  }
  if (payer === formatPayers(nationalPassLeg)) return null;
  return payer ? t`Best plan: ${payer}` : t`Best plan: pay the single fare`;
}

/** The lines under a leg's chips, which explain them. */
export function LegNotes({ evaluatedLeg, chips, bestLeg }: LegNotesProps) {
  const engine = useEngine();
  const { ink } = useTheme().tones.positive;
  if (evaluatedLeg.kind !== 'route') return null;

  const bestLegNote = bestLeg && describeBestLeg(bestLeg, evaluatedLeg);
  const notes = [
    ...chips.flatMap((chip) => (chip.kind === 'not_covered' ? describeRefusalReason(chip.reason) : [])),
    ...listOwedItems(
      evaluatedLeg,
      chips.some(({ kind }) => kind === 'paid_by'),
    ),
    ...listLastStretchNotes(engine, evaluatedLeg),
  ];
  return (
    <>
      {notes.length > 0 && (
        <AppText variant="caption" isMuted>
          {notes.join('\n')}
        </AppText>
      )}
      {bestLegNote ? (
        <AppText variant="label" color={ink}>
          {bestLegNote}
        </AppText>
      ) : null}
    </>
  );
}
