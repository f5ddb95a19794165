import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { InertContext } from './InertView';

/** Handles Android's Back while `onBack` is set and nothing covers the caller. The handler that was enabled last wins. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isInert = use(InertContext);
  const isEnabled = onBack !== undefined && !isInert && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
