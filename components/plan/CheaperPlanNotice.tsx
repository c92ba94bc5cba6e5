import { useRouter } from 'expo-router';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { Notice } from '@/components/ui/Notice';
import { usePlan } from '@/hooks/usePlan';
import type { Judgement, TripSettings } from '@/models/trips/types';
import { formatYen } from '@/utils/money';

import { formatTotal, summarizePurchases } from './planText';

interface CheaperPlanNoticeProps {
  settings: TripSettings;
  judgement: Judgement;
  /** Absent for an unsaved trip, which has no Plan screen. */
  tripId?: string;
}

/** Points to the plan where it costs less than both sides of the verdict. */
export function CheaperPlanNotice({ settings, judgement, tripId }: CheaperPlanNoticeProps) {
  const router = useRouter();
  const planState = usePlan(settings, judgement.legs);
  if (planState?.kind === 'running') {
    return <Notice tone="neutral" icon={PiggyBank} message="Looking for a cheaper plan…" />;
  }
  if (planState?.kind !== 'done') return null;

  const plan = planState.result;
  const { payPerRideYen, passPriceYen, uncoveredYen, savingYen: passSavingYen } = judgement.verdict;
  const savingYen = Math.min(payPerRideYen, passPriceYen + uncoveredYen) - plan.totalYen;
  if (savingYen <= 0) return null;

  const baseline = passSavingYen > 0 ? 'the cost with this pass' : 'paying per ride';
  const summary = `${summarizePurchases(plan.purchases)}. That is ${formatYen(savingYen)} less than ${baseline}.`;
  return (
    <Notice
      tone="positive"
      icon={PiggyBank}
      title={`A cheaper plan: ${formatTotal(plan)}`}
      message={tripId ? summary : `${summary} Save the trip to see the shopping list.`}
      action={
        tripId ? { label: 'See the cheaper plan', onPress: () => router.push(`/trips/${tripId}/plan`) } : undefined
      }
    />
  );
}
