import { plural, t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import type { Loss } from '@/models/store/types';
import { formatList } from '@/utils/text';

const MAX_LISTED_COUNT = 6;

function describeLostLegs(tripName: string, legNumbers: readonly number[]): string {
  const legCount = legNumbers.length;
  if (legCount > MAX_LISTED_COUNT) return t`${legCount} legs of “${tripName}”`;
  const numbers = formatList(legNumbers.map(String));
  return plural(legCount, { one: `Leg ${numbers} of “${tripName}”`, other: `Legs ${numbers} of “${tripName}”` });
}

function describeTripLoss(loss: Loss & { tripName: string }): string {
  const { tripName } = loss;
  if (loss.kind === 'legs') return describeLostLegs(tripName, loss.legNumbers);
  if (loss.kind === 'leg_list') return t`The legs of “${tripName}”`;
  if (loss.kind === 'leg_details') return t`A note, booking or other detail of a leg of “${tripName}”`;
  return t`Some details of “${tripName}”: check its dates, travellers and passes`;
}

function describeLoss(loss: Loss): string {
  switch (loss.kind) {
    case 'end_of_data':
      return t`The end of the data, which is cut off or garbled: check that no trip or leg is missing`;
    case 'copy':
      return t`One of the copies in this file`;
    case 'trips': {
      const { tripCount } = loss;
      return plural(tripCount, { one: '# trip', other: '# trips' });
    }
    case 'starred_phrases':
      return t`Some starred phrases`;
    case 'guide_progress':
      return t`Some ticks in the help guides`;
    case 'settings':
      return t`Some settings`;
    case 'currency':
      return t`The currency and its rate`;
    case 'recent_pairs':
      return t`Some recent card checks`;
    default:
      return describeTripLoss(loss);
  }
}

/** Lists the parts of damaged data that cannot be read. Renders nothing when there are none. */
export function LossNotice({ losses }: { losses: readonly Loss[] }) {
  if (losses.length === 0) return null;
  const descriptions = [...new Set(losses.map(describeLoss))];
  const lines = descriptions.slice(0, MAX_LISTED_COUNT);
  const otherCount = descriptions.length - lines.length;
  if (otherCount > 0) lines.push(plural(otherCount, { one: '# more part', other: '# more parts' }));
  return <Notice tone="caution" title={t`What cannot be read`} message={lines.map((line) => `• ${line}`).join('\n')} />;
}
