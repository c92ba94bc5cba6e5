import { t } from '@lingui/core/macro';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import TrainFront from 'lucide-react-native/icons/train-front';

import { formatPurchaseName } from '@/components/wording/productText';
import type { EvaluatedProduct } from '@/models/trips/evaluation/types';
import { translateContent } from '@/utils/i18n';
import { joinSentences } from '@/utils/sentences';

import { Disclosure } from './Disclosure';
import { PurchaseDetail } from './PurchaseDetail';
import { describeEligibility, describePriceEvidence, describeUnitPrices } from './purchaseText';

export function ProductConditions({ purchase }: { purchase: EvaluatedProduct }) {
  const { summary, notes = [] } = purchase.product.family;
  const name = formatPurchaseName(purchase);
  return (
    <Disclosure label={t`What it covers`} accessibleName={t`What it covers: ${name}`}>
      <PurchaseDetail icon={TrainFront} text={translateContent(summary)} />
      <PurchaseDetail icon={IdCard} text={describeEligibility(purchase.product)} />
      <PurchaseDetail
        icon={JapaneseYen}
        text={joinSentences(describeUnitPrices(purchase.price), describePriceEvidence(purchase))}
      />
      {notes.map((note) => (
        <PurchaseDetail key={note} icon={Info} text={translateContent(note)} />
      ))}
    </Disclosure>
  );
}
