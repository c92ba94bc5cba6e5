import Coins from 'lucide-react-native/icons/coins';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ImportPreview } from '@/models/store/backupImport';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

interface ImportPreviewSheetProps {
  preview: ImportPreview;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportPreviewSheet({ preview, onConfirm, onCancel }: ImportPreviewSheetProps) {
  const { newTrips, existingTripCount, newPhraseIds, newHomeCurrency } = preview;

  if (newTrips.length === 0 && newPhraseIds.length === 0 && !newHomeCurrency) {
    return (
      <Sheet title="Nothing to add" onClose={onCancel}>
        <AppText>Everything in this backup is already on this device.</AppText>
        <Button variant="secondary" label="OK" onPress={onCancel} />
      </Sheet>
    );
  }

  return (
    <Sheet title="Add from this backup?" onClose={onCancel}>
      <AppText>
        Your own trips stay as they are.
        {existingTripCount > 0 && ` ${formatCount(existingTripCount, 'trip')} that you already have will be skipped.`}
      </AppText>
      <ListCard>
        {newTrips.map(({ name, startDate, legs }, index) => (
          <ListRow
            key={index}
            icon={Route}
            title={name}
            subtitle={`${formatDate(startDate, 'dayMonthYear')} · ${formatCount(legs.length, 'leg')}`}
          />
        ))}
        {newPhraseIds.length > 0 && <ListRow icon={Star} title={formatCount(newPhraseIds.length, 'starred phrase')} />}
        {newHomeCurrency && (
          <ListRow
            icon={Coins}
            title="Currency"
            subtitle={`1 ${newHomeCurrency.code} = ¥${newHomeCurrency.rateToYen}`}
          />
        )}
      </ListCard>
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
        <Button label="Add" onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
