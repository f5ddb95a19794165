import { estimateTokenCount, takeWithinTokenCount } from './estimateTokenCount';
import { rankSchemaObjects } from './rankSchemaObjects';
import type { SchemaObject } from './SchemaObject';

function formatObject({ name, fields }: SchemaObject, maxTokenCount: number): string {
  const fieldTexts = fields.map((field) => `${field.name} ${field.definition}`.trim());
  const keptTexts = takeWithinTokenCount(fieldTexts, (text) => `${text}, `, maxTokenCount);
  return `${name}(${(keptTexts.length < fields.length ? [...keptTexts, '...'] : keptTexts).join(', ')})`;
}

/** Returns a line for each object that fits in `tokenCount`, the most relevant to `question` first. */
export function formatSchemaLines(objects: SchemaObject[], question: string, tokenCount: number): string[] {
  const lines: string[] = [];
  let freeTokenCount = tokenCount;
  for (const object of rankSchemaObjects(objects, question)) {
    // One very wide table must leave room for the tables that it joins to.
    const line = formatObject(object, tokenCount / 2);
    freeTokenCount -= estimateTokenCount(`${line}\n`);
    if (freeTokenCount < 0) break;
    lines.push(line);
  }
  return lines;
}
