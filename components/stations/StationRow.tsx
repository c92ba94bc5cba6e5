import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import type { StationLine, StationSummary } from '@/models/content/search/types';

import { LineSwatch } from './LineSwatch';

interface StationRowProps {
  summary: StationSummary;
  /** The sight that led to this station. */
  sightName?: string | null;
  /** Shown at the trailing edge, such as a distance. */
  detail?: string;
  onPress: () => void;
}

const MAX_LINE_COUNT = 2;

function StationLines({ lines }: { lines: readonly StationLine[] }) {
  if (lines.length === 0) return <Badge label="No fares yet" tone="caution" />;
  return (
    <Row isWrapping style={styles.wrappingRow}>
      {lines.slice(0, MAX_LINE_COUNT).map(({ name, color, number }) => (
        <Row key={name} gap="xs" style={styles.cell}>
          <LineSwatch color={color} style={styles.swatch} />
          <AppText variant="caption" isMuted>
            {number ? `${name} ${number}` : name}
          </AppText>
        </Row>
      ))}
      {lines.length > MAX_LINE_COUNT && (
        <AppText variant="caption" isMuted>{`+${lines.length - MAX_LINE_COUNT} more`}</AppText>
      )}
    </Row>
  );
}

export function StationRow({ summary, sightName, detail, onPress }: StationRowProps) {
  const { station, locality, lines, note } = summary;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row align="flex-start" justify="space-between" isWrapping style={styles.wrappingRow}>
        <Column style={styles.cell}>
          <AppText variant="heading">{station.nameEn}</AppText>
          <AppText variant="caption" isMuted>
            <AppText variant="caption" isMuted isJapanese>
              {station.nameJa}
            </AppText>
            {` · ${locality}`}
          </AppText>
        </Column>
        {detail ? <AppText variant="bodyStrong">{detail}</AppText> : null}
      </Row>
      <StationLines lines={lines} />
      {sightName ? <Badge label={`For ${sightName}`} tone="info" icon={MapPin} /> : null}
      {note ? <AppText variant="caption">{note}</AppText> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  wrappingRow: { rowGap: 0, columnGap: space.md },
  cell: { maxWidth: '100%' },
  swatch: { width: 10, height: 10 },
});
