import { plural, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { formatStopName } from '@/components/itinerary/stopText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { MIN_TOUCH_SIZE, space } from '@/constants/theme';
import { type Engine, useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import type { Stay, Stop } from '@/models/itinerary/types';

import type { EditorControls } from './editorTypes';

export interface AddedStop {
  stop: Stop;
  /** True if it was the last base already, so that nothing was added. */
  isRepeated: boolean;
}

/** Returns null if `stop` has been removed again. */
function describeAddedStop(engine: Engine, stays: readonly Stay[], { stop, isRepeated }: AddedStop): string | null {
  const name = formatStopName(engine, stop);
  if (isRepeated) return t`${name} is already your base, and day trips return there. To stay longer, add nights.`;
  const position = engine.findStopPosition(stays, stop);
  if (!position) return null;

  const { stay, stayIndex, dayOffset } = position;
  if (dayOffset !== null) {
    const dayNumber = engine.countNights(stays.slice(0, stayIndex)) + dayOffset + 1;
    const base = formatStopName(engine, stay.base);
    return t`${name}: day ${dayNumber}, from ${base}`;
  }
  const nightCount = stay.days.length;
  return plural(nightCount, { 0: `${name} added`, one: `${name}: # night`, other: `${name}: # nights` });
}

/** Says where the last stop went, and offers to make a town near the previous base a day trip. */
export function AddedStopStatus({
  controls: { itinerary, applyEdit },
  ...addedStop
}: AddedStop & { controls: EditorControls }) {
  const { stop, isRepeated } = addedStop;
  const engine = useEngine();
  const { tones } = useTheme();
  const text = describeAddedStop(engine, itinerary.stays, addedStop);
  if (text === null) return null;

  const name = formatStopName(engine, stop);
  const host = engine.findDayTripHost(itinerary.stays, stop);
  return (
    <Row isWrapping style={styles.row}>
      <LiveRegion text={text} style={styles.message}>
        <Icon glyph={isRepeated ? Info : Check} size={18} color={isRepeated ? tones.info.ink : tones.positive.ink} />
        <AppText variant="caption">{text}</AppText>
      </LiveRegion>
      {host && engine.isWithinDayTrip(host.base, stop) && (
        <Button
          variant="link"
          label={t`Make it a day trip`}
          aria-label={t`${name}: make it a day trip`}
          onPress={() => applyEdit({ kind: 'make_day_trip', stop })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, rowGap: 0, alignContent: 'center' },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
