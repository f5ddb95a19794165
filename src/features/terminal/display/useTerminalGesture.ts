import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { ScrollMotion, ViewPoint } from '../../../services/TerminalView';
import { CODE_FONT_SIZE_RANGE } from '../../../ui/theme/typography';
import { useSettings } from '../../settings/useSettings';

const DRAG_THRESHOLD = 8;

interface GestureListeners {
  onTap(point: ViewPoint): void;
  onLongPress(): void;
  onScroll(motion: ScrollMotion): void;
}

/** Recognizes a tap, a long press and a vertical drag. A pinch changes the font size setting. */
export function useTerminalGesture({ onTap, onLongPress, onScroll }: GestureListeners): ComposedGesture {
  const [{ terminalFontSize }, updateSettings] = useSettings();
  const [pinchStartFontSize, setPinchStartFontSize] = useState<number | null>(null);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x, y }) => onTap({ x, y }));
  const longPress = Gesture.LongPress().runOnJS(true).onStart(onLongPress);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .enableTrackpadTwoFingerGesture(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    // A touch stops a fling.
    .onBegin(({ x, y }) => onScroll({ point: { x, y }, distance: 0, velocity: 0 }))
    .onChange(({ x, y, changeY }) => onScroll({ point: { x, y }, distance: -changeY, velocity: 0 }))
    .onEnd(({ x, y, velocityY }) => onScroll({ point: { x, y }, distance: 0, velocity: -velocityY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => setPinchStartFontSize(terminalFontSize))
    .onUpdate(({ scale }) => {
      const { min, max } = CODE_FONT_SIZE_RANGE;
      const fontSize = Math.min(max, Math.max(min, Math.round((pinchStartFontSize ?? terminalFontSize) * scale)));
      if (fontSize !== terminalFontSize) updateSettings({ terminalFontSize: fontSize });
    })
    .onFinalize(() => setPinchStartFontSize(null));

  return Gesture.Race(pinch, pan, longPress, tap);
}
