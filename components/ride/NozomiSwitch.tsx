import { t } from '@lingui/core/macro';

import { SwitchRow } from '@/components/ui/SwitchRow';
import type { NozomiOffer } from '@/models/guidance/types';
import { getLocalName } from '@/utils/i18n';
import { formatFare, formatYen } from '@/utils/money';
import { joinSentences } from '@/utils/sentences';
import { formatMinutes } from '@/utils/text';

interface NozomiSwitchProps {
  offer: NozomiOffer;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function NozomiSwitch({ offer, value, onChange }: NozomiSwitchProps) {
  const train = getLocalName(offer.train);
  const duration = formatMinutes(offer.savedMinutes);
  const amount = formatFare(offer.guide.leg.adultOwedYen, offer.isEstimate);
  const addedAmount = formatYen(offer.addedYen);
  const hint = joinSentences(
    t`It is allowed, and about ${duration} quicker.`,
    offer.addedYen > 0 ? t`An adult pays ${amount}, which is ${addedAmount} more.` : t`It costs no more.`,
  );
  return <SwitchRow label={t`Take the ${train} instead`} hint={hint} value={value} onChange={onChange} />;
}
