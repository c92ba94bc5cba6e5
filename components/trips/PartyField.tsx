import { plural, t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_ADULT_COUNT, MAX_CHILD_COUNT, MAX_INFANT_COUNT } from '@/constants/limits';
import type { Party } from '@/models/trips/records';

interface PartyFieldProps {
  party: Party;
  onChange: (party: Party) => void;
}

function InfantsField({ party, onChange }: PartyFieldProps) {
  const { infants, seatedInfants } = party;
  return (
    <Field
      label={t`Children under 6`}
      hint={t`Two ride free with each ticket holder, on a lap or in an unreserved seat. A reserved seat of their own costs the child fare. Leave out a baby under 1 on a lap.`}
    >
      <ButtonRow>
        <Stepper
          decreaseLabel={t`Fewer under-sixes without a seat`}
          increaseLabel={t`More under-sixes without a seat`}
          value={infants}
          valueLabel={t`${infants} without a reserved seat`}
          min={0}
          max={MAX_INFANT_COUNT}
          onChange={(count) => onChange({ ...party, infants: count })}
        />
        <Stepper
          decreaseLabel={t`Fewer under-sixes with a seat`}
          increaseLabel={t`More under-sixes with a seat`}
          value={seatedInfants}
          valueLabel={t`${seatedInfants} with a reserved seat`}
          min={0}
          max={MAX_INFANT_COUNT}
          onChange={(count) => onChange({ ...party, seatedInfants: count })}
        />
      </ButtonRow>
    </Field>
  );
}

export function PartyField({ party, onChange }: PartyFieldProps) {
  const { adults, children } = party;
  const [showsInfants, setShowsInfants] = useState(party.infants + party.seatedInfants > 0);
  return (
    <Column gap={showsInfants ? 'lg' : undefined}>
      <Field label={t`Travellers`} hint={t`Children are 6 to 11 years old.`}>
        <ButtonRow>
          <Stepper
            decreaseLabel={t`Fewer adults`}
            increaseLabel={t`More adults`}
            value={adults}
            valueLabel={plural(adults, { one: '# adult', other: '# adults' })}
            min={1}
            max={MAX_ADULT_COUNT}
            onChange={(count) => onChange({ ...party, adults: count })}
          />
          <Stepper
            decreaseLabel={t`Fewer children`}
            increaseLabel={t`More children`}
            value={children}
            valueLabel={plural(children, { one: '# child', other: '# children' })}
            min={0}
            max={MAX_CHILD_COUNT}
            onChange={(count) => onChange({ ...party, children: count })}
          />
        </ButtonRow>
      </Field>
      {showsInfants ? (
        <InfantsField party={party} onChange={onChange} />
      ) : (
        <Button variant="link" icon={Plus} label={t`Add children under 6`} onPress={() => setShowsInfants(true)} />
      )}
    </Column>
  );
}
