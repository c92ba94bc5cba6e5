import { t } from '@lingui/core/macro';
import type { TextInputProps } from 'react-native';

import type { Slot } from '@/utils/phraseSlots';

type SlotFieldProps = { label: string } & Pick<TextInputProps, 'placeholder' | 'inputMode' | 'maxLength'>;

const NAME_FIELD = { maxLength: 60 };
const NUMBER_FIELD = { inputMode: 'numeric', maxLength: 2 } as const;

export function getSlotFieldProps(slot: Slot): SlotFieldProps {
  return {
    from: { ...NAME_FIELD, label: t`Where did you get on?` },
    to: { ...NAME_FIELD, label: t`Where are you going?` },
    station: { ...NAME_FIELD, label: t`Which station?` },
    train: { ...NAME_FIELD, label: t`Train or line`, placeholder: 'Hikari 505' },
    time: { maxLength: 10, label: t`Time`, placeholder: '14:30' },
    car: { ...NUMBER_FIELD, label: t`Car number` },
    seat: { maxLength: 20, label: t`Seat number`, placeholder: '12A' },
    name: { ...NAME_FIELD, label: t`Their name` },
    age: { ...NUMBER_FIELD, label: t`Their age` },
    adults: { ...NUMBER_FIELD, label: t`Number of adults` },
    children: { ...NUMBER_FIELD, label: t`Number of children` },
  }[slot];
}
