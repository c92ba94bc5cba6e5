import { t } from '@lingui/core/macro';

import { MissingScreen } from '@/components/navigation/MissingScreen';

export function MissingHelpScreen({ title }: { title: string }) {
  return <MissingScreen title={title} message={t`The link may be mistyped. Search for it in the Survival kit tab.`} />;
}
