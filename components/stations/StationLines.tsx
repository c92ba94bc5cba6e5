import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { space } from '@/constants/theme';
import type { StationLine } from '@/models/content/search/types';
import { getLocalName } from '@/utils/i18n';

import { LineSwatch } from './LineSwatch';

const MAX_LINE_COUNT = 2;

function describeLine({ line, operator, number }: StationLine): string {
  const operatorName = operator && (operator === 'jr' ? 'JR' : getLocalName(operator));
  const lineName = getLocalName(line);
  const name = operatorName ? t`${operatorName} ${lineName}` : lineName;
  return [name, number].filter(Boolean).join(' ');
}

export function StationLines({ lines }: { lines: readonly StationLine[] }) {
  const hiddenLineCount = lines.length - MAX_LINE_COUNT;
  return (
    <Row isWrapping style={styles.lines}>
      {lines.slice(0, MAX_LINE_COUNT).map((stationLine) => (
        <Row key={stationLine.line.nameEn} gap="xs" style={styles.line}>
          <LineSwatch color={stationLine.color} style={styles.swatch} />
          <AppText variant="caption" isMuted>
            {describeLine(stationLine)}
          </AppText>
        </Row>
      ))}
      {hiddenLineCount > 0 && <AppText variant="caption" isMuted>{t`+${hiddenLineCount} more`}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { rowGap: 0, columnGap: space.md },
  line: { maxWidth: '100%' },
  swatch: { width: 10, height: 10 },
});
