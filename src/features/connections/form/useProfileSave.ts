import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Profile } from '../../../storage/Profile';
import { useToast } from '../../../ui/useToast';
import { saveProfile } from '../profiles/saveProfile';
import { useProfileContext } from '../useProfileContext';
import type { ProfileFormValues } from './profileFormSchema';
import { convertToSecrets } from './profileFormValues';

interface ProfileSave {
  isSaving: boolean;
  isSaved: boolean;
  saveValues(values: ProfileFormValues): void;
}

export function useProfileSave(buildProfile: (values: ProfileFormValues) => Profile): ProfileSave {
  const context = useProfileContext();
  const { showError } = useToast();
  // A second tap can arrive before `isSaving` disables the button, and a staged file can be moved only once.
  const hasStarted = useRef(false);
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (values: ProfileFormValues) => saveProfile(context, buildProfile(values), convertToSecrets(values)),
    onError(error) {
      hasStarted.current = false;
      showError(error);
    },
    gcTime: 0,
  });

  function saveValues(values: ProfileFormValues): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    mutate(values);
  }

  return { isSaving: isPending, isSaved: isSuccess, saveValues };
}
