import { useRouter } from 'expo-router';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { radius, type Tone } from '@/constants/theme';
import { useHomeCurrency } from '@/hooks/useHomeCurrency';
import { usePlan } from '@/hooks/usePlan';
import { useTheme } from '@/hooks/useTheme';
import type { Plan } from '@/models/plan/types';
import type { Judgement, TripSettings, Verdict } from '@/models/trips/types';
import type { TaskState } from '@/utils/backgroundTask';
import { formatYen } from '@/utils/money';

import { formatTotal, summarizePurchases } from './planText';

interface CheaperPlanNoticeProps {
  settings: TripSettings;
  judgement: Judgement;
  /** Absent for an unsaved trip, which has no Plan screen to open. Its purchases are named instead. */
  tripId?: string;
}

interface PlanDescription {
  tone: Tone;
  title: string;
  subtitle: string;
  purchaseSummary?: string;
}

function describePlanState(
  planState: TaskState<Plan> | null,
  verdict: Verdict,
  formatHomeAmount: (yen: number) => string | null,
): PlanDescription {
  const subtitle = 'Compare every pass and ticket';
  if (planState?.kind === 'running') return { tone: 'neutral', title: 'Looking for savings…', subtitle };
  if (planState?.kind !== 'done')
    return { tone: 'neutral', title: 'No plan worked out', subtitle: 'The verdict still holds' };

  const plan = planState.result;
  const savingYen = Math.min(verdict.payPerRideYen, verdict.passPriceYen + verdict.uncoveredYen) - plan.totalYen;
  if (savingYen <= 0)
    return { tone: 'neutral', title: 'No cheaper plan found', subtitle: 'Other passes would not save more' };
  return {
    tone: 'positive',
    title: ['A cheaper plan:', formatTotal(plan), formatHomeAmount(plan.totalYen)].filter(Boolean).join(' '),
    subtitle: `${formatYen(savingYen)} less than ${verdict.savingYen > 0 ? 'with this pass' : 'paying per ride'}`,
    purchaseSummary: summarizePurchases(plan.purchases),
  };
}

/** Says whether a plan beats both sides of the verdict. Every state is two lines, so content below does not move. */
export function CheaperPlanNotice({ settings, judgement, tripId }: CheaperPlanNoticeProps) {
  const router = useRouter();
  const { formatHomeAmount } = useHomeCurrency();
  const { tone, title, subtitle, purchaseSummary } = describePlanState(
    usePlan(settings, judgement.legs),
    judgement.verdict,
    formatHomeAmount,
  );
  const { fill, ink } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <ListRow
        icon={PiggyBank}
        color={ink}
        title={title}
        subtitle={tripId ? subtitle : (purchaseSummary ?? subtitle)}
        onPress={tripId ? () => router.navigate(`/trips/${tripId}/plan`) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.md },
});
