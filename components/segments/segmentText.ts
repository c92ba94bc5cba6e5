import { t } from '@lingui/core/macro';

import { formatFareLabel } from '@/components/wording/fareText';
import type { Segment } from '@/models/segments/types';
import { formatFare } from '@/utils/money';
import { formatCount, formatMinutes } from '@/utils/text';

/** Formats a segment's duration and changes: "2 h 40 min · 1 change". */
export function formatJourneySummary({ route }: Segment): string {
  const trainCount = route.rides.filter((ride) => !ride.isThrough).length;
  const duration = formatMinutes(route.minutes);
  if (trainCount === 0) return `${duration} on foot`;
  return `${duration} · ${trainCount === 1 ? 'direct' : formatCount(trainCount - 1, 'change')}`;
}

export function formatPassNote({ passOwedParts }: Segment): string | null {
  if (passOwedParts.length === 0) return null;
  const charges = passOwedParts
    .map(
      ({ label, yen, estimateReasons }) => `${formatFareLabel(label)} (${formatFare(yen, estimateReasons.length > 0)})`,
    )
    .join('; ');
  return t`Pass holders still pay: ${charges}.`;
}
