import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useConfirmDiscard } from '../ui/useConfirm';
import { useLeaveConfirmation } from './useLeaveConfirmation';

/** Asks before a form's screen is left with unsaved changes, and leaves it once `isSaved` is set. */
export function useFormExit({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  useLeaveConfirmation(isDirty && !isSaved ? confirmDiscard : null);
  // Leaves one render after the save, when the confirmation above is no longer active.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
