import { plural, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatStopName } from '@/components/itinerary/stopText';
import { LineSwatch } from '@/components/stations/LineSwatch';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import { useFontScale } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import type { DayEntry } from '@/models/itinerary/tripDays';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';

import {
  describeLegProblem,
  findMainLineColor,
  formatAdultTotal,
  formatStopSequence,
  formatTransport,
} from './legSummaryText';
import { formatLegName, getLegEnds } from './legText';

const MIN_NAME_WIDTH = 84;

/** The amount beside a name wraps below it when the name would be narrower than `MIN_NAME_WIDTH`. */
function useNameStyle() {
  return { flexGrow: 1, flexBasis: MIN_NAME_WIDTH * useFontScale() };
}

interface MainLegLineProps {
  name: string;
  amount: string | null;
  details: string;
  /** Replaces `details`. */
  problem: string | null;
  lineColor: string | undefined;
  isRidden: boolean | undefined;
}

interface MinorLineProps {
  label: string;
  detail?: string;
  amount: string | null;
}

// An edit evaluates every leg again. The lines take strings, so those that it has not changed are not rendered again.
const MainLegLine = memo(function MainLegLine({
  name,
  amount,
  details,
  problem,
  lineColor,
  isRidden,
}: MainLegLineProps) {
  const theme = useTheme();
  const nameStyle = useNameStyle();
  return (
    <Row align="stretch">
      <LineSwatch color={lineColor ?? theme.borderStrong} style={styles.swatch} />
      <Column isFlexible>
        <Row align="flex-start" isWrapping style={styles.line}>
          <AppText variant="bodyStrong" style={nameStyle}>
            {name}
          </AppText>
          <AppText variant="label" style={styles.mainAmount}>
            {amount}
          </AppText>
        </Row>
        <Row gap="xs">
          {isRidden && <Icon glyph={Check} size={16} color={theme.tones.positive.ink} />}
          {problem !== null && <Icon glyph={TriangleAlert} size={16} color={theme.tones.caution.ink} />}
          {problem === null ? (
            <AppText variant="caption" isMuted>
              {details}
            </AppText>
          ) : (
            <AppText variant="caption" color={theme.tones.caution.ink}>
              {problem}
            </AppText>
          )}
        </Row>
      </Column>
    </Row>
  );
});

const MinorLine = memo(function MinorLine({ label, detail, amount }: MinorLineProps) {
  const nameStyle = useNameStyle();
  return (
    <Row align="flex-start" isWrapping style={styles.line}>
      <AppText variant="caption" style={nameStyle}>
        {label}
        {detail !== undefined && <AppText variant="caption" isMuted>{` · ${detail}`}</AppText>}
      </AppText>
      <AppText variant="caption" isMuted>
        {amount}
      </AppText>
    </Row>
  );
});

/** A line of a folded day. `legs` are those of the whole trip. */
export function DayEntryLine({ entry, legs }: { entry: DayEntry; legs: readonly EvaluatedLeg[] }) {
  const engine = useEngine();
  if (entry.kind === 'local_legs') {
    const localLegs = entry.legIndexes.map((legIndex) => legs[legIndex]!);
    const legCount = localLegs.length;
    return (
      <MinorLine
        label={formatStopSequence(entry.stops.map((stop) => formatStopName(engine, stop)))}
        detail={plural(legCount, { one: '#\u00A0leg', other: '#\u00A0legs' })}
        amount={formatAdultTotal(localLegs)}
      />
    );
  }
  const evaluatedLeg = legs[entry.legIndex]!;
  const { leg } = evaluatedLeg;
  const amount = formatAdultTotal([evaluatedLeg]);
  if (entry.kind === 'main_leg') {
    return (
      <MainLegLine
        name={formatLegName(engine, leg)}
        amount={amount}
        details={[leg.departureTime, formatTransport(evaluatedLeg)].filter(Boolean).join(' · ')}
        problem={describeLegProblem(evaluatedLeg)}
        lineColor={findMainLineColor(evaluatedLeg)}
        isRidden={leg.isRidden}
      />
    );
  }
  const place = getLegEnds(engine, leg).to.name;
  return <MinorLine label={t`Back to ${place}`} detail={leg.departureTime} amount={amount} />;
}

const styles = StyleSheet.create({
  swatch: { width: space.xs, marginVertical: space.xxs },
  line: { rowGap: 0 },
  mainAmount: { paddingTop: space.xxs },
});
