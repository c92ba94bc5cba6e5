import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { formatLegName } from '@/components/legs/legText';
import { DiscardDialog } from '@/components/navigation/DiscardGuard';
import { FormTextField } from '@/components/trips/FormTextField';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { describeRefusal } from '@/hooks/refusalText';
import { useChecklist } from '@/hooks/useChecklist';
import { useEngine } from '@/hooks/useEngine';
import { useTripActions } from '@/hooks/useTripActions';
import type { Vehicle } from '@/models/guidance/today/vehicles';
import { legBookingSchema } from '@/models/store/legBookingSchema';
import type { Refusal } from '@/models/store/types';
import type { Leg, Trip } from '@/models/trips/records';
import { getLocalName } from '@/utils/i18n';

function formatTimeHint(vehicle: Vehicle | undefined): string {
  if (!vehicle) return t`In Japan time, such as 14:03.`;
  const name = getLocalName(vehicle);
  const station = getLocalName(vehicle.from);
  return t`When the ${name} leaves ${station}, such as 14:03.`;
}

/** Edits the traveller's own departure time, car, seat and note. */
export function LegBookingSheet({ trip, leg, onClose }: { trip: Trip; leg: Leg; onClose: () => void }) {
  const engine = useEngine();
  const { editTrip } = useTripActions();
  const checklist = useChecklist(trip);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const { departureTime = '', carNumber = '', seatNumber = '', note = '' } = leg;
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: valibotResolver(legBookingSchema),
    defaultValues: { departureTime, carNumber, seatNumber, note },
  });

  const saveDetails = handleSubmit((details) => {
    const result = editTrip(trip.id, (current) => engine.recordLegDetails(current, checklist, leg.id, details));
    if (result.kind === 'refused') setRefusal(result);
    else onClose();
  });

  if (isConfirmingDiscard) return <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />;
  const plannedLeg = checklist?.plan.legs.find((candidate) => candidate.leg.id === leg.id);
  const vehicle = plannedLeg?.kind === 'route' ? engine.findMainVehicle(plannedLeg.segment) : undefined;
  return (
    <Sheet title={formatLegName(engine, leg)} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      <FormTextField
        control={control}
        name="departureTime"
        label={t`Departure time`}
        hint={formatTimeHint(vehicle)}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormTextField
            control={control}
            name="carNumber"
            label={t({ message: 'Car', context: 'The number of a train’s car' })}
            keyboardType="numbers-and-punctuation"
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="seatNumber"
            label={t({ message: 'Seats', context: 'Seat numbers' })}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Column>
      </Row>
      <FormTextField control={control} name="note" label={t`Note`} multiline />
      {refusal && <Notice tone="negative" message={describeRefusal(refusal)} />}
      <ButtonRow>
        <Button variant="secondary" label={t`Cancel`} onPress={onClose} />
        <Button label={t`Save`} onPress={() => saveDetails()} />
      </ButtonRow>
    </Sheet>
  );
}
