import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

/**
 * Returns a ref whose view takes VoiceOver's focus `delayMs` after `shouldFocus` turns true. Unlike TalkBack,
 * VoiceOver stays on an element that has become hidden.
 */
export function useVoiceOverFocus(shouldFocus: boolean, delayMs: number): RefObject<View | null> {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!shouldFocus || Platform.OS !== 'ios') return;
    const timer = setTimeout(() => {
      if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }, delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, shouldFocus]);

  return viewRef;
}
