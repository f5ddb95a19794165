import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Returns a mutation whose `mutate` does nothing while an earlier call is pending. A second tap can arrive before
 * `isPending` has disabled its button.
 */
export function useExclusiveMutation<Data, Variables = void>(
  options: Omit<UseMutationOptions<Data, Error, Variables>, 'onSettled'>,
): Omit<UseMutationResult<Data, Error, Variables>, 'mutateAsync'> {
  const isRunning = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled() {
      isRunning.current = false;
    },
  });

  return {
    ...mutation,
    mutate(...parameters) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutation.mutate(...parameters);
    },
  };
}
