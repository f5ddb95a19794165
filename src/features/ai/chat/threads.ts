import type { ChatMessage } from '../../../services/AiClient';
import type { AiMessage, AiStores } from '../../../storage/createAiStores';

const MAX_THREAD_LENGTH = 100;

type ThreadScope = Pick<AiMessage, 'profileId' | 'endpoint'>;

export function getThread(messages: AiMessage[], profileId: string): AiMessage[] {
  return messages.filter((message) => message.profileId === profileId);
}

/**
 * Returns the earlier messages that go with a question. An endpoint gets only those that it has already seen,
 * because an answer from another provider can repeat the schema.
 */
export function getHistory({ aiMessages }: AiStores, { profileId, endpoint }: ThreadScope): ChatMessage[] {
  return getThread(aiMessages.getState(), profileId)
    .filter((message) => endpoint === null || message.endpoint === endpoint)
    .map(({ role, text }) => ({ role, content: text }));
}

export function saveExchange(
  { aiMessages }: AiStores,
  { question, answer, ...scope }: ThreadScope & { question: string; answer: string },
  createUuid: () => string,
): void {
  const createdAt = new Date().toISOString();
  aiMessages.save({ ...scope, id: createUuid(), role: 'user', text: question, createdAt });
  aiMessages.save({ ...scope, id: createUuid(), role: 'assistant', text: answer, createdAt });
  for (const { id } of getThread(aiMessages.getState(), scope.profileId).slice(0, -MAX_THREAD_LENGTH)) {
    aiMessages.remove(id);
  }
}
