import { AppError } from '../../../errors/AppError';
import { ANSWER_TOKEN_COUNT, type ChatMessage } from '../../../services/AiClient';
import type { AiFamily } from '../families/AiFamily';
import { estimateTokenCount, takeWithinTokenCount } from '../schema/estimateTokenCount';
import { formatSchemaLines } from '../schema/formatSchemaLines';
import type { SchemaObject } from '../schema/SchemaObject';

const SCHEMA_HEADING = '\n\nSchema, possibly partial:\n';

/** The share of the free context that a large schema leaves to earlier messages. */
const MIN_HISTORY_SHARE = 1 / 3;

export interface PromptInput {
  family: Pick<AiFamily, 'dialectName' | 'commandInstruction' | 'fenceLanguages'>;
  /** Null while "Include schema" is off. */
  schemaObjects: SchemaObject[] | null;
  history: ChatMessage[];
  question: string;
  contextTokenCount: number;
}

export interface Prompt {
  messages: ChatMessage[];
  /** The content of the first message. */
  systemText: string;
  /** Null when no schema was asked for. */
  schemaObjectCount: number | null;
}

function formatInstructions({ dialectName, commandInstruction, fenceLanguages }: PromptInput['family']): string {
  return [
    `You help with a ${dialectName} database in a mobile app.`,
    commandInstruction,
    `Put each command in its own \`\`\`${fenceLanguages[0]} block.`,
    'You cannot see data or run commands.',
    'Say when you assume a name, and when a command changes data.',
    'Answer briefly, in the language of the question.',
  ].join(' ');
}

/** Chat templates require the first message after the system's to be the user's. */
function takeRecentMessages(history: ChatMessage[], tokenCount: number): ChatMessage[] {
  const messages = takeWithinTokenCount([...history].reverse(), ({ content }) => content, tokenCount).reverse();
  return messages[0]?.role === 'assistant' ? messages.slice(1) : messages;
}

/** Returns everything that a provider receives for one question, cut to fit its model's context. */
export function buildPrompt({ family, schemaObjects, history, question, contextTokenCount }: PromptInput): Prompt {
  const instructions = formatInstructions(family);
  const countFreeTokens = (systemText: string): number =>
    contextTokenCount - ANSWER_TOKEN_COUNT - estimateTokenCount(systemText + question);

  const freeTokenCount = countFreeTokens(instructions + SCHEMA_HEADING);
  if (freeTokenCount < 0) {
    throw new AppError('aiQuestionTooLong', `question does not fit in contextTokenCount ${contextTokenCount}`);
  }

  const historyTexts = history.map(({ content }) => content);
  const historyTokenCount = Math.min(estimateTokenCount(historyTexts.join('\n\n')), freeTokenCount * MIN_HISTORY_SHARE);
  // A follow-up question often names no table, so the previous exchange counts for the ranking too.
  const topic = [...historyTexts.slice(-2), question].join('\n');
  const schemaLines = schemaObjects && formatSchemaLines(schemaObjects, topic, freeTokenCount - historyTokenCount);
  const systemText = schemaLines?.length ? instructions + SCHEMA_HEADING + schemaLines.join('\n') : instructions;

  return {
    systemText,
    schemaObjectCount: schemaLines?.length ?? null,
    messages: [
      { role: 'system', content: systemText },
      ...takeRecentMessages(history, countFreeTokens(systemText)),
      { role: 'user', content: question },
    ],
  };
}
