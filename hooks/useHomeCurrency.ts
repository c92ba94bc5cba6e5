import { formatConvertedYen } from '@/utils/homeCurrency';

import { useSettings } from './useSettings';

export function useHomeCurrency() {
  const { homeCurrency, rateToYen, showsHomeCurrency } = useSettings().settings;

  /** Returns text such as "≈ €329", or null when amounts are shown in yen only. */
  function formatHomeAmount(amountYen: number): string | null {
    return showsHomeCurrency && homeCurrency && rateToYen
      ? formatConvertedYen(amountYen, homeCurrency, rateToYen)
      : null;
  }

  return { formatHomeAmount };
}
