import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 500;

/** True for a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
