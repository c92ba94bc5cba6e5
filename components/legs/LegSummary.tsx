import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { FareText } from '@/components/segments/FareText';
import { LineStrip } from '@/components/segments/LineStrip';
import { SegmentChips } from '@/components/segments/SegmentChips';
import { formatJourneySummary, formatPassNote } from '@/components/segments/segmentText';
import { HomeAmount } from '@/components/settings/HomeAmount';
import { LineSwatch } from '@/components/stations/LineSwatch';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { space } from '@/constants/theme';
import { SEAT_LABELS } from '@/constants/tripOptions';
import { useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import type { Chip } from '@/models/segments/types';
import type { Endpoint, PricedLeg } from '@/models/trips/types';
import { formatFare } from '@/utils/money';

import type { AssessedLeg } from './legListItems';

function EndpointName({ endpoint, isDestination }: { endpoint: Endpoint; isDestination?: boolean }) {
  const theme = useTheme();
  const { findStation } = useEngine();
  const station = endpoint.stationId === null ? undefined : findStation(endpoint.stationId);
  const textAlign = isDestination ? 'right' : 'left';
  return (
    <Column style={styles.endpoint}>
      <Row gap="xs" justify={isDestination ? 'flex-end' : 'flex-start'}>
        {isDestination && <Icon glyph={ArrowRight} size={18} color={theme.inkMuted} />}
        <AppText variant="heading" style={{ textAlign }}>
          {endpoint.name}
        </AppText>
      </Row>
      {station && (
        <AppText variant="caption" isMuted isJapanese style={{ textAlign }}>
          {station.nameJa}
        </AppText>
      )}
    </Column>
  );
}

/** The strip of a leg that has no route, and so no line colours. */
function PlainStrip({ label }: { label: string }) {
  return (
    <Column gap="xs">
      <LineSwatch color={useTheme().borderStrong} style={styles.plainBar} />
      <AppText variant="label">{label}</AppText>
    </Column>
  );
}

function listChips({ leg, segment }: PricedLeg): readonly Chip[] {
  if (segment) return segment.chips;
  return leg.kind === 'own_fare' && leg.isCoveredByPass ? [{ kind: 'covered' }] : [{ kind: 'not_covered' }];
}

function PricedLegDetails({ pricedLeg }: { pricedLeg: PricedLeg }) {
  const { leg, segment, adultYen, partyYen } = pricedLeg;
  if (segment?.mode === 'walk') return <SegmentChips chips={segment.chips} />;

  const estimateReasons = segment?.estimateReasons ?? [];
  const details = [
    leg.isReturn && 'Return',
    segment?.mode === 'ferry' && 'Ferry',
    segment?.seat && SEAT_LABELS[segment.seat],
    segment && formatJourneySummary(segment),
  ];
  return (
    <>
      {segment ? <LineStrip steps={segment.steps} /> : <PlainStrip label="Fare entered by you" />}
      <Row justify="space-between" isWrapping style={styles.figures}>
        <FareText isStatic yen={adultYen} icYen={segment?.icTotalYen} estimateReasons={estimateReasons} />
        <AppText variant="caption" isMuted>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Row>
      {partyYen !== adultYen && (
        <Row isWrapping style={styles.figures}>
          <AppText variant="caption">{`${formatFare(partyYen, estimateReasons.length > 0)} for all of you`}</AppText>
          <HomeAmount yen={partyYen} />
        </Row>
      )}
      <SegmentChips chips={listChips(pricedLeg)} />
      {segment?.passOwedParts.length ? (
        <AppText variant="caption" isMuted>
          {formatPassNote(segment)}
        </AppText>
      ) : null}
    </>
  );
}

export function LegSummary({ assessedLeg, isInPassWindow }: { assessedLeg: AssessedLeg; isInPassWindow: boolean }) {
  return (
    <Column gap="sm">
      <Row align="flex-start" isWrapping style={styles.figures}>
        <EndpointName endpoint={assessedLeg.from} />
        <EndpointName endpoint={assessedLeg.to} isDestination />
      </Row>
      {assessedLeg.kind === 'priced' ? (
        <PricedLegDetails pricedLeg={assessedLeg} />
      ) : (
        <>
          <PlainStrip label="The route you saved is no longer on offer" />
          <Badge tone="caution" icon={TriangleAlert} label="Choose a route again" />
        </>
      )}
      {!isInPassWindow && <Badge tone="caution" icon={CalendarOff} label="Outside the pass window" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  endpoint: { flexGrow: 1, maxWidth: '100%' },
  figures: { rowGap: 0 },
  plainBar: { height: space.sm },
});
