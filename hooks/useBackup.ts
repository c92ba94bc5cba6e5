import { useState } from 'react';
import { useStore } from 'react-redux';

import { readBackupFile, serializeBackup } from '@/models/store/backupFormat';
import { applyImport, type ImportPreview, previewImport } from '@/models/store/backupImport';
import type { RootState } from '@/models/store/types';

import { describeRefusal } from './refusalText';
import { useExportFile } from './useExportFile';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

type ImportState =
  { kind: 'idle' } | { kind: 'previewing'; preview: ImportPreview } | { kind: 'refused'; message: string };

export function useBackup() {
  const store = useStore<RootState>();
  const services = useServices();
  const exportFile = useExportFile();
  const showToast = useShowToast();
  const [importState, setImportState] = useState<ImportState>({ kind: 'idle' });

  async function pickBackupFile() {
    try {
      const file = await services.files.pickTextFile();
      if (!file) return;
      const result = await readBackupFile(file);
      if (result.kind === 'refused') setImportState(result);
      else setImportState({ kind: 'previewing', preview: previewImport(store.getState().savedData, result.backup) });
    } catch {
      setImportState({ kind: 'refused', message: 'The file could not be read. Save it to this device and try again.' });
    }
  }

  function confirmImport(preview: ImportPreview) {
    const result = applyImport(store, preview, services);
    if (result.kind === 'refused') return setImportState({ kind: 'refused', message: describeRefusal(result) });
    setImportState({ kind: 'idle' });
    showToast('Backup imported');
  }

  return {
    exportBackup: () => exportFile('backup', serializeBackup(store.getState().savedData)),
    importState,
    pickBackupFile,
    confirmImport,
    cancelImport: () => setImportState({ kind: 'idle' }),
  };
}
