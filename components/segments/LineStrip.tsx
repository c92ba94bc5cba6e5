import type { LucideIcon } from 'lucide-react-native';
import Bus from 'lucide-react-native/icons/bus';
import CableCar from 'lucide-react-native/icons/cable-car';
import Footprints from 'lucide-react-native/icons/footprints';
import Ship from 'lucide-react-native/icons/ship';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { LineSwatch } from '@/components/stations/LineSwatch';
import { StationRoundel } from '@/components/stations/StationRoundel';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useLocale } from '@/hooks/useLocale';
import type { ServiceMode } from '@/models/content/schemas/network';
import type { RideStep, SegmentStep } from '@/models/segments/types';

import { formatTrainNames } from './segmentText';

const MODE_ICONS: Partial<Record<ServiceMode, LucideIcon>> = {
  local_bus: Bus,
  highway_bus: Bus,
  airport_bus: Bus,
  ferry: Ship,
  boat: Ship,
  funicular: CableCar,
  ropeway: CableCar,
};

function RideBar({ step: { ride, line } }: { step: RideStep }) {
  const modeIcon = MODE_ICONS[ride.service.mode];
  return (
    <>
      {modeIcon && <Icon glyph={modeIcon} size={16} />}
      {/* The square root keeps a short connection visible beside a long ride. */}
      <LineSwatch color={line.color} style={[styles.bar, { flexGrow: 1 + Math.sqrt(ride.minutes) }]} />
    </>
  );
}

/** A route as one bar for each ride, between the station numbers of its two ends, above the names of its trains. */
export const LineStrip = memo(function LineStrip({ steps }: { steps: readonly SegmentStep[] }) {
  useLocale();
  const firstStep = steps[0];
  const lastStep = steps.at(-1);
  if (steps.every((step) => step.kind === 'walk')) return null;
  return (
    <Column gap="xs">
      <Row gap="xxs" aria-hidden>
        {firstStep?.kind === 'ride' && firstStep.from.number !== null && (
          <StationRoundel number={firstStep.from.number} color={firstStep.line.color} />
        )}
        {steps.map((step, index) =>
          step.kind === 'walk' ? (
            <Icon key={index} glyph={Footprints} size={16} />
          ) : (
            <RideBar key={index} step={step} />
          ),
        )}
        {lastStep?.kind === 'ride' && lastStep.to.number !== null && (
          <StationRoundel number={lastStep.to.number} color={lastStep.line.color} />
        )}
      </Row>
      <AppText variant="label">{formatTrainNames(steps)}</AppText>
    </Column>
  );
});

const styles = StyleSheet.create({
  bar: { height: 8 },
});
