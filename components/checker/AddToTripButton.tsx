import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useTrips } from '@/hooks/useTrips';
import type { Segment } from '@/models/segments/types';
import { formatDate } from '@/utils/dates';

/** Opens the leg editor with `segment` chosen, in an existing trip or by way of a new one. */
export function AddToTripButton({ segment }: { segment: Segment }) {
  const router = useRouter();
  const trips = useTrips();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const legParams = {
    from: segment.fromStationId,
    to: segment.toStationId,
    segmentId: segment.id,
    seat: segment.options.seat,
  };

  function openNewTrip() {
    setIsSheetOpen(false);
    router.navigate({ pathname: '/trips/new', params: legParams });
  }

  function openLegEditor(tripId: string) {
    setIsSheetOpen(false);
    router.navigate({ pathname: '/trips/[tripId]/legs/new', params: { tripId, ...legParams } });
  }

  return (
    <>
      <Button
        variant="link"
        icon={Plus}
        label="Add to trip"
        onPress={trips.length === 0 ? openNewTrip : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Add to which trip?" onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {trips.map((trip) => (
              <ListRow
                key={trip.id}
                title={trip.name}
                subtitle={`Starts ${formatDate(trip.startDate, 'full')}`}
                onPress={() => openLegEditor(trip.id)}
              />
            ))}
          </ListCard>
          <Button variant="secondary" icon={Plus} label="New trip" onPress={openNewTrip} />
        </Sheet>
      )}
    </>
  );
}
