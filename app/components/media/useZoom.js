import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp } from '../places/geometry';

const WHOLE = { scale: 1, x: 0, y: 0 };
const GREATEST_SCALE = 6;
const TAP_SCALE = 2.5;
const SWIPE_PX = 60;

/** Pinch, drag and double tap for a picture in a frame. A swipe while it is whole calls `onSwipe(±1)`. */
export default function useZoom(onSwipe) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [view, setView] = useState(WHOLE);
  const zoomed = view.scale > 1;

  function adjust({ factor = 1, right = 0, down = 0 }) {
    setView(({ scale, x, y }) => {
      const next = clamp(scale * factor, 1, GREATEST_SCALE);
      const slide = (offset, side) => clamp(offset, ((1 - next) * side) / 2, ((next - 1) * side) / 2);
      return {
        scale: next,
        x: slide((x * next) / scale + right, frame.width),
        y: slide((y * next) / scale + down, frame.height),
      };
    });
  }

  const reset = () => setView(WHOLE);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => adjust({ factor: scaleChange })),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => adjust({ right: changeX, down: changeY }))
      .onEnd(({ translationX }) => {
        if (!zoomed && Math.abs(translationX) > SWIPE_PX) onSwipe(-Math.sign(translationX));
      }),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(() => (zoomed ? reset() : adjust({ factor: TAP_SCALE }))),
  );

  return {
    gesture,
    zoomed,
    adjust,
    reset,
    percent: Math.round(view.scale * 100),
    transform: [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }],
    onLayout: ({ nativeEvent }) => setFrame(nativeEvent.layout),
  };
}
