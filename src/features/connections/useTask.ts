import { useMutation } from '@tanstack/react-query';
import { useErrorText } from '../../i18n/useErrorText';

interface TaskState {
  runTask(task: () => Promise<unknown>): void;
  isRunning: boolean;
  /** The failure of the latest task, until the next one starts. */
  errorText: string | undefined;
}

/** Runs actions whose failure is shown inline, where the user has time to read it. */
export function useTask(): TaskState {
  const getErrorText = useErrorText();
  const { mutate, isPending, error } = useMutation({ mutationFn: (task: () => Promise<unknown>) => task(), gcTime: 0 });
  return { runTask: mutate, isRunning: isPending, errorText: error ? getErrorText(error) : undefined };
}
