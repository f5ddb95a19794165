import { Dimensions } from 'react-native';

interface WindowSize {
  width: number;
  height: number;
  fontScale?: number;
}

/** Resizes the window of a component test. Call it inside `act` when a component is mounted. */
export function setWindowSize(size: WindowSize): void {
  const window = { scale: 3, fontScale: 1, ...size };
  Dimensions.set({ window, screen: window });
}
