import { plural, t } from '@lingui/core/macro';

import type { Segment, SegmentStep } from '@/models/segments/types';
import { getLocalName } from '@/utils/i18n';
import { formatMinutes } from '@/utils/text';

/** Formats a segment's duration and changes: "2 h 40 min · 1 change". */
export function formatJourneySummary({ route }: Segment): string {
  const duration = formatMinutes(route.minutes);
  if (route.rides.length === 0) return t`${duration} on foot`;
  const changeCount = route.rides.filter((ride) => !ride.isThrough).length - 1;
  if (changeCount === 0) return t`${duration} · direct`;
  return plural(changeCount, { one: `${duration} · # change`, other: `${duration} · # changes` });
}

/** Formats a route as "Hayabusa › Hokuto". */
export function formatTrainNames(steps: readonly SegmentStep[]): string {
  return steps
    .flatMap((step, index) => {
      if (step.kind === 'walk') return t`Walk`;
      const previousStep = steps[index - 1];
      const isSameTrain = step.ride.isThrough && previousStep?.kind === 'ride' && previousStep.nameEn === step.nameEn;
      return isSameTrain ? [] : getLocalName(step);
    })
    .join(' › ');
}
