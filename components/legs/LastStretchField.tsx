import { t } from '@lingui/core/macro';
import { useController } from 'react-hook-form';

import { LastStretchNotice } from '@/components/stations/LastStretchNotice';
import { describeInputError } from '@/components/trips/inputErrorText';
import { TextField } from '@/components/ui/TextField';
import type { LastStretch } from '@/models/content/search/types';
import { getLocalName } from '@/utils/i18n';

import type { LegEnd, LegFormControl } from './legFormValues';

interface LastStretchFieldProps {
  control: LegFormControl;
  end: LegEnd;
  stretch: LastStretch;
}

/** Says that the fare stops short of a place and, on request, takes the fare of the rest. */
export function LastStretchField({ control, end, stretch }: LastStretchFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `stretchFares.${end}` });

  if (value === null) {
    return (
      <LastStretchNotice stationId={stretch.station.id} placeId={stretch.place.id} onEnterFare={() => onChange('')} />
    );
  }
  const station = getLocalName(stretch.station);
  const place = getLocalName(stretch.place);
  return (
    <TextField
      ref={ref}
      label={t`Fare in yen between ${station} and ${place}`}
      hint={t`One way, for one adult. It is added as a leg of its own.`}
      error={describeInputError(fieldState.error)}
      inputMode="numeric"
      autoFocus
      value={value}
      onChangeText={onChange}
    />
  );
}
