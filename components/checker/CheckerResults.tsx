import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { NoSegmentsNotice } from '@/components/segments/NoSegmentsNotice';
import { RouteFilter } from '@/components/segments/RouteFilter';
import { SeatField } from '@/components/segments/SeatField';
import { SegmentCard } from '@/components/segments/SegmentCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Column, Row } from '@/components/ui/Layout';
import { IC_CARD_EXPLANATION } from '@/constants/terms';
import { DEFAULT_SEATS, SEATS } from '@/constants/tripOptions';
import { useRecentPairs } from '@/hooks/useRecentPairs';
import { useSegmentSearch } from '@/hooks/useSegmentSearch';
import { useToday } from '@/hooks/useToday';
import { useTrack } from '@/hooks/useTrack';
import type { Segment } from '@/models/segments/types';
import type { StationPair } from '@/models/store/types';

import { AddToTripButton } from './AddToTripButton';

export function CheckerResults({ fromStationId, toStationId }: StationPair) {
  const router = useRouter();
  const date = useToday();
  const track = useTrack();
  const { addRecentPair } = useRecentPairs();
  const [seat, setSeat] = useState(DEFAULT_SEATS.ordinary);
  const { search, filter } = useSegmentSearch({ fromStationId, toStationId, date, seat, passClass: 'ordinary' });

  const isFound = search?.kind === 'found';
  useEffect(() => {
    if (!isFound) return;
    addRecentPair({ fromStationId, toStationId });
    track({ name: 'card_checked' });
  }, [isFound, fromStationId, toStationId, addRecentPair, track]);

  if (!isFound) return search && <NoSegmentsNotice search={search} onReplaceStation={replaceStation} />;

  function replaceStation(stationId: string, newStationId: string) {
    router.setParams({ [stationId === fromStationId ? 'from' : 'to']: newStationId });
  }

  function openRide(segment: Segment) {
    router.navigate({ pathname: '/ride', params: { segmentId: segment.id, date, seat } });
  }

  const segments = search.choices.map((choice) => choice.segment);
  const offeredSeats = SEATS.filter((option) => segments.some((segment) => segment.seats.includes(option)));
  const pricedSeat = offeredSeats.includes(seat) ? seat : segments.find((segment) => segment.seat)?.seat;

  return (
    <>
      {pricedSeat && (
        <SeatField
          label="Seat on express and bullet trains"
          seats={offeredSeats}
          value={pricedSeat}
          onChange={setSeat}
        />
      )}
      <Column gap="sm">
        <Row justify="space-between" isWrapping>
          <Heading>Ways to go</Heading>
          <RouteFilter {...filter} />
        </Row>
        {search.choices.map(({ segment, tags }) => (
          <SegmentCard
            key={segment.id}
            segment={segment}
            tags={tags}
            onPress={() => openRide(segment)}
            footer={
              <>
                <Button variant="link" label="How to ride this" onPress={() => openRide(segment)} />
                <AddToTripButton segment={segment} />
              </>
            }
          />
        ))}
      </Column>
      <AppText variant="caption" isMuted>
        {`Fares are for one adult travelling today. “Pass” is the ordinary Japan Rail Pass. ${IC_CARD_EXPLANATION}`}
      </AppText>
    </>
  );
}
