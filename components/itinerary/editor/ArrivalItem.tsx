import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { StyleSheet } from 'react-native';

import { formatStopName } from '@/components/itinerary/stopText';
import { findMainLineColor, formatAdultTotal, formatTransport } from '@/components/legs/legSummaryText';
import { LineSwatch } from '@/components/stations/LineSwatch';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { type Engine, useEngine } from '@/hooks/useEngine';
import { useFontScale } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import type { ArrivalRow } from '@/models/itinerary/itineraryRows';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';

import type { EditorControls } from './editorTypes';
import { MissingFareNote } from './MissingFareNote';

interface ArrivalItemProps {
  row: ArrivalRow;
  /** The legs of the row's connection. */
  legs: readonly EvaluatedLeg[];
  controls: EditorControls;
}

const MIN_TRANSPORT_WIDTH = 80;

function describeTravel(engine: Engine, mainLeg: EvaluatedLeg | undefined): string {
  if (!mainLeg) return t`No travel counted`;
  if (engine.isSameStationWalk(mainLeg.leg)) return t`Walk`;
  const isUnknown = mainLeg.kind === 'own_fare' && mainLeg.hasNoFare && !mainLeg.leg.mode;
  return isUnknown ? t`Your own way` : formatTransport(mainLeg);
}

/** The line between two stays. It opens the choice of transport, and inserts a stop. */
export function ArrivalItem({ row: { stay, connection }, legs, controls }: ArrivalItemProps) {
  const engine = useEngine();
  const theme = useTheme();
  const fontScale = useFontScale();
  const name = formatStopName(engine, stay.base);
  const mainLeg = legs.find(({ kind }) => kind === 'route') ?? legs[0];
  const insertLabel = t`Add a stop before ${name}`;

  function insertStop() {
    controls.pickStop(insertLabel, (newStop) =>
      controls.applyEdit({ kind: 'insert_before', stop: stay.base, newStop }),
    );
  }

  return (
    <Row gap="xxs">
      <LineSwatch color={(mainLeg && findMainLineColor(mainLeg)) ?? theme.borderStrong} style={styles.track} />
      <Touchable
        accessibilityHint={t`Changes how you get to ${name}`}
        onPress={() => controls.openModeMenu(connection)}
        style={styles.travel}
      >
        <Row gap="xs" isWrapping>
          <Row gap="xs" style={[styles.transport, { flexBasis: MIN_TRANSPORT_WIDTH * fontScale }]}>
            <AppText variant="caption" isMuted>
              {describeTravel(engine, mainLeg)}
            </AppText>
            <Icon glyph={ChevronDown} size={14} color={theme.inkMuted} />
          </Row>
          <AppText variant="caption" style={styles.amount}>
            {formatAdultTotal(legs)}
          </AppText>
        </Row>
        <MissingFareNote connections={[connection]} legs={legs} />
      </Touchable>
      <IconButton icon={CirclePlus} label={insertLabel} color={theme.inkMuted} onPress={insertStop} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Centred under the roundel of a base.
  track: { alignSelf: 'stretch', width: 6, marginLeft: 18, borderRadius: 0 },
  transport: { flexGrow: 1 },
  amount: { flexShrink: 0, marginLeft: 'auto' },
  travel: { flex: 1, paddingLeft: space.md, paddingVertical: space.xs },
});
