import { t } from '@lingui/core/macro';

import { useServices } from './useServices';
import { useShowToast } from './useShowToast';
import { useToday } from './useToday';

/** Returns a function that offers `text` to the user as a dated file, and reports a failure. */
export function useExportFile() {
  const { files } = useServices();
  const today = useToday();
  const showToast = useShowToast();
  return (contentType: 'backup' | 'damaged-data', text: string) =>
    files
      .exportTextFile(`tabifare-${contentType}-${today}.json`, text)
      .catch(() => showToast(t`The file could not be exported. Free some space and try again.`));
}
