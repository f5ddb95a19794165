import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

/** Reports the browser's text size as the system font scale, which React Native for Web always sets to 1. */
export function applyBrowserFontScale(): void {
  function updateFontScale(): void {
    const fontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
    Dimensions.get('window').fontScale = fontSize / DEFAULT_FONT_SIZE;
  }

  updateFontScale();
  Dimensions.addEventListener('change', updateFontScale);
}
