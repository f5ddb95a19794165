import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { useConfirmDiscard } from '../../ui/useConfirm';

/**
 * Sends Android's Back and the iOS back swipe to `onBack`, and asks before any other exit discards the user's choices.
 * One listener does both, because a second one that repeats the action would bypass the first.
 */
export function useWizardExit(onBack: (() => void) | undefined, hasChoices: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  useAndroidBack(onBack);
  usePreventRemove(onBack !== undefined || hasChoices, async ({ data }) => {
    if (onBack && data.action.type === 'POP') onBack();
    else if (!hasChoices || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
