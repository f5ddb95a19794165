import { AppError } from '../errors/AppError';

/** Returns the answer to a prompt, and throws `connectionCancelled` when the user cancelled it. */
export function requireAnswer<Answer>(answer: Answer | null): Answer {
  if (answer === null) throw new AppError('connectionCancelled', 'the user cancelled a prompt');
  return answer;
}
