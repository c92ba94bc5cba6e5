import { t } from '@lingui/core/macro';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { type BilingualName, getLocalName } from '@/utils/i18n';
import { formatList } from '@/utils/text';

/** Names a trip after its cities: "Tokyo, Kyoto, Hiroshima and Osaka". */
export function suggestTripName(cities: readonly BilingualName[]): string {
  const names = cities.map(getLocalName);
  const fullName = formatList(names) || t`Japan`;
  if (fullName.length <= MAX_NAME_LENGTH) return fullName;
  const from = names[0]!;
  const to = names.at(-1)!;
  return t`${from} to ${to}`;
}
