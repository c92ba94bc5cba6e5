import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { LegBooking } from '@/components/legs/LegBooking';
import { formatLegName } from '@/components/legs/legText';
import { CheckNotes } from '@/components/ride/CheckNotes';
import { formatDoorText, formatDoorTitle, formatGateText, formatGateTitle } from '@/components/ride/checkText';
import { ExcludedServicesNotice } from '@/components/ride/RideRow';
import { formatTicket } from '@/components/ride/ticketText';
import { LineStrip } from '@/components/segments/LineStrip';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { formatClosure } from '@/components/wording/closureText';
import { space } from '@/constants/theme';
import type { Checklist } from '@/hooks/useChecklist';
import { useEngine } from '@/hooks/useEngine';
import { useLegActions } from '@/hooks/useLegActions';
import { useTheme } from '@/hooks/useTheme';
import { useTripGuide } from '@/hooks/useTripGuide';
import type { LegGuide } from '@/models/guidance/types';
import type { Segment } from '@/models/segments/types';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';

import { describeDirectFrequency, describeFrequency } from './todayText';

function Trains({ segment }: { segment: Segment }) {
  const engine = useEngine();
  const vehicle = engine.findMainVehicle(segment);
  return (
    <Column>
      <LineStrip steps={segment.steps} />
      {segment.closure ? (
        <Notice tone="caution" message={formatClosure(segment.closure)} />
      ) : (
        vehicle && (
          <AppText variant="caption" isMuted>
            {segment.route.rides.length === 1
              ? describeDirectFrequency(engine.getVehicleFrequency(vehicle))
              : describeFrequency(vehicle, engine.getVehicleFrequency(vehicle))}
          </AppText>
        )
      )}
    </Column>
  );
}

function FirstCheck({ guide }: { guide: LegGuide }) {
  const firstCheck = useEngine().findFirstCheck(guide);
  if (!firstCheck) return null;
  const { step: check, ticketsToBuy } = firstCheck;
  return (
    <>
      {ticketsToBuy.length > 0 && (
        <Column gap="xxs">
          <AppText variant="label">{t`Buy the tickets`}</AppText>
          {ticketsToBuy.map((ticket, index) => (
            <AppText key={index}>{formatTicket(ticket)}</AppText>
          ))}
        </Column>
      )}
      <Column gap="xxs">
        <AppText variant="label">{check.kind === 'gate' ? formatGateTitle(check) : formatDoorTitle(check)}</AppText>
        <AppText>{check.kind === 'gate' ? formatGateText(check) : formatDoorText(check)}</AppText>
        <CheckNotes notes={check.notes} />
      </Column>
    </>
  );
}

interface NextRideProps {
  trip: Trip;
  checklist: Checklist;
  evaluatedLeg: EvaluatedLeg<Leg>;
}

/** The train to take and what goes in its first gate. A tap opens all of its steps. */
export function NextRide({ trip, checklist, evaluatedLeg }: NextRideProps) {
  const theme = useTheme();
  const { openRideGuide } = useLegActions(trip.id);
  const guide = useTripGuide(trip, checklist, checklist.plan.legs.indexOf(evaluatedLeg));
  const restrictedRide = guide.steps
    .filter((step) => step.kind === 'ride')
    .find((step) => step.excludedServices.length > 0);
  const { leg } = evaluatedLeg;
  return (
    <Touchable onPress={() => openRideGuide(leg)} style={styles.ride}>
      <Row>
        <Column isFlexible>
          <AppText variant="small" isMuted>{t`Next ride`}</AppText>
          <AppText variant="title">{formatLegName(useEngine(), leg)}</AppText>
        </Column>
        <Icon glyph={ChevronRight} color={theme.inkMuted} />
      </Row>
      <LegBooking leg={leg} />
      {evaluatedLeg.kind === 'route' && <Trains segment={evaluatedLeg.segment} />}
      <FirstCheck guide={guide} />
      {restrictedRide && <ExcludedServicesNotice excludedServices={restrictedRide.excludedServices} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ride: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
