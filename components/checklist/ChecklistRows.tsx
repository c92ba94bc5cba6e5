import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode, useState } from 'react';

import { Divider } from '@/components/ui/Card';
import { useChecklistActions } from '@/hooks/useChecklistActions';
import { useToday } from '@/hooks/useToday';
import type { ChecklistItem } from '@/models/guidance/checklist/types';
import type { Trip } from '@/models/trips/records';

import { ChecklistItemSheet } from './ChecklistItemSheet';
import { ChecklistRow } from './ChecklistRow';

interface ChecklistRowsProps {
  trip: Trip;
  items: readonly ChecklistItem[];
  /** Set where a ticked item leaves `items`. */
  offersUndo?: boolean;
}

/** A sheet would cover any screen that one of its buttons opens. */
function WhileFocused({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}

/** Rows for a ListCard. Each can be ticked, and opens a sheet that says how to do it. */
export function ChecklistRows({ trip, items, offersUndo }: ChecklistRowsProps) {
  const today = useToday();
  const { setItemDone } = useChecklistActions(trip.id);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const openItem = items.find(({ key }) => key === openKey);
  return (
    <>
      {items.map((item, index) => (
        <Fragment key={item.key}>
          {index > 0 && <Divider />}
          <ChecklistRow
            item={item}
            today={today}
            onToggle={() => setItemDone(item, !item.isDone, offersUndo)}
            onOpen={() => setOpenKey(item.key)}
          />
        </Fragment>
      ))}
      {openItem && (
        <WhileFocused>
          <ChecklistItemSheet trip={trip} item={openItem} onClose={() => setOpenKey(null)} />
        </WhileFocused>
      )}
    </>
  );
}
