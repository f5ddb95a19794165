import type { RedisString } from '../../../../modules/database-driver/src';
import type { Completion, CompletionList } from '../../Completion';
import { filterCompletions } from '../../filterCompletions';
import { escapeString, formatArgument } from '../redisStrings';
import { getKeyword } from './commandNames';
import { COMMAND_SIGNATURES } from './commandSignatures';
import { splitCommandLines } from './splitCommandLines';

const NAME_COMPLETIONS = COMMAND_SIGNATURES.map(({ name, parameters }): Completion => ({
  label: name,
  detail: parameters.replace(/ ?(?:\[.*?\]|\S*\|\S*)/g, '').trim(),
  insertText: `${name} `,
}));

function listArgumentCompletions(commandName: string, argumentIndex: number, keys: RedisString[]): Completion[] {
  const parameters = COMMAND_SIGNATURES.find(({ name }) => name === commandName)?.parameters ?? 'key';
  const keyCompletions = keys.map((key) => ({ label: escapeString(key), insertText: `${formatArgument(key)} ` }));
  const optionCompletions = (parameters.match(/[A-Z]+/g) ?? []).map((label) => ({ label, insertText: `${label} ` }));

  if (parameters === 'key…') return keyCompletions;
  if (parameters.startsWith('key')) return argumentIndex === 1 ? keyCompletions : optionCompletions;
  return parameters.includes('key') && argumentIndex > 1
    ? [...keyCompletions, ...optionCompletions]
    : optionCompletions;
}

/** Completes a command's name, its options and the names in `keys`. */
export function getCommandLineCompletions(text: string, cursorIndex: number, keys: RedisString[]): CompletionList {
  const line = splitCommandLines(text.slice(0, cursorIndex)).at(-1) ?? [];
  const lastArgument = line.at(-1);
  const typedArgument = lastArgument?.end === cursorIndex ? lastArgument : undefined;
  const range = { start: typedArgument?.start ?? cursorIndex, end: cursorIndex };
  if (typedArgument?.isQuoted || /\S/.test(text.charAt(cursorIndex))) return { ...range, items: [] };

  const isOnNewLine = /[\r\n]/.test(text.slice(lastArgument?.end, cursorIndex));
  const argumentIndex = isOnNewLine ? 0 : line.length - (typedArgument ? 1 : 0);
  const candidates =
    argumentIndex === 0 ? NAME_COMPLETIONS : listArgumentCompletions(getKeyword(line[0]?.value), argumentIndex, keys);
  return { ...range, items: filterCompletions(candidates, text.slice(range.start, cursorIndex)) };
}
