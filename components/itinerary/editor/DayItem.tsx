import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DayLabel } from '@/components/itinerary/DayLabel';
import { OverloadBadge } from '@/components/itinerary/OverloadBadge';
import { formatStopName } from '@/components/itinerary/stopText';
import { formatAdultTotal } from '@/components/legs/legSummaryText';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import { useFontScale } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import type { DayRow } from '@/models/itinerary/itineraryRows';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';

import type { Annotations, EditorControls } from './editorTypes';
import { MissingFareNote } from './MissingFareNote';

interface DayItemProps {
  row: DayRow;
  /** The legs of the row's connections. */
  legs: readonly EvaluatedLeg[];
  controls: EditorControls;
  annotations: Annotations | undefined;
}

const MIN_VISITS_WIDTH = 140;

/** With `source`, the chip takes a whole line. */
function VisitChip({ name, source, onPress }: { name: string; source: ReactNode; onPress: () => void }) {
  const { fill } = useTheme().tones.neutral;
  return (
    <Touchable
      accessibilityHint={t`Opens its options`}
      onPress={onPress}
      style={[styles.chip, Boolean(source) && styles.wideChip, { backgroundColor: fill }]}
    >
      <AppText variant="label">{name}</AppText>
      {source}
    </Touchable>
  );
}

/** One day of a stay's card. */
export function DayItem({ row, legs, controls, annotations }: DayItemProps) {
  const { stay, date, dayIndex, visits, overloadMinutes } = row;
  const engine = useEngine();
  const theme = useTheme();
  const fontScale = useFontScale();
  const base = formatStopName(engine, stay.base);
  const dayNumber = dayIndex + 1;
  const addLabel = t`Add a place to day ${dayNumber}`;
  const questions = annotations?.renderQuestions(controls, visits, (index) => index === dayIndex);
  const summary = visits.length > 0 ? [t`Back to ${base}`, formatAdultTotal(legs)] : [t`In ${base}`];

  function addVisit() {
    controls.pickStop(addLabel, (newStop) => controls.applyEdit({ kind: 'add_visit', dayIndex, newStop }));
  }

  return (
    <Card style={[styles.card, !row.isLastOfStay && styles.aboveDay]}>
      <Row gap="xxs" align="flex-start">
        <Row align={visits.length > 0 ? 'flex-start' : 'center'} isWrapping isFlexible style={styles.day}>
          <DayLabel startDate={controls.itinerary.startDate} date={date} />
          <Column gap="xs" style={[styles.visits, { flexBasis: MIN_VISITS_WIDTH * fontScale }]}>
            {visits.length > 0 && (
              <Row gap="xs" isWrapping>
                {visits.map((visit, index) => (
                  <VisitChip
                    key={index}
                    name={formatStopName(engine, visit)}
                    source={annotations?.renderSource(visit)}
                    onPress={() => controls.openStopMenu(visit)}
                  />
                ))}
              </Row>
            )}
            <AppText variant="caption" isMuted>
              {summary.filter(Boolean).join(' · ')}
            </AppText>
            <MissingFareNote connections={row.connections} legs={legs} />
            {overloadMinutes !== null && <OverloadBadge travelMinutes={overloadMinutes} />}
          </Column>
        </Row>
        <IconButton icon={Plus} label={addLabel} color={theme.accent} onPress={addVisit} />
      </Row>
      {questions && <Column style={styles.questions}>{questions}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    padding: 0,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  aboveDay: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  day: { paddingVertical: space.xxs },
  visits: { flexGrow: 1, flexShrink: 1 },
  chip: { maxWidth: '100%', paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.md },
  wideChip: { width: '100%' },
  questions: { paddingVertical: space.xs, paddingRight: space.md },
});
