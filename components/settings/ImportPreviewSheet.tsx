import { plural, t } from '@lingui/core/macro';
import Coins from 'lucide-react-native/icons/coins';
import Star from 'lucide-react-native/icons/star';

import { BackupTripRow } from '@/components/storage/BackupTripRow';
import { LossNotice } from '@/components/storage/LossNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ImportPreview } from '@/models/store/backupImport';
import type { Loss } from '@/models/store/types';
import { formatRate } from '@/utils/homeCurrency';

interface ImportPreviewSheetProps {
  preview: ImportPreview;
  losses: readonly Loss[];
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportPreviewSheet({ preview, losses, onConfirm, onCancel }: ImportPreviewSheetProps) {
  const { newTrips, existingTripCount, newHomeCurrency } = preview;
  const phraseCount = preview.newPhraseIds.length;

  if (newTrips.length === 0 && phraseCount === 0 && !newHomeCurrency) {
    return (
      <Sheet title={t`Nothing to add`} onClose={onCancel}>
        <AppText>
          {losses.length === 0
            ? t`Everything in this backup is already on this device.`
            : t`Everything that is intact in this file is already on this device.`}
        </AppText>
        <LossNotice losses={losses} />
        <Button variant="secondary" label={t`OK`} onPress={onCancel} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t`Add from this backup?`} onClose={onCancel}>
      <AppText>
        {plural(existingTripCount, {
          0: 'Your own trips stay as they are.',
          one: 'Your own trips stay as they are. # trip that you already have will be skipped.',
          other: 'Your own trips stay as they are. # trips that you already have will be skipped.',
        })}
      </AppText>
      <LossNotice losses={losses} />
      <ListCard>
        {newTrips.map((trip, index) => (
          <BackupTripRow key={index} trip={trip} />
        ))}
        {phraseCount > 0 && (
          <ListRow icon={Star} title={plural(phraseCount, { one: '# starred phrase', other: '# starred phrases' })} />
        )}
        {newHomeCurrency && (
          <ListRow
            icon={Coins}
            title={t`Currency`}
            subtitle={formatRate(newHomeCurrency.code, newHomeCurrency.rateToYen)}
          />
        )}
      </ListCard>
      <ButtonRow>
        <Button variant="secondary" label={t`Cancel`} onPress={onCancel} />
        <Button label={t`Add`} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
