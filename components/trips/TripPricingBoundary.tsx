import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Notice } from '@/components/ui/Notice';
import type { Trip } from '@/models/trips/records';

interface TripPricingBoundaryProps {
  trip: Trip;
  fallback?: ReactNode;
  children: ReactNode;
}

function PricingFailureNotice() {
  return (
    <Notice
      tone="caution"
      title={t`This trip could not be priced`}
      message={t`It is still saved. Check its dates in Edit trip.`}
    />
  );
}

/** Confines a failure in pricing `trip` to `children`, and tries again after each edit of the trip. */
export function TripPricingBoundary({ trip, fallback = <PricingFailureNotice />, children }: TripPricingBoundaryProps) {
  return (
    <ErrorBoundary fallback={fallback} resetKey={trip}>
      {children}
    </ErrorBoundary>
  );
}
