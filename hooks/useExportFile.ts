import { t } from '@lingui/core/macro';

import { useServices } from './useServices';
import { useShowToast } from './useShowToast';
import { useToday } from './useToday';

const FILE_EXTENSIONS = { backup: 'json', 'damaged-data': 'json', calendar: 'ics' };

/** Returns a function that offers `text` to the user as a dated file, and reports a failure. */
export function useExportFile() {
  const { files } = useServices();
  const today = useToday();
  const showToast = useShowToast();
  return (contentType: keyof typeof FILE_EXTENSIONS, text: string) =>
    files
      .exportTextFile(`tabifare-${contentType}-${today}.${FILE_EXTENSIONS[contentType]}`, text)
      .catch(() => showToast(t`The file could not be exported. Free some space and try again.`));
}
