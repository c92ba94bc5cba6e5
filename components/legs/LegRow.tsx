import { t } from '@lingui/core/macro';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, radius, space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import type { LegActions } from '@/hooks/useLegActions';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import type { Leg } from '@/models/trips/records';

import { useLegEvaluations } from './LegPlans';
import { formatLegName } from './legText';
import { LegSummary } from './LegSummary';

interface LegRowProps {
  legId: string;
  isDragging: boolean;
  actions: LegActions;
  onDragStart: () => void;
  onOpenMenu: (legId: string) => void;
}

const DELETE_SWIPE_DISTANCE = 110;

// The default spring takes most of a second to settle, and the leg is deleted only once it has.
const SWIPE_SPRING = { mass: 0.5, damping: 30, stiffness: 600 };

const DeleteBackdrop = memo(function DeleteBackdrop() {
  useLocale();
  const { fill, ink } = useTheme().tones.negative;
  return (
    <Row aria-hidden justify="flex-end" isFlexible style={[styles.backdrop, { backgroundColor: fill }]}>
      <Icon glyph={Trash} color={ink} />
      <AppText variant="bodyStrong" color={ink}>
        {t`Delete`}
      </AppText>
    </Row>
  );
});

const renderDeleteBackdrop = () => <DeleteBackdrop />;

function SummaryButton({ legId, onPress }: { legId: string; onPress: (evaluatedLeg: EvaluatedLeg<Leg>) => void }) {
  const evaluations = useLegEvaluations(legId);
  return (
    <Touchable onPress={() => onPress(evaluations.evaluatedLeg)} style={styles.summary}>
      <LegSummary {...evaluations} />
    </Touchable>
  );
}

function MenuButton({ legId, onPress }: { legId: string; onPress: () => void }) {
  const name = formatLegName(useEngine(), useLegEvaluations(legId).evaluatedLeg.leg);
  return <IconButton icon={EllipsisVertical} label={t`Options for ${name}`} onPress={onPress} />;
}

/** Takes only the leg's id, so that an edit does not render its gesture handlers again. */
export const LegRow = memo(function LegRow({ legId, isDragging, actions, onDragStart, onOpenMenu }: LegRowProps) {
  const theme = useTheme();
  const wasSwipedRef = useRef(false);

  // Swipeable rebuilds its gestures and worklets when one of these changes.
  const deleteLeg = useCallback(() => actions.deleteLeg(legId), [actions, legId]);
  const handleSwipeStart = useCallback(() => (wasSwipedRef.current = true), []);
  const handleSwipeClose = useCallback(() => (wasSwipedRef.current = false), []);

  function openLeg({ kind, leg }: EvaluatedLeg<Leg>) {
    // With a mouse, the end of a swipe is also a click.
    if (wasSwipedRef.current) return;
    if (kind === 'route') actions.openRideGuide(leg);
    else actions.openLegEditor(leg);
  }

  return (
    <Swipeable
      renderRightActions={renderDeleteBackdrop}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      animationOptions={SWIPE_SPRING}
      onSwipeableOpen={deleteLeg}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={handleSwipeClose}
      enabled={!isDragging}
      containerStyle={styles.row}
    >
      <Card style={[styles.card, isDragging && { borderColor: theme.accent }]}>
        <SummaryButton legId={legId} onPress={openLeg} />
        <Column style={styles.controls}>
          <MenuButton legId={legId} onPress={() => onOpenMenu(legId)} />
          {/* Hidden from screen readers and keyboards, which reorder through the menu. */}
          <Pressable testID="drag-handle" aria-hidden tabIndex={-1} onPressIn={onDragStart} style={styles.dragHandle}>
            <Icon glyph={GripHorizontal} size={22} color={isDragging ? theme.accent : theme.inkMuted} />
          </Pressable>
        </Column>
      </Card>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, marginBottom: space.sm },
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  summary: { flex: 1, padding: space.md, paddingRight: 0 },
  controls: { justifyContent: 'space-between', paddingVertical: space.xxs },
  dragHandle: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // Without this a browser takes the touch for scrolling.
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
  backdrop: { paddingHorizontal: space.lg, borderRadius: radius.md },
});
