import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { MissingScreen } from '@/components/navigation/MissingScreen';
import { OwnBookingRows } from '@/components/today/OwnBookingRows';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { describeRefusalReason } from '@/components/wording/chipText';
import { type Checklist, useChecklist } from '@/hooks/useChecklist';
import { useChecklistActions } from '@/hooks/useChecklistActions';
import type { FollowedPlan } from '@/hooks/useFollowedPlan';
import { useLegs } from '@/hooks/useLegs';
import { useTripGuide } from '@/hooks/useTripGuide';
import type { PassChoice } from '@/models/store/types';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';
import { joinSentences } from '@/utils/sentences';

import { formatPassRefusal } from './coverageText';
import { PassRow } from './PassRow';
import { RideGuideScreen } from './RideGuideScreen';
import { SegmentRide } from './SegmentRide';

const PLAN_CHOICE: PassChoice = { kind: 'from_trips' };

function describeSource({ source }: FollowedPlan) {
  switch (source) {
    case 'in_use':
      return { title: t`Following your plan` };
    case 'recommended':
      return { title: t`Following the recommended plan`, subtitle: t`You haven’t chosen a plan for this trip yet.` };
    case 'bought_only':
      return { title: t`Following what you have bought`, subtitle: t`Tabifare has no plan for this trip.` };
  }
}

function describeCover(leg: EvaluatedLeg) {
  const isOutsideWindow = leg.purchases.length === 0 && leg.chips.some(({ kind }) => kind === 'outside_window');
  const note = joinSentences(
    isOutsideWindow ? describeRefusalReason('outside_days') : formatPassRefusal(leg),
    leg.kind === 'route' && leg.reroute && t`The plan takes this way in place of the one you chose.`,
  );
  return { chips: leg.planChips, note };
}

interface PlannedRideProps {
  trip: Trip;
  leg: Leg;
  checklist: Checklist;
  legIndex: number;
}

function PlannedRide({ trip, leg, checklist, legIndex }: PlannedRideProps) {
  const router = useRouter();
  // A remembered choice would let a leg disagree with its trip's plan unnoticed, so this one lasts for the visit only.
  const [choice, setChoice] = useState(PLAN_CHOICE);
  const guide = useTripGuide(trip, checklist, legIndex);
  const { reserveSeat } = useChecklistActions(trip.id);

  if (choice.kind === 'from_trips' || guide.leg.kind !== 'route') {
    const passRow = <PassRow {...describeSource(checklist)} choice={choice} onChange={setChoice} />;
    return (
      <RideGuideScreen
        guide={guide}
        describeCover={describeCover}
        passRow={passRow}
        legRows={<OwnBookingRows trip={trip} checklist={checklist} leg={leg} />}
        onReserveSeat={() => reserveSeat(leg)}
      />
    );
  }
  const notice = (
    <Notice
      tone="caution"
      message={t`These steps no longer follow the trip’s plan. If you hold a different pass, add it to the plan, and every leg will use it.`}
      action={{
        label: t`Open the plan`,
        onPress: () => router.navigate({ pathname: '/trips/[tripId]/plan', params: { tripId: trip.id } }),
      }}
    />
  );
  const segment = guide.leg.reroute?.ownSegment ?? guide.leg.segment;
  return <SegmentRide segment={segment} party={trip} choice={choice} onChoiceChange={setChoice} notice={notice} />;
}

/** How to ride one leg of `trip`, by the plan that the trip follows. */
export function TripRide({ trip, legId }: { trip: Trip; legId: string }) {
  const leg = useLegs(trip.id).find(({ id }) => id === legId);
  const checklist = useChecklist(trip);
  if (!leg) {
    return <MissingScreen title={t`This leg is no longer here`} message={t`It was deleted from the trip.`} />;
  }
  const legIndex = checklist?.plan.legs.findIndex((evaluatedLeg) => evaluatedLeg.leg.id === legId) ?? -1;
  if (checklist && legIndex >= 0)
    return <PlannedRide trip={trip} leg={leg} checklist={checklist} legIndex={legIndex} />;
  return (
    <Screen title={t`How to ride this`}>
      <LoadingState message={t`Working out what pays for this leg…`} />
    </Screen>
  );
}
