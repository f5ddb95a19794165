import { createStore } from 'zustand/vanilla';
import type { Prompt, Prompts } from '../../../sessions/Prompts';
import type { ReadableStore } from '../../../storage/ReadableStore';

export interface PromptProps<Request, Answer> {
  request: Request;
  /** Null cancels. */
  onAnswer(answer: Answer | null): void;
}

export type PendingPrompt = {
  [Kind in keyof Prompts]: Prompts[Kind] extends Prompt<infer Request, infer Answer>
    ? PromptProps<Request, Answer> & { kind: Kind }
    : never;
}[keyof Prompts];

export interface PromptQueue {
  prompts: Prompts;
  /** The unanswered prompts, oldest first. */
  entries: ReadableStore<{ id: number; prompt: PendingPrompt }[]>;
}

/** Turns the sessions' prompt calls into state that the app renders one sheet at a time. */
export function createPromptQueue(): PromptQueue {
  const entries = createStore<{ id: number; prompt: PendingPrompt }[]>(() => []);
  let lastId = 0;

  function createPrompt<Request, Answer>(
    addKind: (props: PromptProps<Request, Answer>) => PendingPrompt,
  ): Prompt<Request, Answer> {
    return (request, signal) =>
      new Promise((resolve) => {
        if (signal.aborted) return resolve(null);
        const id = ++lastId;
        const cancelPrompt = (): void => onAnswer(null);
        function onAnswer(answer: Answer | null): void {
          signal.removeEventListener('abort', cancelPrompt);
          entries.setState((current) => current.filter((entry) => entry.id !== id), true);
          resolve(answer);
        }
        signal.addEventListener('abort', cancelPrompt);
        entries.setState((current) => [...current, { id, prompt: addKind({ request, onAnswer }) }], true);
      });
  }

  return {
    entries,
    prompts: {
      confirmHostKey: createPrompt((props) => ({ kind: 'confirmHostKey', ...props })),
      confirmCertificate: createPrompt((props) => ({ kind: 'confirmCertificate', ...props })),
      requestCredentials: createPrompt((props) => ({ kind: 'requestCredentials', ...props })),
      answerChallenge: createPrompt((props) => ({ kind: 'answerChallenge', ...props })),
    },
  };
}
