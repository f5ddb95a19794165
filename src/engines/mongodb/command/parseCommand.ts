import { AppError } from '../../../errors/AppError';
import type { JsonObject } from '../json/JsonValue';
import { parseJsonObject } from '../json/parseJsonObject';

/** Throws `mongodbCommandInvalid` unless `text` is one JSON object with at least one key. */
export function parseCommand(text: string): JsonObject {
  let command: JsonObject;
  try {
    command = parseJsonObject(text);
  } catch (error) {
    if (!(error instanceof AppError) || error.code === 'jsonDuplicateKey') throw error;
    throw new AppError('mongodbCommandInvalid', error.message, error.values);
  }
  if (command.size === 0) throw new AppError('mongodbCommandInvalid', 'the command object has no key');
  return command;
}

export function getCommandName(command: JsonObject): string {
  const [name = ''] = command.keys();
  return name;
}
