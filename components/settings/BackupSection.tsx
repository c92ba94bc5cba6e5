import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { MAX_LEGS_PER_TRIP, MAX_TRIP_COUNT } from '@/constants/limits';
import { useBackup } from '@/hooks/useBackup';

import { ImportPreviewSheet } from './ImportPreviewSheet';

export function BackupSection() {
  const { exportBackup, importState, pickBackupFile, confirmImport, cancelImport } = useBackup();
  return (
    <Section
      title="Backup"
      hint={`Your trips are kept only on this device: up to ${MAX_TRIP_COUNT} trips, and ${MAX_LEGS_PER_TRIP} legs in a trip.`}
    >
      {importState.kind === 'refused' && (
        <Notice tone="negative" title="Nothing was imported" message={importState.message} />
      )}
      <ListCard>
        <ListRow
          icon={Upload}
          title="Export a backup"
          subtitle="One file with your trips, starred phrases and currency"
          onPress={exportBackup}
        />
        <ListRow
          icon={Download}
          title="Import a backup"
          subtitle="Adds to your trips, and never replaces one"
          onPress={pickBackupFile}
        />
      </ListCard>
      {importState.kind === 'previewing' && (
        <ImportPreviewSheet
          preview={importState.preview}
          onConfirm={() => confirmImport(importState.preview)}
          onCancel={cancelImport}
        />
      )}
    </Section>
  );
}
