import { t } from '@lingui/core/macro';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Footprints from 'lucide-react-native/icons/footprints';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { BookingNotes } from '@/components/checklist/BookingNotes';
import { LineStrip } from '@/components/segments/LineStrip';
import { SegmentChips } from '@/components/segments/SegmentChips';
import { LineSwatch } from '@/components/stations/LineSwatch';
import { SignName } from '@/components/stations/SignName';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { formatClosure } from '@/components/wording/closureText';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import type { EvaluatedLeg, EvaluatedRouteLeg, LegChip } from '@/models/trips/evaluation/types';
import type { Leg, LegDraft } from '@/models/trips/records';

import { LegBooking } from './LegBooking';
import { LegFare } from './LegFare';
import { LegNotes } from './LegNotes';
import { formatTransport } from './legSummaryText';
import { formatLegName, getLegEnds, type LegEnd } from './legText';

export interface LegSummaryProps {
  /** The leg in the plan in use or, without one, on the verdict's national pass. */
  evaluatedLeg: EvaluatedLeg<Leg>;
  /** The same leg on single fares, and in the best plan once that is found. Absent while a plan is in use. */
  singleFareLeg?: EvaluatedLeg;
  bestLeg?: EvaluatedLeg;
}

const EndName = memo(function EndName({ name, signName, isDestination }: LegEnd & { isDestination?: boolean }) {
  const theme = useTheme();
  const textAlign = isDestination ? 'right' : 'left';
  return (
    <Column style={styles.endpoint}>
      <Row gap="xs" justify={isDestination ? 'flex-end' : 'flex-start'}>
        {isDestination && <Icon glyph={ArrowRight} size={18} color={theme.inkMuted} />}
        <AppText variant="heading" style={{ textAlign }}>
          {name}
        </AppText>
      </Row>
      {signName && <SignName name={signName} style={{ textAlign }} />}
    </Column>
  );
});

/** The strip of a leg that has no route, and so no line colours. */
function PlainStrip({ label }: { label: string }) {
  return (
    <Column gap="xs">
      <LineSwatch color={useTheme().borderStrong} style={styles.plainBar} />
      <AppText variant="label">{label}</AppText>
    </Column>
  );
}

/** LegFare states the amount, just above the chips. */
const omitOwedAmount = (chip: LegChip): LegChip => (chip.kind === 'paid_by' ? { ...chip, owedYen: 0 } : chip);

function LegDetails({ evaluatedLeg, singleFareLeg, bestLeg }: LegSummaryProps) {
  if (evaluatedLeg.kind === 'unpriced') {
    return (
      <>
        <PlainStrip label={t`The route you saved has no fare on this date`} />
        <Badge tone="caution" icon={TriangleAlert} label={t`Choose a route again`} />
      </>
    );
  }
  if (evaluatedLeg.kind === 'own_fare' && evaluatedLeg.leg.fareYen === null) {
    return (
      <>
        {evaluatedLeg.leg.mode && <PlainStrip label={formatTransport(evaluatedLeg)} />}
        <Badge tone="caution" icon={PencilLine} label={t`Enter the fare`} />
      </>
    );
  }

  const chips = singleFareLeg ? evaluatedLeg.chips : evaluatedLeg.planChips.map(omitOwedAmount);
  if (evaluatedLeg.kind === 'route' && evaluatedLeg.parts.length === 0) return <SegmentChips chips={chips} />;
  return (
    <>
      {evaluatedLeg.kind === 'route' ? (
        <LineStrip steps={evaluatedLeg.segment.steps} />
      ) : (
        <PlainStrip label={formatTransport(evaluatedLeg)} />
      )}
      <LegFare evaluatedLeg={singleFareLeg ?? evaluatedLeg} />
      <SegmentChips chips={chips} />
      {evaluatedLeg.kind === 'route' && evaluatedLeg.segment.closure && (
        <Notice tone="caution" message={formatClosure(evaluatedLeg.segment.closure)} />
      )}
      <BookingNotes leg={evaluatedLeg.leg} />
      <LegNotes evaluatedLeg={evaluatedLeg} chips={chips} bestLeg={bestLeg} />
    </>
  );
}

function EndNames({ leg }: { leg: LegDraft }) {
  const { from, to } = getLegEnds(useEngine(), leg);
  return (
    <Row align="flex-start" isWrapping style={styles.ends}>
      <EndName {...from} />
      <EndName {...to} isDestination />
    </Row>
  );
}

/** Names the stations of a leg between places, unless they have the places' names. */
function StationNames({ evaluatedLeg: { leg, segment } }: { evaluatedLeg: EvaluatedRouteLeg }) {
  const engine = useEngine();
  const { fromStationId, toStationId } = segment;
  const stations = formatLegName(engine, {
    ...leg,
    fromStationId,
    toStationId,
    fromPlaceId: undefined,
    toPlaceId: undefined,
  });
  if (stations === formatLegName(engine, leg)) return null;
  return <AppText variant="caption" isMuted>{t`Stops: ${stations}`}</AppText>;
}

/** A ride inside a town has a smaller title than a long one. */
export function LegSummary(props: LegSummaryProps) {
  const engine = useEngine();
  const { leg } = props.evaluatedLeg;
  return (
    <Column gap="sm">
      {engine.isLocalLeg(props.evaluatedLeg) ? (
        <AppText variant="bodyStrong">{formatLegName(engine, leg)}</AppText>
      ) : (
        <EndNames leg={leg} />
      )}
      {props.evaluatedLeg.kind === 'route' && <StationNames evaluatedLeg={props.evaluatedLeg} />}
      <LegBooking leg={leg} />
      {engine.isSameStationWalk(leg) ? <Badge icon={Footprints} label={t`Walk`} /> : <LegDetails {...props} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  endpoint: { flexGrow: 1, maxWidth: '100%' },
  ends: { rowGap: 0 },
  plainBar: { height: space.sm },
});
