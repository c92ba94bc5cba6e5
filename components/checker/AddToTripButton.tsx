import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useIsStoreTemporary } from '@/hooks/useIsStoreTemporary';
import type { PlacePair } from '@/hooks/useSegmentSearch';
import { useTrips } from '@/hooks/useTrips';
import type { Segment } from '@/models/segments/types';
import { formatDate, type IsoDate } from '@/utils/dates';

function formatStartDate(startDate: IsoDate): string {
  const day = formatDate(startDate, 'full');
  return t`Starts ${day}`;
}

/** Opens the leg editor with `segment` chosen, in an existing trip or by way of a new one. */
export function AddToTripButton({ segment, ...places }: PlacePair & { segment: Segment }) {
  const router = useRouter();
  const trips = useTrips();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (useIsStoreTemporary()) return null;

  const legParams = {
    ...places,
    from: segment.fromStationId,
    to: segment.toStationId,
    segmentId: segment.id,
    seat: segment.seat ?? undefined,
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
        label={t`Add to trip`}
        onPress={trips.length === 0 ? openNewTrip : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t`Add to which trip?`} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {trips.map((trip) => (
              <ListRow
                key={trip.id}
                title={trip.name}
                subtitle={formatStartDate(trip.startDate)}
                onPress={() => openLegEditor(trip.id)}
              />
            ))}
          </ListCard>
          <Button variant="secondary" icon={Plus} label={t`New trip`} onPress={openNewTrip} />
        </Sheet>
      )}
    </>
  );
}
