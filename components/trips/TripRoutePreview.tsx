import { Suspense } from 'react';
import { StyleSheet } from 'react-native';

import { getLegEnds } from '@/components/legs/legText';
import { LineSwatch } from '@/components/stations/LineSwatch';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import { useTripAssessment } from '@/hooks/useTripAssessment';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import type { Trip } from '@/models/trips/records';
import { minBy } from '@/utils/collections';

const MAX_PREVIEW_LEG_COUNT = 12;

/** Returns the line colour of the leg's longest ride, or undefined if it has no rides. */
function findMainLineColor(leg: EvaluatedLeg): string | undefined {
  const steps = leg.kind === 'route' ? leg.segment.steps : [];
  const rideSteps = steps.filter((step) => step.kind === 'ride');
  return minBy(rideSteps, ({ ride }) => -ride.minutes)?.line.color;
}

function Preview({ colors, text }: { colors: readonly (string | undefined)[]; text: string }) {
  const theme = useTheme();
  return (
    <Column gap="xs" aria-hidden>
      <Row gap="xxs">
        {colors.map((color, index) => (
          <LineSwatch key={index} color={color ?? theme.border} style={styles.bar} />
        ))}
      </Row>
      <AppText variant="caption" numberOfLines={1}>
        {text}
      </AppText>
    </Column>
  );
}

function AssessedPreview({ trip }: { trip: Trip }) {
  const engine = useEngine();
  const legs = useTripAssessment(trip).singleFares.legs.slice(0, MAX_PREVIEW_LEG_COUNT);
  const stopNames = legs
    .map(({ leg }) => getLegEnds(engine, leg))
    .flatMap(({ from, to }) => [from.name, to.name])
    .filter((name, index, names) => name !== names[index - 1]);
  return <Preview colors={legs.map(findMainLineColor)} text={stopNames.join(' › ')} />;
}

/** A trip's first legs as bars in their lines' colours, above the names of their stops. */
export function TripRoutePreview({ trip }: { trip: Trip }) {
  return (
    // The no-break space keeps the card's height while the engine loads.
    <Suspense fallback={<Preview colors={[undefined]} text={'\u00A0'} />}>
      <AssessedPreview trip={trip} />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 6 },
});
