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
import { deleteDamagedCopies, readDamagedCopies } from '@/models/store/damagedData';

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
      () => showToast('The damaged data could not be deleted. Try again.'),
    );
  }

  if (copies.length === 0) return null;
  return (
    <Section title="Damaged data" hint="Tabifare kept a copy of saved data that it could not read.">
      <ListCard>
        <ListRow
          icon={Upload}
          title="Export the damaged data"
          onPress={() => exportFile('damaged-data', copies.join('\n'))}
        />
        <ListRow icon={Trash} title="Delete the damaged data" onPress={() => setIsConfirming(true)} />
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          title="Delete the damaged data?"
          message="This cannot be undone. Your current trips are not affected."
          confirmLabel="Delete"
          onConfirm={deleteCopies}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
