import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../Diagram';
import { type Camera, clampCamera, getOffsetRange, zoomCamera } from './camera';

/** React renders again after the camera has moved this many points, or has scaled by this fraction. */
const RENDER_DISTANCE = 64;
const RENDER_SCALE_CHANGE = 0.1;
const PRESS_SUPPRESSION_MS = 200;

interface CameraControls {
  /** Follows the camera in steps. It decides what is mounted, while the UI thread moves what is there. */
  renderedCamera: Camera;
  gesture: ComposedGesture;
  transformStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  animateTo: (camera: Camera) => void;
  zoomBy: (factor: number) => void;
  /** True when a press is only the end of a drag, as a mouse reports it. */
  hasJustDragged: () => boolean;
}

export function useCamera(initialCamera: Camera, content: Size, viewport: Size): CameraControls {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  const reportedCamera = useSharedValue(initialCamera);
  const isDragging = useSharedValue(false);
  const [renderedCamera, setRenderedCamera] = useState(initialCamera);

  function getCamera(): Camera {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function setCamera(camera: Camera): void {
    'worklet';
    x.set(camera.x);
    y.set(camera.y);
    scale.set(camera.scale);
  }

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
    (camera) => {
      const reported = reportedCamera.get();
      const ratio = camera.scale / reported.scale;
      const distance = Math.hypot(
        camera.x + (viewport.width / 2 - reported.x) * ratio - viewport.width / 2,
        camera.y + (viewport.height / 2 - reported.y) * ratio - viewport.height / 2,
      );
      if (distance < RENDER_DISTANCE && Math.abs(ratio - 1) < RENDER_SCALE_CHANGE) return;
      reportedCamera.set(camera);
      scheduleOnRN(setRenderedCamera, camera);
    },
  );

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => isDragging.set(true))
    .onChange((event) => {
      setCamera(
        clampCamera({ x: x.get() + event.changeX, y: y.get() + event.changeY, scale: scale.get() }, content, viewport),
      );
    })
    .onEnd((event) => {
      setTimeout(() => isDragging.set(false), PRESS_SUPPRESSION_MS);
      x.set(
        withDecay({ velocity: event.velocityX, clamp: getOffsetRange(content.width * scale.get(), viewport.width) }),
      );
      y.set(
        withDecay({ velocity: event.velocityY, clamp: getOffsetRange(content.height * scale.get(), viewport.height) }),
      );
    });
  const pinch = Gesture.Pinch().onChange((event) => {
    setCamera(zoomCamera(getCamera(), event.scaleChange, { x: event.focalX, y: event.focalY }, content, viewport));
  });

  const transformStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  function animateTo(camera: Camera): void {
    x.set(withTiming(camera.x));
    y.set(withTiming(camera.y));
    scale.set(withTiming(camera.scale));
  }

  return {
    renderedCamera,
    gesture: Gesture.Simultaneous(pan, pinch),
    transformStyle,
    animateTo,
    zoomBy(factor) {
      const center = { x: viewport.width / 2, y: viewport.height / 2 };
      animateTo(zoomCamera(getCamera(), factor, center, content, viewport));
    },
    hasJustDragged: () => isDragging.get(),
  };
}
