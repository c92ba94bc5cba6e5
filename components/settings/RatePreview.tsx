import { t } from '@lingui/core/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { checkRate, formatConvertedYen, formatRate, invertRate } from '@/utils/homeCurrency';
import { formatYen } from '@/utils/money';

const EXAMPLE_FARE_YEN = 10_000;

interface RateProps {
  currencyCode: string;
  rateToYen: number;
}

function formatExample({ currencyCode, rateToYen }: RateProps): string {
  const fare = formatYen(EXAMPLE_FARE_YEN);
  const homeAmount = formatConvertedYen(EXAMPLE_FARE_YEN, currencyCode, rateToYen);
  return t`A ${fare} ticket ${homeAmount}`;
}

/** Shows the direction of the rate, and inverts a rate that was entered as home currency per yen. */
export function RatePreview({ onChangeRate, ...rate }: RateProps & { onChangeRate: (rateToYen: number) => void }) {
  const title = formatRate(rate.currencyCode, rate.rateToYen);
  return (
    <Column>
      <LiveRegion text={title}>
        <Notice title={title} message={formatExample(rate)} />
      </LiveRegion>
      <Button
        variant="link"
        icon={ArrowLeftRight}
        label={t`My rate is the other way round`}
        onPress={() => onChangeRate(invertRate(rate.rateToYen))}
      />
    </Column>
  );
}

/** Questions a rate that is several times off, and offers its inverse where that is plausible. */
export function RateQuestion({ onSave, ...rate }: RateProps & { onSave: (rateToYen: number) => void }) {
  const check = checkRate(rate.currencyCode, rate.rateToYen);
  const title = check.kind === 'inverted' ? t`This rate looks the wrong way round` : t`This rate looks far off`;
  const typedRate = formatRate(rate.currencyCode, rate.rateToYen);
  useAnnouncement(title);

  function renderInverseButton(rateToYen: number) {
    const inverseRate = formatRate(rate.currencyCode, rateToYen);
    return <Button label={t`Use ${inverseRate}`} onPress={() => onSave(rateToYen)} />;
  }

  return (
    <Column gap="sm">
      <Notice tone="caution" title={title} message={formatExample(rate)} />
      {check.kind === 'inverted' && renderInverseButton(check.rateToYen)}
      <Button variant="secondary" label={t`Keep ${typedRate}`} onPress={() => onSave(rate.rateToYen)} />
    </Column>
  );
}
