import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';

import { SuggestionsButton } from '@/components/itinerary/SuggestionsButton';
import { PlanBanner } from '@/components/plan/PlanBanner';
import { StationPicker } from '@/components/stations/StationPicker';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { VerdictNotices } from '@/components/verdict/VerdictNotices';
import type { TripTerms } from '@/hooks/useAdviceTerms';
import { useEngine } from '@/hooks/useEngine';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ItineraryDraft } from '@/hooks/useItineraryDraft';
import { useShowToast } from '@/hooks/useShowToast';
import { useAdvice } from '@/hooks/useTripAdvice';
import type { Suggestion } from '@/models/itinerary/suggestions/types';
import type { Connection, Stop } from '@/models/itinerary/types';

import { type AddedStop, AddedStopStatus } from './AddedStopStatus';
import { AddStopsPicker } from './AddStopsPicker';
import { AnswerSummary } from './AnswerSummary';
import type { Annotations, EditorControls } from './editorTypes';
import { ModeMenu } from './ModeMenu';
import { StayList } from './StayList';
import { StopChips } from './StopChips';
import { StopMenu } from './StopMenu';

interface StopEditorProps {
  title: string;
  draft: ItineraryDraft;
  /** The trip's fields as they would be saved. */
  trip: TripTerms;
  annotations?: Annotations;
  saveBar: ReactNode;
  /** Shown between the stops and the banner. */
  children?: ReactNode;
}

type Dialog =
  | { kind: 'add_stops' }
  | { kind: 'picker'; title: string; onPick: (newStop: Stop) => void }
  | { kind: 'stop_menu'; stop: Stop }
  | { kind: 'mode_menu'; connection: Connection };

/** In a shorter window, or with large text, the answer scrolls with the stops instead of covering them. */
const MIN_HEIGHT_FOR_FIXED_ANSWER = 520;

/** The screen on which a trip is edited by the day, with its answer in view. */
export function StopEditor({ title, draft, trip, annotations, saveBar, children }: StopEditorProps) {
  const { itinerary, applyEdit } = draft;
  const engine = useEngine();
  const showToast = useShowToast();
  const isShortWindow = useIsShortWindow(MIN_HEIGHT_FOR_FIXED_ANSWER);
  const state = useAdvice(itinerary.legs, trip);
  const [hasChips] = useState(itinerary.stays.length === 0);
  const [addedStop, setAddedStop] = useState<AddedStop | null>(null);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const closeDialog = () => setDialog(null);

  const controls: EditorControls = {
    itinerary,
    applyEdit,
    pickStop: (pickerTitle, onPick) => setDialog({ kind: 'picker', title: pickerTitle, onPick }),
    openStopMenu: (stop) => setDialog({ kind: 'stop_menu', stop }),
    openModeMenu: (connection) => setDialog({ kind: 'mode_menu', connection }),
  };

  function addStop(newStop: Stop) {
    const edit = { kind: 'add', newStop } as const;
    if (applyEdit(edit)) setAddedStop({ stop: newStop, isRepeated: !engine.canEditItinerary(itinerary, edit) });
    else closeDialog();
  }

  function applySuggestion(suggestion: Suggestion, message: string) {
    draft.replaceItinerary(suggestion.itinerary);
    showToast(message, { label: t`Undo`, onPress: () => draft.undoFrom(suggestion.itinerary) });
  }

  const { assessment } = state;
  const contextStationIds = itinerary.stays.flatMap(({ base }) => base.stationId ?? []);
  const addedStatus = addedStop && <AddedStopStatus {...addedStop} controls={controls} />;
  const openSearch = () => setDialog({ kind: 'add_stops' });
  const answer = (itinerary.stays.length > 0 || saveBar) && (
    <Column gap="sm">
      {/* Applying a suggestion replaces a plan in use, which only Trip detail does. */}
      {!trip.isPlanInUse && (
        <SuggestionsButton getItinerary={() => itinerary} trip={trip} state={state} onApply={applySuggestion} />
      )}
      <AnswerSummary settings={trip} state={state} />
    </Column>
  );
  const fullFooter = answer && (
    <>
      {answer}
      {saveBar}
    </>
  );
  const intro = hasChips ? (
    <StopChips itinerary={itinerary} status={addedStatus} onAdd={addStop} onSearch={openSearch} />
  ) : (
    annotations?.renderIntro(draft)
  );
  const undoButton = (
    <IconButton
      icon={Undo2}
      label={t`Undo the last change`}
      disabled={!draft.canUndo}
      onPress={() => draft.undoFrom(itinerary)}
    />
  );

  return (
    <Screen title={title} actions={undoButton} footer={isShortWindow ? saveBar : fullFooter} hasOwnScroll>
      <StayList
        controls={controls}
        singleFares={assessment.singleFares}
        annotations={annotations}
        header={
          <>
            {intro}
            {isShortWindow && answer}
          </>
        }
      >
        {itinerary.stays.length > 0 && (
          <Button variant="secondary" icon={Plus} label={t`Add stops`} onPress={openSearch} />
        )}
        {children}
        {assessment.kind === 'judged' && (
          <>
            <PlanBanner state={state} verdict={assessment.verdict} settings={trip} />
            <VerdictNotices notices={assessment.decisiveNotices} />
          </>
        )}
      </StayList>
      {dialog?.kind === 'add_stops' && (
        <AddStopsPicker
          contextStationIds={contextStationIds}
          status={addedStatus}
          onAdd={addStop}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'picker' && (
        <StationPicker
          title={dialog.title}
          contextStationIds={contextStationIds}
          onClose={closeDialog}
          onChoose={(choice) => {
            closeDialog();
            dialog.onPick(engine.createStop(choice));
          }}
        />
      )}
      {dialog?.kind === 'stop_menu' && <StopMenu stop={dialog.stop} controls={controls} onClose={closeDialog} />}
      {dialog?.kind === 'mode_menu' && (
        <ModeMenu connection={dialog.connection} controls={controls} onClose={closeDialog} />
      )}
    </Screen>
  );
}
