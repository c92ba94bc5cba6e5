import { t } from '@lingui/core/macro';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { WebsiteButton } from '@/components/ui/WebsiteButton';
import { useEngine } from '@/hooks/useEngine';
import { useTrack } from '@/hooks/useTrack';
import type { JudgedTrip } from '@/models/trips/verdict/types';

interface BuyPassLinkProps {
  assessment: JudgedTrip;
  variant: 'primary' | 'secondary';
}

/** The link to the national pass's official shop. It renders only for the outcome `buy`. */
export function BuyPassLink({ assessment, variant }: BuyPassLinkProps) {
  const engine = useEngine();
  const track = useTrack();
  if (assessment.verdict.outcome !== 'buy') return null;

  return (
    <Column gap="sm">
      <WebsiteButton
        variant={variant}
        label={t`Buy on the official site`}
        url={engine.getNationalPassPurchaseUrl()}
        onOpen={() => track({ name: 'buy_link_opened' })}
      />
      <AppText variant="caption" isMuted>
        {t`The Japan Rail Pass is for those who enter Japan as a Temporary Visitor. The site’s price is held for a limited time, so check it before you pay.`}
      </AppText>
    </Column>
  );
}
