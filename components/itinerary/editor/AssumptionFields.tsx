import { t } from '@lingui/core/macro';

import { SeatField } from '@/components/segments/SeatField';
import { PartyField } from '@/components/trips/PartyField';
import { StartDateField } from '@/components/trips/StartDateField';
import { Column } from '@/components/ui/Layout';
import { DEFAULT_SEATS } from '@/constants/tripOptions';
import type { Party, TripSettings } from '@/models/trips/records';

export type Assumptions = Party & Pick<TripSettings, 'startDate' | 'passClass'>;

interface AssumptionFieldsProps {
  assumptions: Assumptions;
  startDateError: string | undefined;
  onChange: (changes: Partial<Assumptions>) => void;
}

export function AssumptionFields({ assumptions, startDateError, onChange }: AssumptionFieldsProps) {
  return (
    <Column gap="lg">
      <StartDateField
        value={assumptions.startDate}
        error={startDateError}
        onChange={(startDate) => onChange({ startDate })}
      />
      <PartyField party={assumptions} onChange={onChange} />
      <SeatField
        label={t`Seats`}
        seats={Object.values(DEFAULT_SEATS)}
        value={DEFAULT_SEATS[assumptions.passClass]}
        onChange={(seat) => onChange({ passClass: seat === 'green' ? 'green' : 'ordinary' })}
      />
    </Column>
  );
}
