import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, type LayoutChangeEvent, PanResponder, Platform, useWindowDimensions } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

const SLIDE_DURATION_MS = 220;

/** A touch that moves this far down becomes a drag, even if it began on a button. */
const DRAG_START_DISTANCE = 12;

/** A drag closes the sheet beyond this distance, or beyond this speed in points per millisecond. */
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 0.8;

function animateValue(value: Animated.Value, toValue: number, duration: number) {
  const useNativeDriver = Platform.OS !== 'web';
  return Animated.timing(value, { toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver });
}

function createDragHandlers(dragY: Animated.Value, onSwipeAway: () => void) {
  const cancelDrag = () => animateValue(dragY, 0, SLIDE_DURATION_MS).start();
  return PanResponder.create({
    // A phone's Modal claims a touch that nothing else has, and its children are then not asked again.
    onStartShouldSetPanResponder: () => true,
    onMoveShouldSetPanResponder: (_event, { dx, dy }) => dy > Math.max(DRAG_START_DISTANCE, Math.abs(dx)),
    onShouldBlockNativeResponder: () => false,
    onPanResponderMove: (_event, { dy }) => dragY.setValue(Math.max(dy, 0)),
    onPanResponderRelease: (_event, { dy, vy }) => {
      const isFlick = dy > DRAG_START_DISTANCE && vy > CLOSE_VELOCITY;
      if (isFlick || dy > CLOSE_DISTANCE) onSwipeAway();
      else cancelDrag();
    },
    onPanResponderTerminate: cancelDrag,
  }).panHandlers;
}

/**
 * Slides a bottom panel in, and out again after `slideOut` or a downward swipe, and then calls `onClose`. The panel
 * comes back if it is still mounted after that. It uses Animated, as Reanimated is too large for the start-up script.
 */
export function useSheetMotion(onClose: () => void) {
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const [panelHeight, setPanelHeight] = useState(useWindowDimensions().height);
  const [isClosing, setIsClosing] = useState(false);
  const [openRatio] = useState(() => new Animated.Value(duration === 0 ? 1 : 0));
  const [dragY] = useState(() => new Animated.Value(0));
  const slideOut = () => setIsClosing(true);
  const [dragHandlers] = useState(() => createDragHandlers(dragY, slideOut));

  const finishClosing = useEffectEvent(() => {
    onClose();
    dragY.setValue(0);
    setIsClosing(false);
  });

  useEffect(() => {
    const animation = animateValue(openRatio, isClosing ? 0 : 1, duration);
    animation.start(({ finished }) => finished && isClosing && finishClosing());
    return () => animation.stop();
  }, [openRatio, isClosing, duration]);

  const slideY = openRatio.interpolate({ inputRange: [0, 1], outputRange: [panelHeight, 0] });
  return {
    scrimStyle: { opacity: openRatio },
    panelStyle: { transform: [{ translateY: slideY }, { translateY: dragY }] },
    onPanelLayout: (event: LayoutChangeEvent) => setPanelHeight(event.nativeEvent.layout.height),
    dragHandlers,
    slideOut,
  };
}
