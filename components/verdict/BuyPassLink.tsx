import { t } from '@lingui/core/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useEngine } from '@/hooks/useEngine';
import { useOpenWebsite } from '@/hooks/useOpenWebsite';
import { useTrack } from '@/hooks/useTrack';
import type { JudgedTrip } from '@/models/trips/verdict/types';

interface BuyPassLinkProps {
  assessment: JudgedTrip;
  variant?: 'primary' | 'secondary';
}

/** The link to the national pass's official shop. It renders only for the outcome `buy`. */
export function BuyPassLink({ assessment, variant }: BuyPassLinkProps) {
  const engine = useEngine();
  const track = useTrack();
  const { openWebsite, failureMessage } = useOpenWebsite();
  if (assessment.verdict.outcome !== 'buy') return null;

  async function openShop() {
    const isOpened = await openWebsite(engine.getNationalPassPurchaseUrl());
    if (isOpened) track({ name: 'buy_link_opened' });
  }

  return (
    <Column gap="sm">
      <Button variant={variant} label={t`Buy on the official site`} icon={ExternalLink} onPress={openShop} />
      {failureMessage !== null && <Notice tone="negative" message={failureMessage} />}
      <AppText variant="caption" isMuted>
        {t`The Japan Rail Pass is for those who enter Japan as a Temporary Visitor. The site’s price is held for a limited time, so check it before you pay.`}
      </AppText>
    </Column>
  );
}
