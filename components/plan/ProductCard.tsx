import ExternalLink from 'lucide-react-native/icons/external-link';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Store from 'lucide-react-native/icons/store';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { BuyPassLink } from '@/components/verdict/BuyPassLink';
import { useOpenWebsite } from '@/hooks/useOpenWebsite';
import type { PriceRecord, SalesRecord } from '@/models/passes/records';
import type { AirportTicketPurchase, PassPurchase } from '@/models/plan/types';
import type { Party, Trip, Verdict } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';
import { formatFare, formatYen } from '@/utils/money';

import { ApplyPassButton } from './ApplyPassButton';
import { PurchaseCard, PurchaseDetail } from './PurchaseCard';

interface ProductCardProps {
  purchase: PassPurchase | AirportTicketPurchase;
  trip: Trip;
  verdict: Verdict;
}

const ELIGIBILITY_TEXTS: Record<SalesRecord['eligibility'], string> = {
  temporary_visitor:
    'For foreign visitors with a “Temporary Visitor” stamp. Automatic airport gates give none, so ask an officer for it.',
  foreign_passport: 'For holders of a non-Japanese passport.',
  anyone: 'Anyone may buy it.',
};

function describePrice(price: PriceRecord, { children }: Party): string {
  const childPrice =
    children > 0 ? `, ${formatFare(price.childYen, price.isChildPriceEstimated ?? false)} a child` : '';
  const evidence = price.sourceCount > 1 ? 'Two or more sources agreed' : 'Seen in one source only,';
  const warning = price.isConfirmed ? '' : ' It is due to change before your trip.';
  return `${formatYen(price.adultYen)} an adult${childPrice}. ${evidence} on ${formatDate(price.checkedOn, 'dayMonthYear')}.${warning}`;
}

function OfficialPageLink({ name, url }: { name: string; url: string }) {
  const { openWebsite, failureMessage } = useOpenWebsite();
  return (
    <>
      <Button
        variant="secondary"
        icon={ExternalLink}
        label="Official page"
        aria-label={`Official page: ${name}`}
        onPress={() => openWebsite(url)}
      />
      {failureMessage !== null && <Notice tone="negative" message={failureMessage} />}
    </>
  );
}

/** The national pass's buy link appears only when it is the trip's own pass and the verdict is "Buy the pass". */
function ProductAction({ purchase, trip, verdict: { outcome } }: ProductCardProps) {
  if (purchase.kind !== 'pass' || !purchase.nationalPass)
    return <OfficialPageLink name={purchase.name} url={purchase.sales.url} />;
  const appliedContent =
    outcome === 'buy' ? (
      <BuyPassLink outcome={outcome} />
    ) : (
      <Notice
        tone="caution"
        message="Taken alone, on your own routes, this pass is not a clear saving, so the verdict does not say to buy it."
      />
    );
  const pass = { ...purchase.nationalPass, passStartDate: purchase.startDate };
  return <ApplyPassButton trip={trip} pass={pass} variant="secondary" appliedContent={appliedContent} />;
}

export function ProductCard(props: ProductCardProps) {
  const { purchase, trip } = props;
  const { summary, whereSold, eligibility, notes } = purchase.sales;
  return (
    <PurchaseCard purchase={purchase}>
      <AppText variant="caption">{summary}</AppText>
      <PurchaseDetail icon={Store} text={whereSold} />
      <PurchaseDetail icon={IdCard} text={ELIGIBILITY_TEXTS[eligibility]} />
      <PurchaseDetail icon={JapaneseYen} text={describePrice(purchase.price, trip)} />
      {notes && <PurchaseDetail icon={Info} text={notes.join(' ')} />}
      {purchase.kind === 'pass' && purchase.midLegStartName !== null && (
        <Notice
          tone="caution"
          message={`You first need it at ${purchase.midLegStartName}, part-way through a leg. Check on the official page that you can collect it by then, and allow time for it.`}
        />
      )}
      <ProductAction {...props} />
    </PurchaseCard>
  );
}
