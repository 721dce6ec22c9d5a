import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const TRANSITION_MS = 200;
const SLIDE_DISTANCE = 160;
const DISMISS_DRAG_DISTANCE = 80;
// iOS refuses to present a Modal or a system picker until the previous Modal has been dismissed.
const MODAL_DISMISSAL_MS = 60;

type Options = { visible: boolean; onClose: () => void; onClosed?: () => void };

/** Animates a sheet in and out, keeps it mounted meanwhile, and lets a downward drag close it. */
export function useSheetTransition({ visible, onClose, onClosed }: Options) {
  const [isMounted, setIsMounted] = useState(visible);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const dragStartRef = useRef(0);
  const wasOpenedRef = useRef(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    wasOpenedRef.current = true;
    progress.set(withTiming(visible ? 1 : 0, { duration: TRANSITION_MS }));
    if (visible) return;
    const timer = setTimeout(() => setIsMounted(false), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [visible, isMounted, progress]);

  // The delay starts at the unmount, which a busy JavaScript thread can postpone.
  useEffect(() => {
    if (isMounted || !wasOpenedRef.current) return;
    const timer = setTimeout(() => notifyClosed(), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isMounted]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE + dragOffset.get() }],
  }));

  function getDragDistance(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - dragStartRef.current);
  }

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      dragStartRef.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => dragOffset.set(getDragDistance(event)),
    onResponderTerminate: () => dragOffset.set(withTiming(0)),
    onResponderRelease: (event) => {
      dragOffset.set(withTiming(0));
      if (getDragDistance(event) > DISMISS_DRAG_DISTANCE) onClose();
    },
  };

  return { isMounted, scrimStyle, panelStyle, dragHandlers };
}
