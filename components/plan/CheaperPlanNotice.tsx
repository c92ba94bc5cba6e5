import { useRouter } from 'expo-router';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { Notice } from '@/components/ui/Notice';
import { useTrip } from '@/hooks/useTrip';
import { useTripPlan } from '@/hooks/useTripPlan';
import type { Trip } from '@/models/trips/types';
import { formatYen } from '@/utils/money';

import { formatTotal, summarizePurchases } from './planText';

function TripNotice({ trip }: { trip: Trip }) {
  const router = useRouter();
  const { result, planState } = useTripPlan(trip);
  if (planState?.kind === 'running')
    return <Notice tone="neutral" icon={PiggyBank} message="Looking for a cheaper plan…" />;
  if (planState?.kind !== 'done' || result.kind !== 'judged') return null;

  const plan = planState.result;
  const { payPerRideYen, passPriceYen, uncoveredYen, savingYen: passSavingYen } = result.verdict;
  const savingYen = Math.min(payPerRideYen, passPriceYen + uncoveredYen) - plan.totalYen;
  if (savingYen <= 0) return null;
  return (
    <Notice
      tone="positive"
      icon={PiggyBank}
      title={`A cheaper plan: ${formatTotal(plan)}`}
      message={`${summarizePurchases(plan.purchases)}. That is ${formatYen(savingYen)} less than ${passSavingYen > 0 ? 'the cost with this pass' : 'paying per ride'}.`}
      action={{ label: 'See the cheaper plan', onPress: () => router.push(`/trips/${trip.id}/plan`) }}
    />
  );
}

/** Points to the plan where it costs less than both sides of the verdict. */
export function CheaperPlanNotice({ tripId }: { tripId: string }) {
  const trip = useTrip(tripId);
  return trip ? <TripNotice trip={trip} /> : null;
}
