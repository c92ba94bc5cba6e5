import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { AmountRow } from '@/components/verdict/AmountRow';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { PlanAdvice, RunnerUp } from '@/models/plan/adviceTypes';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';

import { OtherPlanSheet } from './OtherPlanSheet';
import { formatPlanName } from './planName';

function formatRunnerUpTitle(kind: RunnerUp['kind']): string {
  switch (kind) {
    case 'single_fares':
      return t`Single fares`;
    case 'national_pass':
      return t`The national pass`;
    case 'one_pass':
      return t`Just one pass`;
    case 'without_pass':
      return t`No pass`;
    case 'own_routes':
      return t`On your own trains`;
    case 'lowest_price':
      return t`Lowest price`;
  }
}

function RunnerUpRow({ title, trip, plan }: { title: string; trip: Trip; plan: EvaluatedPlan<Leg> }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const planName = formatPlanName(plan);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Row style={styles.row}>
          <Column isFlexible>
            <AmountRow label={title} yen={plan.totalYen} />
            {planName !== title && (
              <AppText variant="caption" isMuted>
                {planName}
              </AppText>
            )}
          </Column>
          <Icon glyph={ChevronRight} color={useTheme().inkMuted} />
        </Row>
      </Touchable>
      {isSheetOpen && <OtherPlanSheet title={title} trip={trip} plan={plan} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function RunnersUp({ trip, advice: { best, inUse, runnersUp } }: { trip: Trip; advice: PlanAdvice<Leg> }) {
  const rows = [
    ...(inUse && !inUse.isBest ? [{ title: t`Best plan`, plan: best }] : []),
    ...runnersUp
      .filter(({ isInUse }) => !isInUse)
      .map(({ kind, plan }) => ({ title: formatRunnerUpTitle(kind), plan })),
  ];
  if (rows.length === 0) return null;
  return (
    <Section title={t`Other ways to pay`} hint={t`Each is the cost of the whole trip.`}>
      <ListCard>
        {rows.map((row, index) => (
          <RunnerUpRow key={index} trip={trip} {...row} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.md },
});
