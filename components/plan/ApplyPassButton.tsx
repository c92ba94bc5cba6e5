import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { formatPassName } from '@/components/verdict/verdictText';
import { useApplyPassWindow } from '@/hooks/useApplyPassWindow';
import type { Trip, TripSettings } from '@/models/trips/types';
import { formatDate, type IsoDate } from '@/utils/dates';
import { getPassWindow } from '@/utils/tripDates';

interface ApplyPassButtonProps {
  trip: Trip;
  pass: Pick<TripSettings, 'passDays' | 'passClass'> & { passStartDate: IsoDate };
  variant: 'secondary' | 'link';
  /** Replaces the button when the trip already has this national pass. */
  appliedContent: ReactNode;
}

export function ApplyPassButton({ trip, pass, variant, appliedContent }: ApplyPassButtonProps) {
  const applyPassWindow = useApplyPassWindow(trip.id);
  const isApplied =
    pass.passDays === trip.passDays &&
    pass.passClass === trip.passClass &&
    pass.passStartDate === getPassWindow(trip).firstDate;
  if (isApplied) return appliedContent;
  return (
    <Button
      variant={variant}
      label="Apply to trip"
      aria-label={`Apply to trip: ${formatPassName(pass)} from ${formatDate(pass.passStartDate)}`}
      onPress={() => applyPassWindow(pass)}
    />
  );
}
