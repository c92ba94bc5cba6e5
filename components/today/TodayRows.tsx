import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChecklistLinkRow } from '@/components/checklist/ChecklistLinkRow';
import { ChecklistRows } from '@/components/checklist/ChecklistRows';
import { Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useBackgroundPricing } from '@/hooks/useBackgroundPricing';
import { useDeferredChecklist } from '@/hooks/useChecklist';
import { useEngine } from '@/hooks/useEngine';
import { useToday } from '@/hooks/useToday';
import type { TripWithLegs } from '@/models/store/types';
import type { Trip } from '@/models/trips/records';

import { DayRows } from './DayRows';
import { PendingDayRow, PendingItemRow } from './PendingRows';

function WithChecklistLink({ trip, children }: { trip: Trip; children: ReactNode }) {
  return (
    <>
      <View style={styles.rows}>{children}</View>
      <Divider />
      <ChecklistLinkRow trip={trip} />
    </>
  );
}

/** The day of a trip that is under way. */
export function TodayRows({ trip, legs }: TripWithLegs) {
  useBackgroundPricing(legs, trip);
  const checklist = useDeferredChecklist(trip);
  return (
    <WithChecklistLink trip={trip}>
      {checklist ? <DayRows trip={trip} checklist={checklist} /> : <PendingDayRow />}
    </WithChecklistLink>
  );
}

function NextItemRow({ trip }: { trip: Trip }) {
  const { findNextItem } = useEngine();
  const today = useToday();
  const checklist = useDeferredChecklist(trip);
  if (!checklist) return <PendingItemRow />;
  const nextItem = findNextItem(checklist.items, today);
  if (!nextItem) return <ListRow icon={Check} title={t`You are ready to go`} />;
  return <ChecklistRows trip={trip} items={[nextItem]} offersUndo />;
}

/** The next checklist item of a trip that is still to come. */
export function NextItemRows({ trip, legs }: TripWithLegs) {
  useBackgroundPricing(legs, trip);
  return (
    <WithChecklistLink trip={trip}>
      <NextItemRow trip={trip} />
    </WithChecklistLink>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, justifyContent: 'center' },
});
