import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Layout';
import { PartyField } from '@/components/verdict/PartyField';
import { SEAT_EXPLANATIONS } from '@/constants/terms';
import { DEFAULT_SEATS, PASS_CLASSES, SEAT_LABELS } from '@/constants/tripOptions';
import type { QuickAssumptions } from '@/models/trips/types';

interface AssumptionFieldsProps {
  assumptions: QuickAssumptions;
  startDateError: string | undefined;
  onChange: (changes: Partial<QuickAssumptions>) => void;
}

export function AssumptionFields({ assumptions, startDateError, onChange }: AssumptionFieldsProps) {
  return (
    <Column gap="lg">
      <DateField
        label="Start date"
        value={assumptions.startDate}
        error={startDateError}
        onChange={(startDate) => onChange({ startDate })}
      />
      <PartyField party={assumptions} onChange={onChange} />
      <ChoiceField
        label="Seats"
        hint={SEAT_EXPLANATIONS[DEFAULT_SEATS[assumptions.passClass]]}
        options={PASS_CLASSES}
        getLabel={(passClass) => SEAT_LABELS[DEFAULT_SEATS[passClass]]}
        value={assumptions.passClass}
        onChange={(passClass) => onChange({ passClass })}
      />
    </Column>
  );
}
