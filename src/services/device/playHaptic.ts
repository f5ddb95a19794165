import * as Haptics from 'expo-haptics';
import type { HapticKind } from '../Services';

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
};

export function playHaptic(kind: HapticKind): void {
  void PLAYERS[kind]();
}
