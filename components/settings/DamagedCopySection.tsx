import { t } from '@lingui/core/macro';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useExportFile } from '@/hooks/useExportFile';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { deleteDamagedCopies, joinDamagedCopies, readDamagedCopies } from '@/models/store/damagedData';

/** Offers the copies that were kept of corrupt data. Renders nothing when there are none. */
export function DamagedCopySection() {
  const { storage } = useServices();
  const exportFile = useExportFile();
  const showToast = useShowToast();
  const [copies, setCopies] = useState<string[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    readDamagedCopies(storage).then(setCopies, () => setCopies([]));
  }, [storage]);

  function deleteCopies() {
    setIsConfirming(false);
    deleteDamagedCopies(storage).then(
      () => setCopies([]),
      () => showToast(t`The damaged data could not be deleted. Try again.`),
    );
  }

  if (copies.length === 0) return null;
  return (
    <Section
      title={t`Damaged data`}
      hint={t`Tabifare kept a copy of saved data that it could not read. To add what is intact in it to your trips, export it and import that file.`}
    >
      <ListCard>
        <ListRow
          icon={Upload}
          title={t`Export the damaged data`}
          onPress={() => exportFile('damaged-data', joinDamagedCopies(copies))}
        />
        <ListRow icon={Trash} title={t`Delete the damaged data`} onPress={() => setIsConfirming(true)} />
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          title={t`Delete the damaged data?`}
          message={t`This cannot be undone. Your current trips are not affected.`}
          confirmLabel={t`Delete`}
          onConfirm={deleteCopies}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
