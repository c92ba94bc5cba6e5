import { t } from '@lingui/core/macro';

import { formatPurchaseDates } from '@/components/plan/purchaseText';
import { SellerLink } from '@/components/plan/SellerLink';
import { describeHeadcount } from '@/components/ride/requestLines';
import { StopoverRequestButton } from '@/components/ride/StopoverRequestButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { AmountRow } from '@/components/verdict/AmountRow';
import { formatPurchaseName } from '@/components/wording/productText';
import { useChecklistActions } from '@/hooks/useChecklistActions';
import { useToday } from '@/hooks/useToday';
import type { ChecklistItem } from '@/models/guidance/checklist/types';
import type { ValidPurchase } from '@/models/trips/evaluation/types';
import type { Trip } from '@/models/trips/records';

import { BookingDetails } from './BookingDetails';
import { formatItemTitle, listItemDetails } from './itemText';

function PurchaseAmount({ purchase }: { purchase: ValidPurchase }) {
  const { price } = purchase;
  return (
    <AmountRow
      isTotal
      label={formatPurchaseName(purchase)}
      hint={`${formatPurchaseDates(purchase)}\n${describeHeadcount(price).en}`}
      yen={price.partyYen}
      isEstimate={price.estimateReasons.length > 0}
    />
  );
}

function PurchaseButton({ trip, purchase }: { trip: Trip; purchase: ValidPurchase }) {
  if (purchase.kind === 'stopover_ticket') return <StopoverRequestButton ticket={purchase} />;
  return <SellerLink trip={trip} product={purchase.product} />;
}

interface ChecklistItemSheetProps {
  trip: Trip;
  item: ChecklistItem;
  onClose: () => void;
}

export function ChecklistItemSheet({ trip, item, onClose }: ChecklistItemSheetProps) {
  const today = useToday();
  const { setItemDone, reserveSeat } = useChecklistActions(trip.id);
  const isSettled = item.isDone && !item.hasChanged;

  function toggleItem() {
    setItemDone(item, !isSettled);
    onClose();
  }

  return (
    <Sheet title={formatItemTitle(item)} onClose={onClose}>
      {item.hasChanged && (
        <Notice
          tone="caution"
          title={t`Changed since you ticked it`}
          message={t`Check that what you have matches the details below, then mark it as done again.`}
        />
      )}
      {item.kind === 'buy' && <PurchaseAmount purchase={item.purchase} />}
      {item.kind === 'book' ? (
        <BookingDetails booking={item.booking} onReserveSeat={() => reserveSeat(item.leg)} />
      ) : (
        listItemDetails(item, today).map((paragraph) => <AppText key={paragraph}>{paragraph}</AppText>)
      )}
      {item.kind === 'buy' && !isSettled && <PurchaseButton trip={trip} purchase={item.purchase} />}
      <Button
        variant={isSettled ? 'secondary' : 'primary'}
        label={isSettled ? t`Mark as not done` : t`Mark as done`}
        onPress={toggleItem}
      />
    </Sheet>
  );
}
