import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { formatConvertedYen } from '@/utils/homeCurrency';
import { formatYen } from '@/utils/money';

const EXAMPLE_FARE_YEN = 10_000;

interface RatePreviewProps {
  currencyCode: string;
  rateToYen: number;
  onChangeRateText: (rateText: string) => void;
}

/** Shows the direction of the rate, and inverts a rate that was entered as home currency per yen. */
export function RatePreview({ currencyCode, rateToYen, onChangeRateText }: RatePreviewProps) {
  const inverseRate = Number((1 / rateToYen).toPrecision(5));
  return (
    <Column aria-live="polite">
      <Notice
        title={`1 ${currencyCode} = ¥${rateToYen}`}
        message={`A ${formatYen(EXAMPLE_FARE_YEN)} ticket ${formatConvertedYen(EXAMPLE_FARE_YEN, currencyCode, rateToYen)}`}
      />
      <Button
        variant="link"
        icon={ArrowLeftRight}
        label="My rate is the other way round"
        onPress={() => onChangeRateText(String(inverseRate))}
      />
    </Column>
  );
}
