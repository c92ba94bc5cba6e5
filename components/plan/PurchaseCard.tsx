import { t } from '@lingui/core/macro';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet } from 'react-native';

import { StopoverRequestButton } from '@/components/ride/StopoverRequestButton';
import { ListCard } from '@/components/ui/Card';
import { IconCaption } from '@/components/ui/IconCaption';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { AmountRow } from '@/components/verdict/AmountRow';
import { formatPurchaseName } from '@/components/wording/productText';
import { space } from '@/constants/theme';
import { usePlanActions } from '@/hooks/usePlanActions';
import type { EvaluatedProduct, EvaluatedStopoverTicket, ValidPurchase } from '@/models/trips/evaluation/types';
import type { Trip } from '@/models/trips/records';
import { joinSentences } from '@/utils/sentences';

import { ProductConditions } from './ProductConditions';
import {
  describeCollection,
  describeOtherSeller,
  describeProblem,
  describeSeller,
  describeStopovers,
  formatPurchaseDates,
} from './purchaseText';
import { SellerLink } from './SellerLink';

interface PurchaseCardProps<Item = ValidPurchase> {
  trip: Trip;
  purchase: Item;
  /** Adds the controls for buying. Set for the plan that the trip follows. */
  isFollowed?: boolean;
}

function ProductDetails({ trip, purchase, isFollowed }: PurchaseCardProps<EvaluatedProduct>) {
  const { product, collection, price, stored } = purchase;
  const higherPricedSellers = purchase.otherSellers.filter(({ partyYen }) => partyYen > price.partyYen);
  return (
    <>
      {!stored.isBought && higherPricedSellers.length > 0 && (
        <IconCaption icon={JapaneseYen} text={joinSentences(...higherPricedSellers.map(describeOtherSeller))} />
      )}
      {collection && <IconCaption icon={MapPin} text={describeCollection(collection)} />}
      <ProductConditions purchase={purchase} />
      {isFollowed && !stored.isBought && <SellerLink trip={trip} product={product} />}
    </>
  );
}

function StopoverDetails({ purchase, isFollowed }: PurchaseCardProps<EvaluatedStopoverTicket>) {
  return (
    <>
      {purchase.stopovers.length > 0 && <IconCaption icon={Route} text={describeStopovers(purchase)} />}
      {isFollowed && !purchase.stored.isBought && <StopoverRequestButton ticket={purchase} />}
    </>
  );
}

/** An item of the shopping list. */
export function PurchaseCard({ purchase, ...props }: PurchaseCardProps) {
  const { setBought } = usePlanActions(props.trip.id);
  const { price, problem, stored } = purchase;
  return (
    <ListCard>
      <Column gap="sm" style={styles.details}>
        <AmountRow
          isTotal
          label={formatPurchaseName(purchase)}
          hint={formatPurchaseDates(purchase)}
          yen={price.partyYen}
          isEstimate={price.estimateReasons.length > 0}
        />
        {problem && <Notice tone="caution" message={describeProblem(problem)} />}
        {!stored.isBought && <IconCaption icon={Store} text={describeSeller(purchase)} />}
        {purchase.kind === 'stopover_ticket' ? (
          <StopoverDetails {...props} purchase={purchase} />
        ) : (
          <ProductDetails {...props} purchase={purchase} />
        )}
      </Column>
      {props.isFollowed && (
        <SwitchRow
          label={t`I've bought this`}
          value={stored.isBought}
          onChange={(isBought) => setBought(purchase, isBought)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
