import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Stepper } from '@/components/ui/Stepper';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import type { Stop } from '@/models/trips/types';
import { formatCount } from '@/utils/text';

interface StopRowProps {
  stop: Stop;
  index: number;
  onChange: (changes: Partial<Stop>) => void;
  onMoveUp: () => void;
  onRemove: () => void;
}

const MAX_NIGHTS = 30;

export function StopRow({ stop, index, onChange, onMoveUp, onRemove }: StopRowProps) {
  const { inkMuted } = useTheme();
  const { nameEn, nameJa } = useEngine().getStation(stop.stationId);
  const isFirst = index === 0;
  const isDayTrip = stop.isDayTrip && !isFirst;
  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <Column>
          <Badge label={String(index + 1)} />
        </Column>
        <Column isFlexible>
          <AppText variant="bodyStrong">{nameEn}</AppText>
          <AppText variant="small" isJapanese isMuted>
            {nameJa}
          </AppText>
        </Column>
        <IconButton icon={X} label={`Remove ${nameEn}`} color={inkMuted} onPress={onRemove} />
      </Row>
      <Row isWrapping>
        {!isFirst && (
          <ChoiceChip
            role="checkbox"
            label="Day trip"
            aria-label={`Day trip to ${nameEn}`}
            icon={isDayTrip ? SquareCheck : Square}
            isSelected={isDayTrip}
            onPress={() => onChange({ isDayTrip: !isDayTrip })}
          />
        )}
        {isDayTrip ? (
          <AppText variant="caption" isMuted>
            There and back
          </AppText>
        ) : (
          <Stepper
            decreaseLabel={`Fewer nights at ${nameEn}`}
            increaseLabel={`More nights at ${nameEn}`}
            value={stop.nights}
            valueLabel={formatCount(stop.nights, 'night')}
            min={0}
            max={MAX_NIGHTS}
            onChange={(nights) => onChange({ nights })}
          />
        )}
        {!isFirst && (
          <IconButton
            icon={ArrowUp}
            label={`Move ${nameEn} up`}
            color={inkMuted}
            onPress={onMoveUp}
            style={styles.moveButton}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, paddingBottom: space.md, paddingLeft: space.md, paddingRight: space.xs },
  moveButton: { marginLeft: 'auto' },
});
