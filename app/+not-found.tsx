import { t } from '@lingui/core/macro';

import { MissingScreen } from '@/components/navigation/MissingScreen';
import { useLocale } from '@/hooks/useLocale';

export default function NotFoundRoute() {
  useLocale();
  return <MissingScreen title={t`There is no such page`} message={t`The link may be mistyped or out of date.`} />;
}
