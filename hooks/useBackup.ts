import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { serializeBackup } from '@/models/store/backupFormat';
import { applyImport, type ImportPreview, previewImport } from '@/models/store/backupImport';
import { type FileRefusal, readBackupFile } from '@/models/store/readBackupFile';
import type { Loss, Refusal, RootState } from '@/models/store/types';

import { useConfirmSave } from './useConfirmSave';
import { useExportFile } from './useExportFile';
import { useServices } from './useServices';

type ImportState =
  { kind: 'idle' } | { kind: 'previewing'; preview: ImportPreview; losses: Loss[] } | FileRefusal | Refusal;

export function useBackup() {
  const store = useStore<RootState>();
  const services = useServices();
  const exportFile = useExportFile();
  const confirmSave = useConfirmSave();
  const [importState, setImportState] = useState<ImportState>({ kind: 'idle' });

  async function pickBackupFile() {
    try {
      const file = await services.files.pickTextFile();
      if (!file) return;
      const result = await readBackupFile(file);
      if (result.kind === 'file_refused') return setImportState(result);
      const preview = previewImport(store.getState().savedData, result.backup);
      setImportState({ kind: 'previewing', preview, losses: result.losses });
    } catch {
      setImportState({ kind: 'file_refused', reason: 'unreadable' });
    }
  }

  function confirmImport(preview: ImportPreview) {
    const result = applyImport(store, preview, services);
    if (result.kind === 'refused') return setImportState(result);
    setImportState({ kind: 'idle' });
    void confirmSave(t`Backup imported`);
  }

  return {
    exportBackup: () => exportFile('backup', serializeBackup(store.getState().savedData)),
    importState,
    pickBackupFile,
    confirmImport,
    cancelImport: () => setImportState({ kind: 'idle' }),
  };
}
