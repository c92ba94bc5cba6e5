import { t } from '@lingui/core/macro';

import { NewTripEditor } from './NewTripEditor';

export function QuickVerdictScreen() {
  return <NewTripEditor title={t`Quick verdict`} origin="quick_verdict" />;
}
