import { t } from '@lingui/core/macro';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import TrainFront from 'lucide-react-native/icons/train-front';

import { Disclosure } from '@/components/ui/Disclosure';
import { IconCaption } from '@/components/ui/IconCaption';
import { formatPurchaseName } from '@/components/wording/productText';
import type { EvaluatedProduct } from '@/models/trips/evaluation/types';
import { translateContent } from '@/utils/i18n';
import { joinSentences } from '@/utils/sentences';

import { describeEligibility, describePriceEvidence, describeUnitPrices } from './purchaseText';

export function ProductConditions({ purchase }: { purchase: EvaluatedProduct }) {
  const { summary, notes = [] } = purchase.product.family;
  const name = formatPurchaseName(purchase);
  return (
    <Disclosure label={t`What it covers`} accessibleName={t`What it covers: ${name}`}>
      <IconCaption icon={TrainFront} text={translateContent(summary)} />
      <IconCaption icon={IdCard} text={describeEligibility(purchase.product)} />
      <IconCaption
        icon={JapaneseYen}
        text={joinSentences(describeUnitPrices(purchase.price), describePriceEvidence(purchase))}
      />
      {notes.map((note) => (
        <IconCaption key={note} icon={Info} text={translateContent(note)} />
      ))}
    </Disclosure>
  );
}
