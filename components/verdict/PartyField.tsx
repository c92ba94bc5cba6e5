import { ButtonRow } from '@/components/ui/ButtonRow';
import { Field } from '@/components/ui/Field';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_ADULT_COUNT, MAX_CHILD_COUNT } from '@/constants/limits';
import type { Party } from '@/models/trips/types';
import { formatCount } from '@/utils/text';

interface PartyFieldProps {
  party: Party;
  onChange: (party: Party) => void;
}

export function PartyField({ party, onChange }: PartyFieldProps) {
  const { adults, children } = party;
  return (
    <Field
      label="Travellers"
      hint="Children are 6 to 11 years old. Younger ones ride free without a seat of their own."
    >
      <ButtonRow>
        <Stepper
          noun="adults"
          value={adults}
          valueLabel={formatCount(adults, 'adult')}
          min={1}
          max={MAX_ADULT_COUNT}
          onChange={(adultCount) => onChange({ ...party, adults: adultCount })}
        />
        <Stepper
          noun="children"
          value={children}
          valueLabel={formatCount(children, 'child', 'children')}
          min={0}
          max={MAX_CHILD_COUNT}
          onChange={(childCount) => onChange({ ...party, children: childCount })}
        />
      </ButtonRow>
    </Field>
  );
}
