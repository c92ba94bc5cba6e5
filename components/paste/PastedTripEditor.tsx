import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Annotations } from '@/components/itinerary/editor/editorTypes';
import { NewTripEditor } from '@/components/itinerary/NewTripEditor';
import { DiscardDialog } from '@/components/navigation/DiscardGuard';
import { isTravelDate } from '@/components/trips/isTravelDate';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { formatParty } from '@/components/verdict/verdictText';
import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import type { Omission, ParsedItinerary } from '@/models/itinerary/text/types';
import type { Stop } from '@/models/itinerary/types';
import { formatDate } from '@/utils/dates';

import { DoubtQuestion } from './DoubtQuestion';
import { OmissionQuestion } from './OmissionQuestion';
import { SourceQuote } from './SourceQuote';

interface PastedTripEditorProps {
  parsed: ParsedItinerary;
  onEditText: () => void;
}

interface ReadingSummaryProps extends PastedTripEditorProps {
  questionCount: number;
  isEdited: boolean;
}

/** Returns null if the text's own start date is used. */
function describeStartDate({ startDate }: ParsedItinerary): string | null {
  if (startDate.kind !== 'known') return t`It has no dates, so set the start date below the stops.`;
  const day = formatDate(startDate.date, 'dayMonthYear');
  return isTravelDate(startDate.date) ? null : t`We have no fares for ${day}, so set the start date below the stops.`;
}

function ReadingSummary({ parsed, questionCount, isEdited, onEditText }: ReadingSummaryProps) {
  const { ink } = useTheme().tones.caution;
  const [isConfirming, setIsConfirming] = useState(false);
  const stopCount = parsed.stops.length;
  const dateNote = describeStartDate(parsed);
  const party = formatParty({ ...TRIP_DEFAULTS, ...parsed.party });
  return (
    <Column>
      <Row justify="space-between" isWrapping style={styles.title}>
        <AppText variant="bodyStrong">
          {plural(stopCount, { one: 'Your text has # stop', other: 'Your text has # stops' })}
        </AppText>
        <Button variant="link" label={t`Edit the text`} onPress={isEdited ? () => setIsConfirming(true) : onEditText} />
      </Row>
      {questionCount > 0 && (
        <AppText variant="label" color={ink}>
          {plural(questionCount, {
            one: '# thing to check is marked below.',
            other: '# things to check are marked below.',
          })}
        </AppText>
      )}
      {dateNote !== null && (
        <AppText variant="caption" isMuted>
          {dateNote}
        </AppText>
      )}
      <AppText variant="caption" isMuted>
        {t`Read as a trip for ${party}. You can change that below the stops.`}
      </AppText>
      {isConfirming && <DiscardDialog onDiscard={onEditText} onCancel={() => setIsConfirming(false)} />}
    </Column>
  );
}

/** The stop editor on a pasted text. Each stop shows its words, and what is doubtful or unread is asked about. */
export function PastedTripEditor({ parsed, onEditText }: PastedTripEditorProps) {
  const engine = useEngine();
  const [{ stays, records, parsedStops }] = useState(() => engine.groupPastedStops(parsed.stops));
  const [settledItems, setSettledItems] = useState<readonly (Stop | Omission)[]>([]);
  const settleItem = (item: Stop | Omission) => setSettledItems((items) => [...items, item]);
  const omissions = parsed.omissions.filter((omission) => !settledItems.includes(omission));

  function listDoubts(stops: readonly Stop[]) {
    return stops.flatMap((stop) => {
      const parsedStop = parsedStops.get(stop);
      if (!parsedStop?.doubt || settledItems.includes(stop)) return [];
      return { stop, choice: parsedStop.choice, doubt: parsedStop.doubt };
    });
  }

  const annotations: Annotations = {
    renderIntro({ itinerary, canUndo }) {
      const stops = itinerary.stays.flatMap(({ base, days }) => [base, ...days.flat()]);
      const questionCount = listDoubts(stops).length + omissions.length;
      return (
        <ReadingSummary parsed={parsed} questionCount={questionCount} isEdited={canUndo} onEditText={onEditText} />
      );
    },
    renderSource(stop) {
      const parsedStop = parsedStops.get(stop);
      return parsedStop ? <SourceQuote source={parsedStop.source} /> : null;
    },
    renderQuestions(controls, stops, isOnDay) {
      const doubts = listDoubts(stops);
      const dayOmissions = omissions.filter(({ day }) => isOnDay?.(day - 1));
      if (doubts.length + dayOmissions.length === 0) return null;
      return (
        <Column gap="xs">
          {doubts.map((doubt, index) => (
            <DoubtQuestion key={index} {...doubt} controls={controls} onSettle={() => settleItem(doubt.stop)} />
          ))}
          {dayOmissions.map((omission) => (
            <OmissionQuestion
              key={parsed.omissions.indexOf(omission)}
              omission={omission}
              controls={controls}
              onSettle={() => settleItem(omission)}
            />
          ))}
        </Column>
      );
    },
  };

  const startDate =
    parsed.startDate.kind === 'known' && isTravelDate(parsed.startDate.date) ? parsed.startDate.date : undefined;
  return (
    <NewTripEditor
      title={t`Your itinerary`}
      origin="paste"
      initial={{ stays, records, startDate, party: parsed.party }}
      annotations={annotations}
    />
  );
}

const styles = StyleSheet.create({
  title: { rowGap: 0 },
});
