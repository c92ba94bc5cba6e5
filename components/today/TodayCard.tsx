import { plural, t } from '@lingui/core/macro';

import { ChecklistLinkRow } from '@/components/checklist/ChecklistLinkRow';
import { ChecklistRows } from '@/components/checklist/ChecklistRows';
import { formatTripDay } from '@/components/legs/legText';
import { ListRow } from '@/components/ui/ListRow';
import { useBackgroundPricing } from '@/hooks/useBackgroundPricing';
import { useChecklist } from '@/hooks/useChecklist';
import { useEngine } from '@/hooks/useEngine';
import { useLegs } from '@/hooks/useLegs';
import { useToday } from '@/hooks/useToday';
import type { Trip } from '@/models/trips/records';
import { countDaysBetween } from '@/utils/dates';
import { getTravelDates } from '@/utils/tripDates';

import { CardFrame } from './CardFrame';
import { DayRows } from './DayRows';

/** Shows the day of a trip that is under way or, before the trip, its next checklist item. */
export function TodayCard({ trip }: { trip: Trip }) {
  const { findNextItem } = useEngine();
  const today = useToday();
  useBackgroundPricing(trip);
  const checklist = useChecklist(trip);
  const dayCount = countDaysBetween(today, getTravelDates(trip, useLegs(trip.id)).firstDate);
  const { name } = trip;
  if (dayCount <= 0) {
    return (
      <CardFrame title={t`Today`} caption={`${formatTripDay(trip, today)} · ${name}`}>
        {checklist ? <DayRows trip={trip} checklist={checklist} /> : <ListRow title={t`Working out today’s rides…`} />}
        <ChecklistLinkRow trip={trip} />
      </CardFrame>
    );
  }

  const nextItem = checklist && findNextItem(checklist.items, today);
  if (checklist && !nextItem) return null;
  return (
    <CardFrame
      title={t`Next to do`}
      caption={plural(dayCount, { 1: `${name} starts tomorrow`, other: `${name} starts in # days` })}
    >
      {nextItem ? (
        <ChecklistRows trip={trip} items={[nextItem]} offersUndo />
      ) : (
        <ListRow title={t`Working out what to buy and book…`} />
      )}
      <ChecklistLinkRow trip={trip} />
    </CardFrame>
  );
}
