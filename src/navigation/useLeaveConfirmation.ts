import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `confirmLeave` is set, a back button, a back swipe or Android's Back removes the screen only if it agrees. */
export function useLeaveConfirmation(confirmLeave: (() => Promise<boolean>) | null): void {
  const navigation = useNavigation();
  usePreventRemove(confirmLeave !== null, async ({ data }) => {
    if (await confirmLeave?.()) navigation.dispatch(data.action);
  });
}
