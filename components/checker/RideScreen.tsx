import { useMemo } from 'react';
import * as v from 'valibot';

import { MissingScreen } from '@/components/navigation/MissingScreen';
import { SegmentChips } from '@/components/segments/SegmentChips';
import { formatJourneySummary } from '@/components/segments/segmentText';
import { RidePhrases } from '@/components/survival/RidePhrases';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { DEFAULT_SEATS, PASS_CLASSES, SEATS } from '@/constants/tripOptions';
import { useEngine } from '@/hooks/useEngine';
import { useToday } from '@/hooks/useToday';
import { travelDateSchema, tripInputSchema } from '@/models/store/inputSchemas';

import { FareBreakdown } from './FareBreakdown';
import { RideSteps } from './RideSteps';

const rideParamsSchema = v.object({
  segmentId: v.string(),
  date: v.optional(travelDateSchema),
  seat: v.optional(v.picklist(SEATS), DEFAULT_SEATS.ordinary),
  passClass: v.optional(v.picklist(PASS_CLASSES), 'ordinary'),
  adults: v.optional(v.pipe(v.unknown(), v.toNumber(), tripInputSchema.entries.adults), 1),
  children: v.optional(v.pipe(v.unknown(), v.toNumber(), tripInputSchema.entries.children), 0),
  infants: v.optional(v.pipe(v.unknown(), v.toNumber(), tripInputSchema.entries.infants), 0),
  seatedInfants: v.optional(v.pipe(v.unknown(), v.toNumber(), tripInputSchema.entries.seatedInfants), 0),
});

function RideDetails({ params }: { params: v.InferOutput<typeof rideParamsSchema> }) {
  const { getSegment, getStation } = useEngine();
  const today = useToday();
  const { segmentId, date = today, seat, passClass, ...party } = params;
  const [segment, childSegment] = useMemo(
    () => (['adult', 'child'] as const).map((traveller) => getSegment(segmentId, { date, seat, passClass, traveller })),
    [getSegment, segmentId, date, seat, passClass],
  );
  if (!segment || !childSegment) {
    return (
      <MissingScreen
        title="This route isn’t in Tabifare"
        message="Look the two stations up again in the Card checker."
      />
    );
  }

  const from = getStation(segment.fromStationId);
  const to = getStation(segment.toStationId);
  return (
    <Screen title="How to ride this">
      <Column gap="sm">
        <Column>
          <Heading variant="title">{`${from.nameEn} to ${to.nameEn}`}</Heading>
          <AppText isMuted>{`About ${formatJourneySummary(segment)}`}</AppText>
        </Column>
        <SegmentChips chips={segment.chips} />
      </Column>
      <RideSteps key={segment.id} segment={segment} />
      {segment.mode !== 'walk' && <FareBreakdown segment={segment} childSegment={childSegment} party={party} />}
      <RidePhrases segment={segment} {...party} />
    </Screen>
  );
}

/** `params` are a link's parameters, not yet validated. */
export function RideScreen({ params }: { params: unknown }) {
  const result = v.safeParse(rideParamsSchema, params);
  if (result.success) return <RideDetails params={result.output} />;
  return (
    <MissingScreen
      title="This link doesn’t describe a ride"
      message="Open the ride again from the Card checker or from your trip."
    />
  );
}
