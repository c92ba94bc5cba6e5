import { t } from '@lingui/core/macro';

import { ChoiceField } from '@/components/ui/ChoiceField';
import { explainSeat, formatSeat } from '@/components/wording/termText';
import type { Seat } from '@/constants/tripOptions';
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
      hint={joinSentences(explainSeat(value), hasGreenAlternative && t`Green is first class.`, note)}
      options={seats}
      getLabel={formatSeat}
      value={value}
      onChange={onChange}
    />
  );
}
