import { t } from '@lingui/core/macro';

import type { EditorControls } from '@/components/itinerary/editor/editorTypes';
import { useEngine } from '@/hooks/useEngine';
import type { Omission } from '@/models/itinerary/text/types';
import type { Stop } from '@/models/itinerary/types';

import { formatChoiceName, MAX_OFFERED_CHOICE_COUNT } from './choiceText';
import { type Answer, Question } from './Question';
import { SourceQuote } from './SourceQuote';

interface OmissionQuestionProps {
  omission: Omission;
  controls: EditorControls;
  onSettle: () => void;
}

function describeReason({ reason }: Omission): string {
  switch (reason) {
    case 'unrecognized':
      return t`Not read: we don’t know this place`;
    case 'optional':
      return t`Left out: it sounds optional`;
    case 'distant':
      return t`Left out: it is far from your other stops`;
    case 'incidental':
      return t`Left out: it may not be a stop`;
    case 'cancelled':
      return t`Left out: your text drops it later`;
  }
}

/** Points out words that gave no stop, and offers to add one on their day. */
export function OmissionQuestion({ omission, controls, onSettle }: OmissionQuestionProps) {
  const engine = useEngine();
  const words = omission.source.name;

  function addStop(newStop: Stop) {
    if (controls.applyEdit({ kind: 'add_visit', dayIndex: omission.day - 1, newStop })) onSettle();
  }

  const answers: Answer[] = omission.candidates.slice(0, MAX_OFFERED_CHOICE_COUNT).map((choice) => {
    const name = formatChoiceName(engine, choice);
    return { label: t`Add ${name}`, onPress: () => addStop(engine.createStop(choice)) };
  });
  if (omission.reason === 'unrecognized' || omission.reason === 'distant')
    answers.push({ label: t`Search`, onPress: () => controls.pickStop(t`Find “${words}”`, addStop) });
  return (
    <Question text={describeReason(omission)} answers={[...answers, { label: t`Leave out`, onPress: onSettle }]}>
      <SourceQuote source={omission.source} />
    </Question>
  );
}
