import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { type Engine, useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import type { Segment, SegmentTag } from '@/models/segments/types';
import type { StationPair } from '@/models/store/types';
import { getLocalName } from '@/utils/i18n';

import { FareText } from './FareText';
import { LineStrip } from './LineStrip';
import { RideWarnings } from './RideWarnings';
import { SegmentLabels } from './SegmentLabels';
import { formatJourneySummary } from './segmentText';

interface SegmentCardProps {
  segment: Segment;
  /** The stations in From and To. The card names its own if they differ. */
  chosenEnds: StationPair;
  /** The passes for which its chips answer. */
  passIds: readonly string[];
  tags?: readonly SegmentTag[];
  /** When defined, the card is a radio button. Otherwise it is a plain button. */
  isSelected?: boolean;
  onPress: () => void;
  /** Controls shown beneath the pressable part. */
  footer?: ReactNode;
}

function formatTag(tag: SegmentTag): string {
  return { recommended: t`Recommended`, fastest: t`Fastest`, cheapest: t`Cheapest`, best_on_pass: t`Best on the pass` }[
    tag
  ];
}

function formatEnds({ getStation }: Engine, { fromStationId, toStationId }: StationPair): string {
  const from = getLocalName(getStation(fromStationId));
  const to = getLocalName(getStation(toStationId));
  return t`${from} to ${to}`;
}

/** One way to go, with its fare for one traveller. */
export function SegmentCard({
  segment,
  chosenEnds,
  passIds,
  tags = [],
  isSelected,
  onPress,
  footer,
}: SegmentCardProps) {
  const engine = useEngine();
  const theme = useTheme();
  const isRadio = isSelected !== undefined;
  const ends = formatEnds(engine, segment);
  const radioGlyph = isSelected ? CircleCheck : Circle;
  return (
    <Card style={[styles.card, isSelected && [styles.selected, { borderColor: theme.ink }]]}>
      <Touchable role={isRadio ? 'radio' : 'button'} aria-checked={isSelected} onPress={onPress} style={styles.body}>
        <Row>
          <Column gap="xxs" isFlexible>
            {tags.length > 0 && (
              <AppText variant="label" color={tags.includes('recommended') ? theme.accent : theme.inkMuted}>
                {tags.map(formatTag).join(' · ')}
              </AppText>
            )}
            <Row justify="space-between" isWrapping style={styles.figures}>
              {segment.mode === 'walk' ? (
                <AppText variant="title">{t`No fare`}</AppText>
              ) : (
                <FareText
                  isStatic
                  variant="title"
                  yen={segment.totalYen}
                  icYen={segment.icTotalYen}
                  estimateReasons={segment.estimateReasons}
                />
              )}
              <AppText variant="caption">{formatJourneySummary(segment)}</AppText>
            </Row>
          </Column>
          <Icon glyph={isRadio ? radioGlyph : ChevronRight} size={22} color={isSelected ? theme.ink : theme.inkMuted} />
        </Row>
        {ends !== formatEnds(engine, chosenEnds) && <AppText variant="label">{ends}</AppText>}
        <LineStrip steps={segment.steps} />
        <RideWarnings steps={segment.steps} />
        <SegmentLabels segment={segment} passIds={passIds} />
      </Touchable>
      {footer ? (
        <>
          <Divider />
          <Row justify="space-between" isWrapping style={styles.footer}>
            {footer}
          </Row>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The padding gives way to the thicker border, so selecting a card does not move its content.
  card: { gap: 0, padding: 1 },
  selected: { borderWidth: 2, padding: 0 },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  figures: { rowGap: 0 },
  footer: { rowGap: 0, paddingHorizontal: space.lg },
});
