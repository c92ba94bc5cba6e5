import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type DragEndParams, type RenderItemParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { space } from '@/constants/theme';
import { useDeferredMount } from '@/hooks/useDeferredMount';
import { useDragLayout } from '@/hooks/useDragLayout';
import { useDropKeys } from '@/hooks/useDropKeys';
import { type LegActions, useLegActions } from '@/hooks/useLegActions';
import { useScrollToAddedItem } from '@/hooks/useScrollToAddedItem';
import { useServices } from '@/hooks/useServices';
import { useTripAssessment } from '@/hooks/useTripAssessment';
import type { Trip } from '@/models/trips/types';
import { getPassWindow, isInWindow } from '@/utils/tripDates';

import { LegDayHeading } from './LegDayHeading';
import { type AssessedLeg, buildLegListItems, getDropTarget, getItemKey, type LegListItem } from './legListItems';
import { LegMenu } from './LegMenu';
import { LegRow } from './LegRow';

interface LegListProps {
  trip: Trip;
  header: ReactElement;
  footer: ReactElement;
}

interface DraggableLegsProps extends LegListProps {
  actions: LegActions;
  onOpenMenu: (assessedLeg: AssessedLeg) => void;
}

const DROP_SPRING = { mass: 0.3, damping: 22, stiffness: 500, overshootClamping: true };

/** Memoised, so that opening a leg's menu does not render the list again. */
const DraggableLegs = memo(function DraggableLegs({ trip, header, footer, actions, onOpenMenu }: DraggableLegsProps) {
  const { legs } = useTripAssessment(trip);
  const items = useMemo(() => buildLegListItems(legs), [legs]);
  const { listStyle, cellStyle, onHeaderLayout } = useDragLayout();
  const scrollProps = useScrollToAddedItem(items, getItemKey);
  const { keyProps, countDrop } = useDropKeys(getItemKey);
  const { playHaptic } = useServices();
  const { startDate } = trip;
  const { firstDate, lastDate } = getPassWindow(trip);

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<LegListItem>) => (
      <View style={cellStyle}>
        {item.kind === 'day' ? (
          <LegDayHeading date={item.date} startDate={startDate} />
        ) : (
          <LegRow
            assessedLeg={item}
            isInPassWindow={isInWindow({ firstDate, lastDate }, item.leg.date)}
            isDragging={isActive}
            actions={actions}
            onDragStart={drag}
            onOpenMenu={onOpenMenu}
          />
        )}
      </View>
    ),
    [cellStyle, startDate, firstDate, lastDate, actions, onOpenMenu],
  );

  function dropLeg({ data, from, to }: DragEndParams<LegListItem>) {
    playHaptic('drop');
    countDrop(data.slice(Math.min(from, to), Math.max(from, to) + 1));
    const item = data[to];
    if (from === to || !item || item.kind === 'day') return;
    const { legIndex, date } = getDropTarget(data, to);
    actions.moveLeg(item.leg, legIndex, date);
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        {...scrollProps}
        {...keyProps}
        data={items}
        renderItem={renderItem}
        onDragBegin={() => playHaptic('lift')}
        onDragEnd={dropLeg}
        ListHeaderComponent={<View onLayout={onHeaderLayout}>{header}</View>}
        ListFooterComponent={footer}
        // Lets the list scroll and the rows swipe before the drag gesture activates.
        activationDistance={20}
        animationConfig={DROP_SPRING}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={5}
        style={listStyle}
        containerStyle={styles.fill}
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
});

/** A trip's legs under their days, with drag to reorder, swipe to delete and a menu for each leg. */
export function LegList(props: LegListProps) {
  const actions = useLegActions(props.trip);
  const [menuLeg, setMenuLeg] = useState<AssessedLeg | null>(null);

  // Mounting the gesture handlers takes several frames, so the header is drawn first.
  const isListMounted = useDeferredMount();
  if (!isListMounted) return props.header;

  return (
    <>
      <DraggableLegs {...props} actions={actions} onOpenMenu={setMenuLeg} />
      {menuLeg && <LegMenu assessedLeg={menuLeg} actions={actions} onClose={() => setMenuLeg(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: space.xl },
});
