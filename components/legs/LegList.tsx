import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type DragEndParams, type RenderItemParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { space } from '@/constants/theme';
import { useDeferredMount } from '@/hooks/useDeferredMount';
import { useDragLayout } from '@/hooks/useDragLayout';
import { useDropKeys } from '@/hooks/useDropKeys';
import { type LegActions, useLegActions } from '@/hooks/useLegActions';
import { useLegs } from '@/hooks/useLegs';
import { usePlanInUse } from '@/hooks/usePlanInUse';
import { useScrollToAddedItem } from '@/hooks/useScrollToAddedItem';
import { useServices } from '@/hooks/useServices';
import { useTripAdvice } from '@/hooks/useTripAdvice';
import type { Leg, Trip } from '@/models/trips/records';

import { LegDayHeading } from './LegDayHeading';
import { buildLegListItems, getDropTarget, getItemKey, type LegListItem } from './legListItems';
import { LegMenu } from './LegMenu';
import { LegRow } from './LegRow';

interface LegListProps {
  trip: Trip;
  header: ReactElement;
  footer: ReactElement;
}

interface DraggableLegsProps extends LegListProps {
  actions: LegActions;
  onOpenMenu: (leg: Leg) => void;
}

const DROP_SPRING = { mass: 0.3, damping: 22, stiffness: 500, overshootClamping: true };

/** Memoised, so that opening a leg's menu does not render the list again. */
const DraggableLegs = memo(function DraggableLegs({ trip, header, footer, actions, onOpenMenu }: DraggableLegsProps) {
  const legs = useLegs(trip.id);
  const planInUse = usePlanInUse(trip);
  const { assessment, advice, isSearching } = useTripAdvice(trip);
  const shownPlan = planInUse ?? assessment.nationalPass;
  const singleFares = planInUse ? undefined : assessment.singleFares;
  const bestPlan = planInUse || isSearching ? undefined : advice?.best;
  const items = useMemo(() => buildLegListItems(legs), [legs]);
  const { listStyle, cellStyle, onHeaderLayout } = useDragLayout();
  const scrollProps = useScrollToAddedItem(items, getItemKey);
  const { keyProps, countDrop } = useDropKeys(getItemKey);
  const { playHaptic } = useServices();
  const { startDate } = trip;

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<LegListItem>) => (
      <View style={cellStyle}>
        {item.kind === 'day' ? (
          <LegDayHeading date={item.date} startDate={startDate} />
        ) : (
          <LegRow
            evaluatedLeg={shownPlan.legs[item.legIndex]!}
            singleFareLeg={singleFares?.legs[item.legIndex]}
            bestLeg={bestPlan?.legs[item.legIndex]}
            isDragging={isActive}
            actions={actions}
            onDragStart={drag}
            onOpenMenu={onOpenMenu}
          />
        )}
      </View>
    ),
    [cellStyle, startDate, shownPlan, singleFares, bestPlan, actions, onOpenMenu],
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
  const actions = useLegActions(props.trip.id);
  const [menuLeg, setMenuLeg] = useState<Leg | null>(null);

  // Mounting the gesture handlers takes several frames, so the header is drawn first.
  const isListMounted = useDeferredMount();
  if (!isListMounted) return props.header;

  return (
    <>
      <DraggableLegs {...props} actions={actions} onOpenMenu={setMenuLeg} />
      {menuLeg && <LegMenu leg={menuLeg} actions={actions} onClose={() => setMenuLeg(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: space.xl },
});
