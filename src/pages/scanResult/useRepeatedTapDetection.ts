import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 500;
const MAX_DISTANCE = 40;

type RepeatedTapDetection = {
  /** For the root view's `onStartShouldSetResponderCapture`. Never captures the touch. */
  recordTouch: (event: GestureResponderEvent) => false;
  /** Returns true if the current press repeats the previous tap at the same position. */
  isRepeatedTap: () => boolean;
};

/**
 * Confirm and a card can occupy the same position. Both ignore repeated taps, which would
 * otherwise open another sheet and confirm it unseen.
 */
export function useRepeatedTapDetection(): RepeatedTapDetection {
  const lastTouchRef = useRef({ pageX: 0, pageY: 0, startedAt: 0, isRepeated: false });

  const isLastTouchRecent = () => Date.now() - lastTouchRef.current.startedAt < MAX_INTERVAL_MS;

  return {
    recordTouch({ nativeEvent: { pageX, pageY } }) {
      const lastTouch = lastTouchRef.current;
      const distance = Math.hypot(pageX - lastTouch.pageX, pageY - lastTouch.pageY);
      const isRepeated = isLastTouchRecent() && distance < MAX_DISTANCE;
      lastTouchRef.current = { pageX, pageY, startedAt: Date.now(), isRepeated };
      return false;
    },
    // A keyboard or screen reader activates a control without a touch, so an old touch is ignored.
    isRepeatedTap: () => lastTouchRef.current.isRepeated && isLastTouchRecent(),
  };
}
