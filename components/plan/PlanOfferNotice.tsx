import { t } from '@lingui/core/macro';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { PlanAdvice } from '@/models/plan/adviceTypes';
import type { Leg, Trip } from '@/models/trips/records';
import { formatYen } from '@/utils/money';

import { OtherPlanSheet } from './OtherPlanSheet';
import { formatPlanName } from './planName';
import { formatPlanTotal } from './planText';

/** Offers the best plan in place of the one in use, which an edit never replaces by itself. */
export function PlanOfferNotice({ trip, advice: { inUse, best } }: { trip: Trip; advice: PlanAdvice<Leg> }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!inUse?.offer) return null;

  const isOutdated = inUse.offer.reason === 'outdated';
  const amount = formatYen(inUse.offer.savingYen);
  const name = formatPlanName(best);
  const total = formatPlanTotal(best);
  return (
    <>
      <Notice
        tone={isOutdated ? 'caution' : 'info'}
        icon={isOutdated ? undefined : PiggyBank}
        title={isOutdated ? t`Your plan no longer fits this trip` : t`Another plan saves ${amount}`}
        message={t`${name}: ${total}`}
        action={{ label: t`See the better plan`, onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <OtherPlanSheet title={t`Best plan`} trip={trip} plan={best} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
