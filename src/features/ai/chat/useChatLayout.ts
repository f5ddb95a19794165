import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const STACKED_MIN_WINDOW_HEIGHT = 500;
const INLINE_MIN_WINDOW_WIDTH = 660;

/**
 * The provider picker and the schema switch have rows of their own (`stacked`), share the rows of the header and the
 * input (`inline`, as on a phone in landscape), or are hidden while the keyboard fills a small window (`inputOnly`).
 */
export type ChatLayout = 'stacked' | 'inline' | 'inputOnly';

export function useChatLayout(): ChatLayout {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (height >= STACKED_MIN_WINDOW_HEIGHT) return 'stacked';
  if (width >= INLINE_MIN_WINDOW_WIDTH) return 'inline';
  return isKeyboardVisible ? 'inputOnly' : 'stacked';
}
