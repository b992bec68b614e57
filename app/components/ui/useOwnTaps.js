import { useId } from 'react';

export const DOUBLE_TAP_MS = 600;
// Half a target, so that quick taps on two neighbours both count.
const SAME_SPOT_PX = 24;

let lastTap = {};
let byMouse = false;

function notePointer({ nativeEvent }) {
  byMouse = nativeEvent.pointerType === 'mouse';
}

function isSecondOfPair({ x, y, at, clicks }) {
  // A browser counts a mouse's clicks by the user's own setting, and gives a key press none.
  if (byMouse || clicks === 0) return clicks === 2;
  return at - lastTap.at < DOUBLE_TAP_MS && Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_SPOT_PX;
}

/**
 * A Pressable's handlers, which ignore the second half of a double tap that began on another control, or on
 * this one while it had another `meaning`. Repeated taps on one control all count.
 */
export default function useOwnTaps(onPress, meaning = '') {
  const control = useId() + meaning;
  return {
    onPointerDown: notePointer,
    onPress(event) {
      // The touch's own time: drawing the next screen can hold up its handler.
      const { pageX: x, pageY: y, timestamp, timeStamp, detail: clicks } = event?.nativeEvent ?? {};
      const tap = { control, x, y, at: timestamp ?? timeStamp, clicks };
      if (control !== lastTap.control && isSecondOfPair(tap)) return;
      lastTap = tap;
      onPress?.(event);
    },
  };
}
