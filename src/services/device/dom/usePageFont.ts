import { useFonts } from 'expo-font';

export const PAGE_FONT_FAMILY = 'JetBrainsMono-Regular';

/** Loads the code font, because a page shares no fonts with the native app. Returns true once loading has ended. */
export function usePageFont(): boolean {
  const [isLoaded, error] = useFonts({
    [PAGE_FONT_FAMILY]: require('../../../../assets/fonts/JetBrainsMono-Regular.ttf'),
  });
  return isLoaded || error !== null;
}
