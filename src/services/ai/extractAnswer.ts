import { AppError } from '../../errors/AppError';

const MAX_ANSWER_LENGTH = 50_000;
const LEADING_REASONING_PATTERN = /^\s*<think>[\s\S]*?(<\/think>|$)/;

/** Returns a model's output without the reasoning that some models put before their answer. */
export function extractAnswer(content: string | null | undefined): string {
  const answer = (content ?? '').replace(LEADING_REASONING_PATTERN, '').trim();
  if (answer === '') throw new AppError('aiEmptyReply', 'content of the reply is empty');
  if (answer.length > MAX_ANSWER_LENGTH) {
    throw new AppError('aiMalformedReply', `content has ${answer.length} characters, limit is ${MAX_ANSWER_LENGTH}`);
  }
  return answer;
}
