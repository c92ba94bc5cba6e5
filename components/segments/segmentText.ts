import type { Segment } from '@/models/segments/types';
import { formatCount, formatMinutes } from '@/utils/text';

/** Formats a segment's duration and changes: "2 h 40 min · 1 change". */
export function formatJourneySummary({ route }: Segment): string {
  const trainCount = route.rides.filter((ride) => !ride.isThrough).length;
  const duration = formatMinutes(route.minutes);
  if (trainCount === 0) return `${duration} on foot`;
  return `${duration} · ${trainCount === 1 ? 'direct' : formatCount(trainCount - 1, 'change')}`;
}
