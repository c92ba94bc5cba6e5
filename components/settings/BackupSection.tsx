import { t } from '@lingui/core/macro';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { MAX_BACKUP_FILE_BYTES, MAX_LEGS_PER_TRIP, MAX_TRIP_COUNT } from '@/constants/limits';
import { describeRefusal } from '@/hooks/refusalText';
import { useBackup } from '@/hooks/useBackup';
import type { FileRefusal } from '@/models/store/readBackupFile';
import type { Refusal } from '@/models/store/types';

import { ImportPreviewSheet } from './ImportPreviewSheet';

const MAX_BACKUP_FILE_MB = MAX_BACKUP_FILE_BYTES / 1_000_000;

function describeImportRefusal(refusal: FileRefusal | Refusal): string {
  if (refusal.kind === 'refused') return describeRefusal(refusal);
  switch (refusal.reason) {
    case 'unreadable':
      return t`The file could not be read. Save it to this device and try again.`;
    case 'too_large':
      return t`This file is too large to be a Tabifare backup, which is under ${MAX_BACKUP_FILE_MB} MB.`;
    case 'empty':
      return t`This file is empty. Export the backup again.`;
    case 'other_format':
      return t`This file is not a Tabifare backup. Look for a file whose name begins with “tabifare-backup”.`;
    case 'damaged':
      return t`This file is cut off, damaged or edited, and nothing in it can be read. Copy it over again just as it was exported, or export a new one.`;
    case 'newer':
      return t`This backup was made by a newer version of Tabifare. Update the app, then import it again.`;
    case 'over_limits':
      return t`This file holds more than Tabifare can keep: up to ${MAX_TRIP_COUNT} trips, and ${MAX_LEGS_PER_TRIP} legs in a trip.`;
  }
}

export function BackupSection() {
  const { exportBackup, importState, pickBackupFile, confirmImport, cancelImport } = useBackup();
  return (
    <Section
      title={t`Backup`}
      hint={t`Your trips are kept only on this device: up to ${MAX_TRIP_COUNT} trips, and ${MAX_LEGS_PER_TRIP} legs in a trip.`}
    >
      {(importState.kind === 'refused' || importState.kind === 'file_refused') && (
        <Notice tone="negative" title={t`Nothing was imported`} message={describeImportRefusal(importState)} />
      )}
      <ListCard>
        <ListRow
          icon={Upload}
          title={t`Export a backup`}
          subtitle={t`One file with your trips, starred phrases and currency`}
          onPress={exportBackup}
        />
        <ListRow
          icon={Download}
          title={t`Import a backup`}
          subtitle={t`Adds to your trips, and never replaces one`}
          onPress={pickBackupFile}
        />
      </ListCard>
      {importState.kind === 'previewing' && (
        <ImportPreviewSheet
          preview={importState.preview}
          losses={importState.losses}
          onConfirm={() => confirmImport(importState.preview)}
          onCancel={cancelImport}
        />
      )}
    </Section>
  );
}
