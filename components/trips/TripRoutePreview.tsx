import { StyleSheet } from 'react-native';

import { findMainLineColor, formatStopSequence } from '@/components/legs/legSummaryText';
import { getLegEnds } from '@/components/legs/legText';
import { LineSwatch } from '@/components/stations/LineSwatch';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';

const MAX_BAR_COUNT = 12;

/** A trip's first legs between towns, as bars in their lines' colours, above the names of their stops. */
export function TripRoutePreview({ legs: allLegs }: { legs: readonly EvaluatedLeg[] }) {
  const engine = useEngine();
  const theme = useTheme();
  const mainLegs = allLegs.filter((leg) => !engine.isLocalLeg(leg));
  const legs = mainLegs.length > 0 ? mainLegs : allLegs;
  const stopNames = legs
    .map(({ leg }) => getLegEnds(engine, leg))
    .flatMap(({ from, to }) => [from.name, to.name])
    .filter((name, index, names) => name !== names[index - 1]);
  return (
    <Column gap="xs" aria-hidden>
      <Row gap="xxs">
        {legs.slice(0, MAX_BAR_COUNT).map((leg, index) => (
          <LineSwatch key={index} color={findMainLineColor(leg) ?? theme.border} style={styles.bar} />
        ))}
      </Row>
      <AppText variant="caption">{formatStopSequence(stopNames)}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 6 },
});
