import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/trips/FormTextField';
import { ListCard } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { OWN_FARE_MODES, type OwnFareMode } from '@/constants/tripOptions';

import type { LegFormControl } from './legFormValues';
import { formatOwnFareMode } from './legText';

const MODE_OPTIONS = [...OWN_FARE_MODES, null];

function formatMode(mode: OwnFareMode | null): string {
  return mode === null ? t`Other` : formatOwnFareMode(mode);
}

interface OwnFareFieldsProps {
  control: LegFormControl;
  hasChildren: boolean;
  /** Focuses the adult fare, which scrolls it into view. */
  autoFocus: boolean;
}

export function OwnFareFields({ control, hasChildren, autoFocus }: OwnFareFieldsProps) {
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const mode = useController({ control, name: 'mode' }).field;
  const passCoverage = useController({ control, name: 'isCoveredByPass' }).field;
  return (
    <Section title={t`Your own fare`} hint={t`For a bus, a flight, or a train that Tabifare has no fares for.`}>
      <Column gap="lg">
        {from?.stationId === null && <FormTextField control={control} name="from.name" label={t`Starting point`} />}
        {to?.stationId === null && <FormTextField control={control} name="to.name" label={t`Destination`} />}
        <FormTextField
          control={control}
          name="fareYen"
          label={t`Adult fare in yen`}
          hint={t`One way, for one adult.`}
          inputMode="numeric"
          autoFocus={autoFocus}
        />
        {hasChildren && (
          <FormTextField
            control={control}
            name="childFareYen"
            label={t`Child fare in yen`}
            hint={t`Leave it blank if children pay the same.`}
            inputMode="numeric"
          />
        )}
        <ChoiceField
          label={t`How you go`}
          options={MODE_OPTIONS}
          getLabel={formatMode}
          value={mode.value}
          onChange={mode.onChange}
        />
        <ListCard>
          <SwitchRow
            label={t`The Japan Rail Pass covers it`}
            hint={t`It covers JR trains, but not highway buses or flights.`}
            value={passCoverage.value}
            onChange={passCoverage.onChange}
          />
        </ListCard>
      </Column>
    </Section>
  );
}
