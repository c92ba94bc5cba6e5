import { t } from '@lingui/core/macro';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type DragEndParams, type RenderItemParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import type { DayFolding } from '@/hooks/useDayFolding';
import { useDragLayout } from '@/hooks/useDragLayout';
import { useDropKeys } from '@/hooks/useDropKeys';
import { useEngine } from '@/hooks/useEngine';
import { type LegActions, useLegActions } from '@/hooks/useLegActions';
import { useLegs } from '@/hooks/useLegs';
import { usePlanInUse } from '@/hooks/usePlanInUse';
import { type ScrollTarget, useScrollToItem } from '@/hooks/useScrollToItem';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useTripAssessment } from '@/hooks/useTripAssessment';
import type { Trip } from '@/models/trips/records';

import { buildLegListItems, countHiddenDays, getDropTarget, getItemKey, type LegListItem } from './legListItems';
import { LegMenu } from './LegMenu';
import { LegPlansProvider } from './LegPlans';
import { LegRow } from './LegRow';
import { TripDayRow } from './TripDayRow';

interface LegListProps {
  trip: Trip;
  folding: DayFolding;
  header: ReactElement;
  footer: ReactElement;
}

interface DraggableLegsProps extends LegListProps {
  actions: LegActions;
  onOpenMenu: (legId: string) => void;
}

const DROP_SPRING = { mass: 0.3, damping: 22, stiffness: 500, overshootClamping: true };

/** Memoised, so that opening a leg's menu does not render the list again. */
const DraggableLegs = memo(function DraggableLegs(props: DraggableLegsProps) {
  const { trip, header, footer, actions, onOpenMenu } = props;
  const { unfoldedDates, deferredLegs, addedLeg, firstShownDate, showEarlierDays, toggleDate } = props.folding;
  const { startDate } = trip;
  const engine = useEngine();
  const today = useToday();
  const legs = useLegs(trip.id);
  const planInUse = usePlanInUse(trip);
  const { singleFares } = useTripAssessment(trip);
  const pricedLegs = (planInUse ?? singleFares).legs;

  const days = useMemo(() => engine.listTripDays(pricedLegs, startDate, today), [engine, pricedLegs, startDate, today]);
  const hiddenDayCount = countHiddenDays(days, firstShownDate);
  const items = useMemo(
    () =>
      buildLegListItems(days.slice(hiddenDayCount), legs, unfoldedDates).filter(
        (item) => item.kind === 'day' || !deferredLegs.includes(item.leg),
      ),
    [days, hiddenDayCount, legs, unfoldedDates, deferredLegs],
  );
  const { listStyle, cellPadding, remeasureCells } = useDragLayout();
  const [todayTarget, setTodayTarget] = useState<ScrollTarget | null>(null);
  const scrollTarget = useMemo(
    (): ScrollTarget | null => (addedLeg ? { key: addedLeg.id, alignment: 'center' } : todayTarget),
    [addedLeg, todayTarget],
  );
  const { listProps, getItemRef, endScroll } = useScrollToItem(items, getItemKey, scrollTarget, remeasureCells);
  const { keyProps, countDrop } = useDropKeys(getItemKey);
  const { playHaptic } = useServices();
  const wasTouchedRef = useRef(false);

  useEffect(() => remeasureCells?.(), [remeasureCells, items]);

  /** The banner changes height when its plan arrives, so today is kept at the top until the list is touched. */
  function handleHeaderLayout() {
    remeasureCells?.();
    const hasToday = days.some(({ date }) => date === today);
    if (hasToday && !wasTouchedRef.current && !addedLeg) setTodayTarget({ key: today, alignment: 'start' });
  }

  function stopAutoScroll() {
    wasTouchedRef.current = true;
    endScroll();
  }

  function handleShowEarlierDays() {
    // A mouse, a keyboard or a screen reader presses without a touch.
    stopAutoScroll();
    showEarlierDays();
  }

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<LegListItem>) => (
      <View ref={getItemRef(item)} style={{ paddingBottom: cellPadding }}>
        {item.kind === 'day' ? (
          <TripDayRow
            day={item.day}
            startDate={startDate}
            legs={pricedLegs}
            isToday={item.day.date === today}
            isUnfolded={item.isUnfolded}
            onToggle={toggleDate}
          />
        ) : (
          <LegRow
            legId={item.leg.id}
            isDragging={isActive}
            actions={actions}
            onDragStart={drag}
            onOpenMenu={onOpenMenu}
          />
        )}
      </View>
    ),
    [cellPadding, getItemRef, startDate, today, pricedLegs, toggleDate, actions, onOpenMenu],
  );

  function dropLeg({ data, from, to }: DragEndParams<LegListItem>) {
    playHaptic('drop');
    countDrop(data.slice(Math.min(from, to), Math.max(from, to) + 1));
    const item = data[to];
    if (from === to || !item || item.kind === 'day') return;
    const hiddenItems = buildLegListItems(days.slice(0, hiddenDayCount), legs, unfoldedDates);
    const { legIndex, date } = getDropTarget([...hiddenItems, ...data], hiddenItems.length + to);
    actions.moveLeg(item.leg, legIndex, date);
  }

  return (
    <GestureHandlerRootView style={styles.fill} onTouchStart={stopAutoScroll}>
      <DraggableFlatList
        {...listProps}
        {...keyProps}
        data={items}
        renderItem={renderItem}
        onDragBegin={() => playHaptic('lift')}
        onDragEnd={dropLeg}
        ListHeaderComponent={
          <View onLayout={handleHeaderLayout}>
            {header}
            {hiddenDayCount > 0 && (
              <Button
                variant="link"
                icon={ChevronsUp}
                label={t`Show earlier days`}
                onPress={handleShowEarlierDays}
                style={styles.earlierDays}
              />
            )}
          </View>
        }
        ListFooterComponent={footer}
        // Lets the list scroll and the rows swipe before the drag gesture activates.
        activationDistance={20}
        animationConfig={DROP_SPRING}
        initialNumToRender={6}
        maxToRenderPerBatch={2}
        // Each mounted cell has animated values, and renders again after any edit.
        windowSize={3}
        style={listStyle}
        containerStyle={styles.fill}
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
});

/** A trip's days. An unfolded one lists its legs, with drag to reorder, swipe to delete and a menu for each leg. */
export function LegList(props: LegListProps) {
  const actions = useLegActions(props.trip.id);
  const [menuLegId, setMenuLegId] = useState<string | null>(null);
  const menuLeg = useLegs(props.trip.id).find(({ id }) => id === menuLegId) ?? null;
  return (
    <>
      <LegPlansProvider trip={props.trip}>
        <DraggableLegs {...props} actions={actions} onOpenMenu={setMenuLegId} />
      </LegPlansProvider>
      <LegMenu trip={props.trip} leg={menuLeg} actions={actions} onClose={() => setMenuLegId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  earlierDays: { marginHorizontal: space.lg },
  content: { paddingBottom: space.xl },
});
