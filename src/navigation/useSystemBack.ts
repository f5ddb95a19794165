import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAndroidBack } from '../ui/useAndroidBack';

/** While the screen is focused and `onBack` is set, Android's Back and the iOS back swipe call it and keep the screen. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const handleBack = useIsFocused() ? onBack : undefined;
  useAndroidBack(handleBack);
  usePreventRemove(handleBack !== undefined, ({ data }) => {
    // The native stack reports a swipe as POP. `goBack` and `replace` have other types.
    if (data.action.type === 'POP') handleBack?.();
    else navigation.dispatch(data.action);
  });
}
