import { StyleSheet } from 'react-native';

import { ChoiceField } from '@/components/ui/ChoiceField';
import { Column } from '@/components/ui/Layout';
import { SEAT_EXPLANATIONS } from '@/constants/terms';
import { space } from '@/constants/theme';
import { type Seat, SEAT_LABELS } from '@/constants/tripOptions';

interface SeatFieldProps {
  /** The seats on offer. */
  seats: readonly Seat[];
  value: Seat;
  onChange: (seat: Seat) => void;
}

export function SeatField({ seats, value, onChange }: SeatFieldProps) {
  const availabilityNote = seats.includes('unreserved') ? '' : ' There are no unreserved seats on this day’s train.';
  return (
    <Column isFlexible style={styles.field}>
      <ChoiceField
        label="Seat"
        hint={SEAT_EXPLANATIONS[value] + availabilityNote}
        options={seats}
        getLabel={(seat) => SEAT_LABELS[seat]}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: space.md },
});
