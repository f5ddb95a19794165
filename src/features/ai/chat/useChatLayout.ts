import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';

const INLINE_MIN_WINDOW_WIDTH = 660;

/**
 * The provider picker and the schema switch have rows of their own (`stacked`), share the rows of the header and the
 * input (`inline`, as on a phone in landscape), or are hidden while the keyboard fills a small window (`inputOnly`).
 */
export type ChatLayout = 'stacked' | 'inline' | 'inputOnly';

export function useChatLayout(): ChatLayout {
  const { width } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isShortWindow) return 'stacked';
  if (width >= INLINE_MIN_WINDOW_WIDTH) return 'inline';
  return isKeyboardVisible ? 'inputOnly' : 'stacked';
}
