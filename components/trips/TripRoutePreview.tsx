import { Suspense } from 'react';
import { StyleSheet } from 'react-native';

import { findMainLineColor, formatStopSequence } from '@/components/legs/legSummaryText';
import { getLegEnds } from '@/components/legs/legText';
import { LineSwatch } from '@/components/stations/LineSwatch';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useBackgroundPricing } from '@/hooks/useBackgroundPricing';
import { useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import { useTripAssessment } from '@/hooks/useTripAssessment';
import type { Trip } from '@/models/trips/records';

const MAX_BAR_COUNT = 12;

function Preview({ colors, text }: { colors: readonly (string | undefined)[]; text: string }) {
  const theme = useTheme();
  return (
    <Column gap="xs" aria-hidden>
      <Row gap="xxs">
        {colors.map((color, index) => (
          <LineSwatch key={index} color={color ?? theme.border} style={styles.bar} />
        ))}
      </Row>
      <AppText variant="caption">{text}</AppText>
    </Column>
  );
}

function AssessedPreview({ trip }: { trip: Trip }) {
  const engine = useEngine();
  useBackgroundPricing(trip);
  const allLegs = useTripAssessment(trip).singleFares.legs;
  const mainLegs = allLegs.filter((leg) => !engine.isLocalLeg(leg));
  const legs = mainLegs.length > 0 ? mainLegs : allLegs;
  const stopNames = legs
    .map(({ leg }) => getLegEnds(engine, leg))
    .flatMap(({ from, to }) => [from.name, to.name])
    .filter((name, index, names) => name !== names[index - 1]);
  const colors = legs.slice(0, MAX_BAR_COUNT).map(findMainLineColor);
  return <Preview colors={colors} text={formatStopSequence(stopNames)} />;
}

/** A trip's first legs between towns, as bars in their lines' colours, above the names of their stops. */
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
