import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Place, StationSummary } from '@/models/content/search/types';
import { getLocalName, translateContent } from '@/utils/i18n';

import { describeLastStretch } from './LastStretchNotice';
import { SignName } from './SignName';
import { StationLines } from './StationLines';

interface StationRowProps {
  summary: StationSummary;
  /** The place that the station serves. It becomes the row's title. */
  place?: Place | null;
  /** Shown at the trailing edge, such as a distance. */
  detail?: string;
  onPress: () => void;
}

export function StationRow({ summary, place, detail, onPress }: StationRowProps) {
  const theme = useTheme();
  const { station, lines } = summary;
  const name = getLocalName(place ?? station);
  const stationName = getLocalName(station);
  // A place beyond the network can be far from its station's city.
  const localities = place?.onward ? [] : summary.localities.filter((locality) => getLocalName(locality) !== name);
  const note = place ? place.note : summary.hint;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column>
        <Row align="flex-start" justify="space-between" isWrapping style={styles.header}>
          <AppText variant="heading">{name}</AppText>
          {detail ? <AppText variant="bodyStrong">{detail}</AppText> : null}
        </Row>
        <AppText variant="caption" isMuted>
          <SignName name={place ?? station} />
          {localities.map((locality) => ` · ${getLocalName(locality)}`).join('')}
        </AppText>
      </Column>
      {stationName !== name && (
        <Row isWrapping style={styles.stop}>
          <AppText variant="label">{t`Stop: ${stationName}`}</AppText>
          <SignName name={station} />
        </Row>
      )}
      <StationLines lines={lines} />
      {place?.onward && (
        <AppText variant="caption" color={theme.tones.caution.ink}>
          {describeLastStretch({ place, station, mode: place.onward })}
        </AppText>
      )}
      {note ? <AppText variant="caption">{translateContent(note)}</AppText> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  header: { rowGap: 0, columnGap: space.md },
  stop: { rowGap: 0 },
});
