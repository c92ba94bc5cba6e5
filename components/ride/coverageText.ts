import { t } from '@lingui/core/macro';

import { describeRefusalReason } from '@/components/wording/chipText';
import { formatFareLabel } from '@/components/wording/fareText';
import type { EvaluatedRouteLeg } from '@/models/trips/evaluation/types';
import { formatFare } from '@/utils/money';
import { formatList } from '@/utils/text';

/** Says why the leg's chip reads "Not on pass". Returns null for any other chip. */
export function formatPassRefusal({ chips }: Pick<EvaluatedRouteLeg, 'chips'>): string | null {
  const chip = chips.find((candidate) => candidate.kind === 'not_covered');
  return chip ? describeRefusalReason(chip.reason) : null;
}

/** Says what one adult still pays on a leg that a pass pays part of. Returns null for any other leg. */
export function formatStillToPay({ purchases, ...leg }: EvaluatedRouteLeg): string | null {
  if (purchases.length === 0 || leg.charges.length === 0) return null;
  const charges = formatList(
    leg.charges.map(({ label, adultYen, estimateReasons }) => {
      const charge = formatFareLabel(label);
      const amount = formatFare(adultYen, estimateReasons.length > 0);
      return t`${charge} (${amount})`;
    }),
  );
  return t`Pass holders still pay: ${charges}.`;
}
