import { ChoiceField } from '@/components/ui/ChoiceField';
import { SEAT_EXPLANATIONS } from '@/constants/terms';
import { type Seat, SEAT_LABELS } from '@/constants/tripOptions';
import { joinSentences } from '@/utils/sentences';

interface SeatFieldProps {
  label: string;
  /** The seats on offer. */
  seats: readonly Seat[];
  /** Follows the explanation of the seats. */
  note?: string;
  value: Seat;
  onChange: (seat: Seat) => void;
}

export function SeatField({ label, seats, note, value, onChange }: SeatFieldProps) {
  const hasGreenAlternative = value !== 'green' && seats.includes('green');
  return (
    <ChoiceField
      label={label}
      hint={joinSentences(SEAT_EXPLANATIONS[value], hasGreenAlternative && 'Green is first class.', note)}
      options={seats}
      getLabel={(seat) => SEAT_LABELS[seat]}
      value={value}
      onChange={onChange}
    />
  );
}
