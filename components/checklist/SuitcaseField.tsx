import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { space } from '@/constants/theme';
import { useChecklistActions } from '@/hooks/useChecklistActions';
import { useEngine } from '@/hooks/useEngine';
import { useFontScale } from '@/hooks/useFontScale';
import type { Trip } from '@/models/trips/records';
import { translateContent } from '@/utils/i18n';
import { joinSentences } from '@/utils/sentences';

const MIN_QUESTION_WIDTH = 140;

function useSizeHint(): string {
  const { overCm } = useEngine().getBaggageRules().oversized;
  return t`Height, width and depth add up to over ${overCm} cm.`;
}

export function SuitcaseQuestion({ tripId }: { tripId: string }) {
  const { setLargeSuitcase } = useChecklistActions(tripId);
  const fontScale = useFontScale();
  return (
    <Card style={styles.card}>
      <Row isWrapping>
        <Column style={[styles.question, { flexBasis: MIN_QUESTION_WIDTH * fontScale }]} accessible>
          <AppText variant="bodyStrong">{t`Any large suitcase?`}</AppText>
          <AppText variant="caption" isMuted>
            {useSizeHint()}
          </AppText>
        </Column>
        <Row>
          <ChoiceChip label={t`Yes`} aria-label={t`Yes, a large suitcase`} onPress={() => setLargeSuitcase(true)} />
          <ChoiceChip label={t`No`} aria-label={t`No large suitcase`} onPress={() => setLargeSuitcase(false)} />
        </Row>
      </Row>
    </Card>
  );
}

/** Changes the answer to `SuitcaseQuestion`. */
export function SuitcaseSwitch({ trip }: { trip: Trip }) {
  const { forwarding } = useEngine().getBaggageRules();
  const { setLargeSuitcase } = useChecklistActions(trip.id);
  const sizeHint = useSizeHint();
  const advice = joinSentences(t`Where a ride says “Baggage seat”, reserve one.`, translateContent(forwarding.note));
  return (
    <ListCard>
      <SwitchRow
        label={t`Large suitcase`}
        hint={trip.hasLargeSuitcase ? advice : sizeHint}
        value={trip.hasLargeSuitcase === true}
        onChange={setLargeSuitcase}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
  question: { flexGrow: 1, flexShrink: 1 },
});
