import type { ColumnType, ContainerType } from '../catalog/Catalog';

interface ContainerPart {
  type: ColumnType;
  text: string;
}

const QUOTED_TEXT = String.raw`"[^"\\]*(?:(?:\\[^]|"")[^"\\]*)*"`;
const QUOTING_PATTERN = new RegExp(String.raw`${QUOTED_TEXT}|\\[^]`, 'g');

/** Returns a pattern for text up to the first of `delimiters` that is neither quoted nor escaped. */
function buildPartSource(delimiters: string): string {
  return String.raw`(?:[^"\\${delimiters}]+|${QUOTING_PATTERN.source})+`;
}

const ELEMENT_PATTERN = new RegExp(buildPartSource('{},'), 'g');
const FIELD_PATTERN = new RegExp(`[(,](${buildPartSource('),')})?`, 'g');
const BOUND_SOURCE = buildPartSource(String.raw`\]),`);
const RANGE_PATTERN = new RegExp(`[[(](${BOUND_SOURCE})?,?(${BOUND_SOURCE})?`, 'g');
/** The optional prefix of an array, as in `[0:1]={a,b}`. */
const DIMENSIONS_PATTERN = /^[^{]*=/;

function unquotePart(text: string): string {
  return text.replace(QUOTING_PATTERN, (match) =>
    match.startsWith('"') ? match.slice(1, -1).replace(/["\\]([^])/g, '$1') : match.slice(1),
  );
}

function listFields(fieldTypes: ColumnType[], text: string): ContainerPart[] {
  return Array.from(text.matchAll(FIELD_PATTERN)).flatMap(([, fieldText], index) => {
    const type = fieldTypes[index];
    return type && fieldText !== undefined ? { type, text: unquotePart(fieldText) } : [];
  });
}

function listElements(text: string): string[] {
  const elements = text.replace(DIMENSIONS_PATTERN, '').match(ELEMENT_PATTERN) ?? [];
  return elements.map((element) => element.trim()).filter((element) => !/^(?:NULL)?$/i.test(element));
}

function listBounds(text: string): string[] {
  return Array.from(text.matchAll(RANGE_PATTERN)).flatMap((match) => match.slice(1).filter(Boolean));
}

/** Returns the elements, bounds or fields of a PostgreSQL literal that are not NULL. The server checks its syntax. */
export function listContainerParts(container: ContainerType, text: string): ContainerPart[] {
  if (container.kind === 'composite') return listFields(container.fieldTypes, text);
  const partTexts = container.kind === 'array' ? listElements(text) : listBounds(text);
  return partTexts.map((partText) => ({ type: container.elementType, text: unquotePart(partText) }));
}
