import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet } from 'react-native';

import { LineSwatch } from '@/components/stations/LineSwatch';
import { StationRoundel } from '@/components/stations/StationRoundel';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import type { SegmentStep } from '@/models/segments/types';

function listStepNames(steps: readonly SegmentStep[]): string[] {
  return steps.flatMap((step, index) => {
    if (step.kind === 'walk') return 'Walk';
    const previousStep = steps[index - 1];
    const isSameTrain = step.ride.isThrough && previousStep?.kind === 'ride' && previousStep.nameEn === step.nameEn;
    return isSameTrain ? [] : step.nameEn;
  });
}

/** A route as one bar for each ride, between the station numbers of its two ends, above the names of its trains. */
export function LineStrip({ steps }: { steps: readonly SegmentStep[] }) {
  const firstStep = steps[0];
  const lastStep = steps.at(-1);
  if (steps.every((step) => step.kind === 'walk')) return null;
  return (
    <Column gap="xs">
      <Row gap="xxs" aria-hidden>
        {firstStep?.kind === 'ride' && firstStep.from.number !== null && (
          <StationRoundel number={firstStep.from.number} color={firstStep.lineColor} />
        )}
        {steps.map((step, index) =>
          step.kind === 'walk' ? (
            <Icon key={index} glyph={Footprints} size={16} />
          ) : (
            // The square root keeps a short connection visible beside a long ride.
            <LineSwatch
              key={index}
              color={step.lineColor}
              style={[styles.bar, { flexGrow: 1 + Math.sqrt(step.ride.minutes) }]}
            />
          ),
        )}
        {lastStep?.kind === 'ride' && lastStep.to.number !== null && (
          <StationRoundel number={lastStep.to.number} color={lastStep.lineColor} />
        )}
      </Row>
      <AppText variant="label">{listStepNames(steps).join(' › ')}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8 },
});
