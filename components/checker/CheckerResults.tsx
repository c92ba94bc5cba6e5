import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { HeldTicketNotice } from '@/components/ride/HeldTicketNotice';
import { NoSegmentsNotice } from '@/components/segments/NoSegmentsNotice';
import { RouteFilter } from '@/components/segments/RouteFilter';
import { SeatField } from '@/components/segments/SeatField';
import { SegmentCard } from '@/components/segments/SegmentCard';
import { TravelHints } from '@/components/segments/TravelHints';
import { LastStretchNotice } from '@/components/stations/LastStretchNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Column, Row } from '@/components/ui/Layout';
import { explainIcCard } from '@/components/wording/termText';
import { DEFAULT_SEATS, SEATS } from '@/constants/tripOptions';
import { useEngine } from '@/hooks/useEngine';
import type { HeldPasses } from '@/hooks/useHeldPasses';
import { usePairState } from '@/hooks/usePairState';
import { useRecordRecentPair } from '@/hooks/useRecentPairs';
import { type PlacePair, useSegmentSearch } from '@/hooks/useSegmentSearch';
import { useTrack } from '@/hooks/useTrack';
import type { Segment } from '@/models/segments/types';
import type { StationPair } from '@/models/store/types';
import { formatDate, type IsoDate } from '@/utils/dates';
import { joinSentences } from '@/utils/sentences';

import { AddToTripButton } from './AddToTripButton';

interface CheckerResultsProps extends StationPair, PlacePair {
  date: IsoDate;
  held: HeldPasses;
}

export function CheckerResults({
  fromStationId,
  toStationId,
  fromPlaceId,
  toPlaceId,
  date,
  held,
}: CheckerResultsProps) {
  const router = useRouter();
  const track = useTrack();
  const { rankChoicesForPasses } = useEngine();
  const pair = { fromStationId, toStationId };
  const [seat, setSeat] = usePairState(pair, DEFAULT_SEATS.ordinary);
  const { search, query, filter } = useSegmentSearch({ ...pair, fromPlaceId, toPlaceId, date, seat });
  const choices = useMemo(() => {
    if (!query || search?.kind !== 'found') return [];
    return held.isUnknown ? search.choices : rankChoicesForPasses(search.choices, query, held.passes);
  }, [search, query, held, rankChoicesForPasses]);

  const isFound = choices.length > 0;
  useRecordRecentPair(pair, isFound);
  useEffect(() => {
    if (isFound) track({ name: 'card_checked' });
  }, [isFound, fromStationId, toStationId, track]);

  const travelHints = search && <TravelHints {...pair} date={date} search={search} />;
  if (!choices[0]) {
    return (
      <>
        {search && <NoSegmentsNotice search={search} />}
        {travelHints}
        {filter.value.kind !== 'all' && <RouteFilter {...filter} />}
      </>
    );
  }

  // The link names no date, so that the ride follows the clock too.
  function openRide(segment: Segment) {
    router.navigate({ pathname: '/ride', params: { segmentId: segment.id, seat } });
  }

  const segments = choices.map((choice) => choice.segment);
  const offeredSeats = SEATS.filter((option) => segments.some((segment) => segment.seats.includes(option)));
  const pricedSeat = offeredSeats.includes(seat) ? seat : segments.find((segment) => segment.seat)?.seat;
  const day = formatDate(date);

  return (
    <>
      <LastStretchNotice stationId={choices[0].segment.fromStationId} placeId={fromPlaceId} />
      <LastStretchNotice stationId={choices[0].segment.toStationId} placeId={toPlaceId} />
      <HeldTicketNotice heldPurchases={held.heldPurchases} segment={choices[0].segment} />
      {pricedSeat && (
        <SeatField
          label={t`Seat on express and bullet trains`}
          seats={offeredSeats}
          value={pricedSeat}
          onChange={setSeat}
        />
      )}
      <Column gap="sm">
        <Row justify="space-between" isWrapping>
          <Heading>{t`Ways to go`}</Heading>
          <RouteFilter {...filter} />
        </Row>
        {choices.map(({ segment, tags }) => (
          <SegmentCard
            key={segment.id}
            segment={segment}
            chosenEnds={pair}
            passIds={held.chipPassIds}
            tags={tags}
            onPress={() => openRide(segment)}
            footer={
              <>
                <Button variant="link" label={t`How to ride this`} onPress={() => openRide(segment)} />
                <AddToTripButton segment={segment} fromPlaceId={fromPlaceId} toPlaceId={toPlaceId} />
              </>
            }
          />
        ))}
      </Column>
      {travelHints}
      <AppText variant="caption" isMuted>
        {joinSentences(t`Fares are for one adult today, ${day} in Japan.`, explainIcCard())}
      </AppText>
    </>
  );
}
