import { Appearance } from 'react-native';
import type { ThemePreference } from '../Services';

export function setColorScheme(preference: ThemePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
