import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';

import { formatLegName } from '@/components/legs/legText';
import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { MissingTripScreen } from '@/components/navigation/MissingScreen';
import { SaveBar } from '@/components/trips/SaveBar';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { type Engine, useEngine } from '@/hooks/useEngine';
import { useItineraryDraft } from '@/hooks/useItineraryDraft';
import { useLegs } from '@/hooks/useLegs';
import { useReportEdit } from '@/hooks/useReportEdit';
import { useTrip } from '@/hooks/useTrip';
import { useTripActions } from '@/hooks/useTripActions';
import { useTripItinerary } from '@/hooks/useTripItinerary';
import type { AffectedLeg } from '@/models/itinerary/tripEdit';
import type { EditResult } from '@/models/store/types';
import type { Trip } from '@/models/trips/records';
import { formatDate } from '@/utils/dates';

import { StopEditor } from './editor/StopEditor';

function describeAffectedLeg(engine: Engine, { leg, newDate }: AffectedLeg): string {
  const name = formatLegName(engine, leg);
  if (newDate === null) return t`${name} is removed, with what you entered for it.`;
  const oldDay = formatDate(leg.date);
  const newDay = formatDate(newDate);
  return t`${name} moves from ${oldDay} to ${newDay}. Change its booking too.`;
}

function SavedTripEditor({ trip }: { trip: Trip }) {
  const engine = useEngine();
  const router = useRouter();
  const { editTrip } = useTripActions();
  const reportEdit = useReportEdit();
  const savedLegs = useLegs(trip.id);
  const savedItinerary = useTripItinerary(trip);
  const [openedLegs] = useState(savedLegs);
  const draft = useItineraryDraft(() => savedItinerary);
  const [saveResult, setSaveResult] = useState<EditResult | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { legs } = draft.itinerary;

  const editedTrip = useMemo(
    () => ({ ...trip, ...engine.buildLegsEdit({ trip, legs: savedLegs }, legs).fields }),
    [engine, trip, savedLegs, legs],
  );

  function saveLegs() {
    const result = editTrip(trip.id, (saved) => engine.buildLegsEdit(saved, legs));
    setIsConfirming(false);
    setSaveResult(result);
    if (result.kind === 'refused') return;
    reportEdit(result, t`Days changed`);
    router.dismissTo({ pathname: '/trips/[tripId]', params: { tripId: trip.id } });
  }

  function listWarnings(): string[] {
    const warnings = engine.listAffectedLegs(savedLegs, legs).map((leg) => describeAffectedLeg(engine, leg));
    if (JSON.stringify(savedLegs) !== JSON.stringify(openedLegs)) {
      warnings.unshift(t`This trip’s legs have changed since you opened this screen. Saving replaces those changes.`);
    }
    return warnings;
  }

  function requestSave() {
    if (listWarnings().length > 0) setIsConfirming(true);
    else saveLegs();
  }

  const saveBar = (
    <SaveBar label={t`Save changes`} result={saveResult} isDisabled={!draft.canUndo} onSave={requestSave} />
  );
  return (
    <>
      <StopEditor title={t`Edit days`} draft={draft} trip={editedTrip} saveBar={saveBar} />
      {isConfirming && (
        <ConfirmDialog
          title={t`Save these changes?`}
          message={listWarnings().join('\n')}
          cancelLabel={t`Keep editing`}
          confirmLabel={t`Save`}
          onCancel={() => setIsConfirming(false)}
          onConfirm={saveLegs}
        />
      )}
      <DiscardGuard hasUnsavedChanges={draft.canUndo && saveResult?.kind !== 'done'} />
    </>
  );
}

export function EditDaysScreen({ tripId }: { tripId: string }) {
  const trip = useTrip(tripId);
  return trip ? <SavedTripEditor trip={trip} /> : <MissingTripScreen />;
}
