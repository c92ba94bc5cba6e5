import { CheaperPlanNotice } from '@/components/plan/CheaperPlanNotice';
import { Column } from '@/components/ui/Layout';
import { useTripAssessment } from '@/hooks/useTripAssessment';
import type { Trip } from '@/models/trips/types';

import { BetterWindowNotice } from './BetterWindowNotice';
import { NoVerdictNotice } from './NoVerdictNotice';
import { VerdictTicket } from './VerdictTicket';

export function VerdictBanner({ trip }: { trip: Trip }) {
  const { result } = useTripAssessment(trip);
  if (result.kind !== 'judged') return <NoVerdictNotice result={result} />;
  return (
    <Column gap="sm">
      <VerdictTicket settings={trip} judgement={result} isCompact />
      <BetterWindowNotice trip={trip} judgement={result} />
      <CheaperPlanNotice settings={trip} judgement={result} tripId={trip.id} />
    </Column>
  );
}
