import { useController, useWatch } from 'react-hook-form';

import { describeInputError } from '@/components/trips/inputErrorText';
import { ListCard } from '@/components/ui/Card';
import type { FieldProps } from '@/components/ui/Field';
import type { InputProps } from '@/components/ui/Input';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';

import type { LegFormControl } from './legFormValues';

interface LegTextFieldProps extends FieldProps, InputProps {
  control: LegFormControl;
  name: 'from.name' | 'to.name' | 'fareYen' | 'childFareYen';
}

function LegTextField({ control, name, ...props }: LegTextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={describeInputError(fieldState.error)}
    />
  );
}

export function OwnFareFields({ control, hasChildren }: { control: LegFormControl; hasChildren: boolean }) {
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const passCoverage = useController({ control, name: 'isCoveredByPass' }).field;
  return (
    <Section title="Your own fare" hint="For a bus, a flight, or a train that Tabifare has no fares for.">
      <Column gap="lg">
        {from?.stationId === null && <LegTextField control={control} name="from.name" label="Starting point" />}
        {to?.stationId === null && <LegTextField control={control} name="to.name" label="Destination" />}
        <LegTextField
          control={control}
          name="fareYen"
          label="Adult fare in yen"
          hint="One way, for one adult."
          inputMode="numeric"
        />
        {hasChildren && (
          <LegTextField
            control={control}
            name="childFareYen"
            label="Child fare in yen"
            hint="Leave it blank if children pay the same."
            inputMode="numeric"
          />
        )}
        <ListCard>
          <SwitchRow
            label="The Japan Rail Pass covers it"
            hint="It covers JR trains, but not highway buses or flights."
            value={passCoverage.value}
            onChange={passCoverage.onChange}
          />
        </ListCard>
      </Column>
    </Section>
  );
}
