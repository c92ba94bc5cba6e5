import { t } from '@lingui/core/macro';

import type { EditorControls } from '@/components/itinerary/editor/editorTypes';
import { formatStopName } from '@/components/itinerary/stopText';
import { useEngine } from '@/hooks/useEngine';
import type { Doubt, ParsedStop } from '@/models/itinerary/text/types';
import type { Stop } from '@/models/itinerary/types';

import { formatChoiceName, MAX_OFFERED_CHOICE_COUNT } from './choiceText';
import { type Answer, Question } from './Question';

interface DoubtQuestionProps {
  stop: Stop;
  choice: ParsedStop['choice'];
  doubt: Doubt;
  controls: EditorControls;
  /** Called for an answer that leaves `stop` in the itinerary. */
  onSettle: () => void;
}

/** Asks about a stop that the parser is not sure of. */
export function DoubtQuestion({ stop, choice, doubt, controls, onSettle }: DoubtQuestionProps) {
  const { itinerary, applyEdit, pickStop, openStopMenu } = controls;
  const engine = useEngine();
  const name = formatStopName(engine, stop);
  const isVisit = !itinerary.stays.some(({ base }) => base === stop);
  const replaceStop = (newStop: Stop) => applyEdit({ kind: 'replace', stop, newStop });

  const keep: Answer = { label: t`Yes`, onPress: onSettle };
  const remove: Answer = { label: t`Remove`, onPress: () => applyEdit({ kind: 'remove', stop }) };
  const search: Answer = { label: t`Another place`, onPress: () => pickStop(t`Replace ${name}`, replaceStop) };

  function createSettlingAnswer(label: string, onPress: () => void): Answer {
    return {
      label,
      onPress: () => {
        onPress();
        onSettle();
      },
    };
  }

  switch (doubt.kind) {
    case 'misspelled':
    case 'namesake': {
      const place = formatChoiceName(engine, choice);
      const alternatives = doubt.alternatives.slice(0, MAX_OFFERED_CHOICE_COUNT).map((alternative) => ({
        label: formatChoiceName(engine, alternative),
        onPress: () => replaceStop(engine.createStop(alternative)),
      }));
      return <Question text={t`Did you mean ${place}?`} answers={[keep, ...alternatives, search, remove]} />;
    }
    case 'tentative':
      return <Question text={t`Are you going to ${name}?`} answers={[keep, remove]} />;
    case 'implied':
      return <Question text={t`Your text does not name ${name}. Is it right?`} answers={[keep, search, remove]} />;
    case 'role_assumed': {
      if (engine.canEditItinerary(itinerary, { kind: 'make_stay', stop })) {
        const stay = createSettlingAnswer(t`I stay overnight`, () => applyEdit({ kind: 'make_stay', stop }));
        return <Question text={t`Is ${name} just for the day?`} answers={[keep, stay]} />;
      }
      const dayTrip = createSettlingAnswer(t`It’s a day trip`, () => applyEdit({ kind: 'make_day_trip', stop }));
      const canBeDayTrip = engine.canEditItinerary(itinerary, { kind: 'make_day_trip', stop });
      return <Question text={t`Do you stay overnight in ${name}?`} answers={[keep, canBeDayTrip ? dayTrip : remove]} />;
    }
    case 'day_assumed': {
      if (!isVisit)
        return (
          <Question
            text={t`We guessed when you reach ${name}. Check the nights before it.`}
            answers={[{ ...keep, label: t`Looks right` }]}
          />
        );
      const otherDay = createSettlingAnswer(t`Another day`, () => openStopMenu(stop));
      return <Question text={t`Your text gives no day for ${name}. Is this one right?`} answers={[keep, otherDay]} />;
    }
  }
}
