import { t } from '@lingui/core/macro';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { AppText } from '@/components/ui/AppText';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { type Preference, PREFERENCES } from '@/constants/tripOptions';
import { usePlanActions } from '@/hooks/usePlanActions';
import type { PlanAdvice } from '@/models/plan/adviceTypes';
import type { Trip } from '@/models/trips/records';
import { formatYen } from '@/utils/money';

function describePreference(preference: Preference): { label: string; hint: string } {
  switch (preference) {
    case 'balanced':
      return {
        label: t`Balanced`,
        hint: t`Takes a slower train or one more ticket only where the saving is worth it.`,
      };
    case 'keep_routes':
      return { label: t`Keep my trains`, hint: t`Never changes a route that you chose.` };
    case 'lowest_price':
      return {
        label: t`Lowest price`,
        hint: t`Counts only yen. A leg may take 45 minutes longer, or a third more on a long one.`,
      };
  }
}

export function PreferenceField({ trip, advice: { lowestPriceHint } }: { trip: Trip; advice: PlanAdvice }) {
  const { setPreference } = usePlanActions(trip.id);
  const amount = formatYen(lowestPriceHint?.savingYen ?? 0);
  return (
    <Column gap="sm">
      <ChoiceField
        label={t`What matters most?`}
        options={PREFERENCES}
        getLabel={(preference) => describePreference(preference).label}
        value={trip.preference}
        onChange={setPreference}
      />
      <AppText variant="caption" isMuted>
        {describePreference(trip.preference).hint}
      </AppText>
      {lowestPriceHint && (
        <Notice icon={PiggyBank} message={t`“Lowest price” saves ${amount} more, with slower trains or more to buy.`} />
      )}
    </Column>
  );
}
