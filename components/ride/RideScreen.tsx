import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import * as v from 'valibot';

import { MissingScreen, MissingTripScreen } from '@/components/navigation/MissingScreen';
import { DEFAULT_SEATS, SEATS } from '@/constants/tripOptions';
import { useEngine } from '@/hooks/useEngine';
import { useIsStoreTemporary } from '@/hooks/useIsStoreTemporary';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useTrip } from '@/hooks/useTrip';
import { travelDateSchema, tripInputSchema } from '@/models/store/inputSchemas';

import { SegmentRide } from './SegmentRide';
import { TripRide } from './TripRide';

const legParamsSchema = v.object({ tripId: v.string(), legId: v.string() });

const segmentParamsSchema = v.object({
  segmentId: v.string(),
  /** Absent for today. */
  date: v.optional(travelDateSchema),
  seat: v.optional(v.picklist(SEATS), DEFAULT_SEATS.ordinary),
  adults: v.optional(v.pipe(v.unknown(), v.toNumber(), tripInputSchema.entries.adults), 1),
  children: v.optional(v.pipe(v.unknown(), v.toNumber(), tripInputSchema.entries.children), 0),
  infants: v.optional(v.pipe(v.unknown(), v.toNumber(), tripInputSchema.entries.infants), 0),
  seatedInfants: v.optional(v.pipe(v.unknown(), v.toNumber(), tripInputSchema.entries.seatedInfants), 0),
});

function LinkedLeg({ tripId, legId }: v.InferOutput<typeof legParamsSchema>) {
  const trip = useTrip(tripId);
  const isStoreTemporary = useIsStoreTemporary();
  if (trip) return <TripRide key={legId} trip={trip} legId={legId} />;
  if (!isStoreTemporary) return <MissingTripScreen />;
  return (
    <MissingScreen
      title={t`Your trips can’t be opened just now`}
      message={t`The Card checker still works: look the two stations up there.`}
    />
  );
}

function LinkedSegment(params: v.InferOutput<typeof segmentParamsSchema>) {
  const { getSegment } = useEngine();
  const { settings, updateSettings } = useSettings();
  const today = useToday();
  const { segmentId, date = today, seat, ...party } = params;
  const segment = useMemo(
    () => getSegment(segmentId, { date, seat, traveller: 'adult' }),
    [getSegment, segmentId, date, seat],
  );
  if (!segment) {
    return (
      <MissingScreen
        title={t`This route isn’t in Tabifare`}
        message={t`Look the two stations up again in the Card checker.`}
      />
    );
  }
  return (
    <SegmentRide
      key={segmentId}
      segment={segment}
      party={party}
      choice={settings.passChoice}
      onChoiceChange={(passChoice) => updateSettings({ passChoice })}
    />
  );
}

/** `params` are a link's parameters, not yet validated. They name a trip's leg or a segment. */
export function RideScreen({ params }: { params: unknown }) {
  const result = v.safeParse(v.union([legParamsSchema, segmentParamsSchema]), params);
  if (result.success) {
    return 'legId' in result.output ? <LinkedLeg {...result.output} /> : <LinkedSegment {...result.output} />;
  }
  return (
    <MissingScreen
      title={t`This link doesn’t describe a ride`}
      message={t`Open the ride again from the Card checker or from your trip.`}
    />
  );
}
