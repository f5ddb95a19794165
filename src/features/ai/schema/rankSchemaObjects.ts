import type { SchemaObject } from './SchemaObject';

const NAME_WEIGHT = 10;
const RELATION_WEIGHT = 3;

/** Splits snake_case and camelCase, and drops English plural endings so that "category" finds `categories`. */
function splitWords(text: string): string[] {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[^a-z\d\u00c0-\u1fff\u3040-\ud7ff]+|([\u3040-\ud7ff]+)/)
    .filter(Boolean)
    .map((word) => (word.length > 3 ? word.replace(/(ies|y|[es]+)$/, '') : word));
}

function createMentionTest(question: string): (word: string) => boolean {
  const questionWords = new Set(splitWords(question));
  const lowercaseQuestion = question.toLowerCase();
  // Chinese and Japanese have no spaces between words.
  return (word) => questionWords.has(word) || (/[^a-z\d]/.test(word) && lowercaseQuestion.includes(word));
}

/** Puts first the objects that `question` names, then those that join to them or have a field that it names. */
export function rankSchemaObjects(objects: SchemaObject[], question: string): SchemaObject[] {
  const isMentioned = createMentionTest(question);
  const fractionsByName = new Map<string, number>();

  function getMentionedFraction(name: string): number {
    let fraction = fractionsByName.get(name);
    if (fraction === undefined) {
      const words = splitWords(name);
      fraction = words.filter(isMentioned).length / Math.max(1, words.length);
      fractionsByName.set(name, fraction);
    }
    return fraction;
  }

  function getScore({ name, relatedNames, fields }: SchemaObject): number {
    const relationScore = Math.max(0, ...relatedNames.map(getMentionedFraction));
    const fieldScore = Math.max(0, ...fields.map((field) => getMentionedFraction(field.name)));
    return NAME_WEIGHT * getMentionedFraction(name) + RELATION_WEIGHT * relationScore + fieldScore;
  }

  return objects
    .map((object) => ({ object, score: getScore(object) }))
    .sort((first, second) => second.score - first.score)
    .map(({ object }) => object);
}
