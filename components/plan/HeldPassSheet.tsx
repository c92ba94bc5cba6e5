import { t } from '@lingui/core/macro';
import { useState } from 'react';
import * as v from 'valibot';

import { describeInputError } from '@/components/trips/inputErrorText';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { formatProductVariant } from '@/components/wording/productText';
import { usePlanActions } from '@/hooks/usePlanActions';
import type { Product } from '@/models/passes/types';
import { travelDateSchema } from '@/models/store/inputSchemas';
import type { Trip } from '@/models/trips/records';
import { translateContent } from '@/utils/i18n';

import { type ProductFamily, ProductList } from './ProductList';

interface HeldPassSheetProps {
  trip: Trip;
  onClose: () => void;
}

function HeldPassForm({ trip, products, onClose }: HeldPassSheetProps & { products: readonly Product[] }) {
  const { addBoughtProduct } = usePlanActions(trip.id);
  const [product, setProduct] = useState(products[0]!);
  const [startDate, setStartDate] = useState(trip.startDate);
  const dateError = describeInputError(v.safeParse(travelDateSchema, startDate).issues?.[0]);

  function addAndClose() {
    onClose();
    addBoughtProduct(product.id, startDate);
  }

  return (
    <>
      {products.length > 1 && (
        <ChoiceField
          label={t`Which one?`}
          options={products}
          getLabel={formatProductVariant}
          value={product}
          onChange={setProduct}
        />
      )}
      <DateField label={t`First day of use`} value={startDate} onChange={setStartDate} error={dateError} />
      <Button label={t`Plan around it`} disabled={dateError !== undefined} onPress={addAndClose} />
    </>
  );
}

/** Adds any product to the trip as bought. */
export function HeldPassSheet({ trip, onClose }: HeldPassSheetProps) {
  const [choice, setChoice] = useState<ProductFamily | null>(null);
  return (
    <Sheet title={choice ? translateContent(choice.family.name) : t`Which pass do you have?`} onClose={onClose}>
      {choice ? (
        <>
          <HeldPassForm trip={trip} products={choice.products} onClose={onClose} />
          <Button variant="link" label={t`Choose another pass`} onPress={() => setChoice(null)} />
        </>
      ) : (
        <ProductList onChoose={setChoice} />
      )}
    </Sheet>
  );
}
