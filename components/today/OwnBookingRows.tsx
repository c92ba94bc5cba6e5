import { t } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Checklist } from '@/hooks/useChecklist';
import { useChecklistActions } from '@/hooks/useChecklistActions';
import { useToday } from '@/hooks/useToday';
import type { Leg, Trip } from '@/models/trips/records';

import { LegBookingSheet } from './LegBookingSheet';

/** Rows for a ListCard: the leg's own time, seat and note and, from its day on, whether it has been ridden. */
export function OwnBookingRows({ trip, checklist, leg }: { trip: Trip; checklist: Checklist; leg: Leg }) {
  const { setRidden } = useChecklistActions(trip.id);
  const [isEditing, setIsEditing] = useState(false);
  const canBeRidden = leg.date <= useToday() || leg.isRidden;
  return (
    <>
      <ListRow icon={Clock} title={t`Time, seat and note`} subtitle={leg.note} onPress={() => setIsEditing(true)} />
      {canBeRidden && (
        <>
          <Divider />
          <SwitchRow
            label={t`Ridden`}
            value={leg.isRidden ?? false}
            onChange={(isRidden) => setRidden(checklist, leg, isRidden)}
          />
        </>
      )}
      {isEditing && <LegBookingSheet trip={trip} leg={leg} onClose={() => setIsEditing(false)} />}
    </>
  );
}
