import { t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { getLocalName } from '@/utils/i18n';
import { isStationSlot, type Slot, type SlotValue } from '@/utils/phraseSlots';

import { OwnStationChips } from './OwnStationChips';
import { getSlotFieldProps } from './slotFields';

interface SlotFieldProps {
  slot: Slot;
  value: SlotValue | undefined;
  onChange: (value: SlotValue) => void;
  onSearchStations: () => void;
}

export function SlotField({ slot, value = '', onChange, onSearchStations }: SlotFieldProps) {
  const fieldProps = getSlotFieldProps(slot);
  if (!isStationSlot(slot)) {
    const text = typeof value === 'string' ? value : getLocalName(value);
    return <TextField {...fieldProps} autoCorrect={false} value={text} onChangeText={onChange} />;
  }
  return (
    <Field label={fieldProps.label}>
      <Column gap="sm" align="flex-start">
        <OwnStationChips value={value} onChange={onChange} />
        <ChoiceChip icon={Search} label={t`Search stations`} onPress={onSearchStations} />
      </Column>
    </Field>
  );
}
