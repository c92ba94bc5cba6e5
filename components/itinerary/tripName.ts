import { t } from '@lingui/core/macro';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { TripOutline } from '@/models/itinerary/tripOutline';
import { getLocalName } from '@/utils/i18n';
import { formatList } from '@/utils/text';

function formatOutline(outline: TripOutline): string {
  if (outline.kind === 'towns') return formatList(outline.towns.map(getLocalName));
  const from = getLocalName(outline.from);
  const to = getLocalName(outline.to);
  const via = getLocalName(outline.via);
  return t`${from} to ${to} via ${via}`;
}

/** Names a trip after its bases: "Tokyo, Kyoto and Osaka" or, with many, "Tokyo to Fukuoka via Kyoto". */
export function suggestTripName(outline: TripOutline): string {
  const name = formatOutline(outline);
  return name !== '' && name.length <= MAX_NAME_LENGTH ? name : t`Japan`;
}
