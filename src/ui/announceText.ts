import { AccessibilityInfo, Platform } from 'react-native';

export function announceText(text: string): void {
  // Without the queue, VoiceOver drops the text when it reads a newly focused element.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}
