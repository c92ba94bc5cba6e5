import { t } from '@lingui/core/macro';
import Scale from 'lucide-react-native/icons/scale';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePlanActions } from '@/hooks/usePlanActions';
import type { PlanAdvice } from '@/models/plan/adviceTypes';
import type { Trip } from '@/models/trips/records';

import { HeldPassSheet } from './HeldPassSheet';
import { ProductList } from './ProductList';

/** The Plan screen's less common actions. */
export function PlanOptions({ trip, advice }: { trip: Trip; advice: PlanAdvice }) {
  const [openSheet, setOpenSheet] = useState<'held_pass' | 'compared' | null>(null);
  const { dropPlan } = usePlanActions(trip.id);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListCard>
        <ListRow icon={TicketCheck} title={t`I already have a pass`} onPress={() => setOpenSheet('held_pass')} />
        <ListRow icon={Scale} title={t`What was compared`} onPress={() => setOpenSheet('compared')} />
        {trip.isPlanInUse && (
          <ListRow icon={Undo2} title={t`Stop using this plan`} trailing={null} onPress={dropPlan} />
        )}
      </ListCard>
      {openSheet === 'held_pass' && <HeldPassSheet trip={trip} onClose={closeSheet} />}
      {openSheet === 'compared' && (
        <Sheet title={t`What was compared`} onClose={closeSheet}>
          <AppText variant="caption">
            {t`Station fares, stopover and circular tickets, and the products below. Prices come from guides that quote the operators, so check the official page before you pay.`}
          </AppText>
          {advice.status === 'best_found' && (
            <AppText variant="caption">{t`This trip has too many combinations to try them all, so a better one may exist.`}</AppText>
          )}
          <ProductList />
        </Sheet>
      )}
    </>
  );
}
