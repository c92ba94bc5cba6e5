import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Suspense } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useTripAssessment } from '@/hooks/useTripAssessment';
import type { Outcome, Trip } from '@/models/trips/types';

import { OUTCOME_STYLES } from './outcomeStyles';
import { OUTCOME_LABELS } from './verdictText';

export function OutcomeBadge({ outcome }: { outcome: Outcome }) {
  return <Badge label={OUTCOME_LABELS[outcome]} {...OUTCOME_STYLES[outcome]} />;
}

function AssessedBadge({ trip }: { trip: Trip }) {
  const { result } = useTripAssessment(trip);
  if (result.kind === 'no_legs') return <Badge label="No verdict yet" />;
  if (result.kind === 'unpriced_legs')
    return <Badge label="Choose a route again" tone="caution" icon={TriangleAlert} />;
  return <OutcomeBadge outcome={result.verdict.outcome} />;
}

export function VerdictBadge({ trip }: { trip: Trip }) {
  return (
    <Suspense fallback={<Badge label="Adding up fares…" />}>
      <AssessedBadge trip={trip} />
    </Suspense>
  );
}
