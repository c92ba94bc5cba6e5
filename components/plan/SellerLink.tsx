import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import { WebsiteButton } from '@/components/ui/WebsiteButton';
import { BuyPassLink } from '@/components/verdict/BuyPassLink';
import { formatNationalPassName, formatOutcome } from '@/components/verdict/verdictText';
import { formatProductName } from '@/components/wording/productText';
import { useEngine } from '@/hooks/useEngine';
import { useTripAssessment } from '@/hooks/useTripAssessment';
import type { Product } from '@/models/passes/types';
import type { Trip } from '@/models/trips/records';

/** The national pass has a link only while its verdict is "Buy the pass". */
function NationalPassLink({ trip }: { trip: Trip }) {
  const router = useRouter();
  const assessment = useTripAssessment(trip);
  if (assessment.kind !== 'judged') return null;
  if (assessment.verdict.outcome === 'buy') return <BuyPassLink assessment={assessment} variant="secondary" />;

  const pass = formatNationalPassName(trip);
  const outcome = formatOutcome(assessment.verdict.outcome);
  return (
    <Notice
      tone="neutral"
      message={t`The verdict on the ${pass} alone, on your own routes and start day, is “${outcome}”.`}
      action={{
        label: t`View verdict`,
        onPress: () => router.navigate({ pathname: '/trips/[tripId]/verdict', params: { tripId: trip.id } }),
      }}
    />
  );
}

export function SellerLink({ trip, product }: { trip: Trip; product: Product }) {
  const { isNationalProduct } = useEngine();
  if (isNationalProduct(product)) return <NationalPassLink trip={trip} />;

  const name = formatProductName(product);
  return <WebsiteButton label={t`Official page`} aria-label={t`Official page: ${name}`} url={product.family.url} />;
}
