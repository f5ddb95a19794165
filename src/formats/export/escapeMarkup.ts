const NAMED_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function formatEntity(character: string): string {
  return NAMED_ENTITIES[character] ?? `&#${character.charCodeAt(0)};`;
}

/** Escapes the content of an HTML or XML element. A parser would turn a raw carriage return into a line feed. */
export function escapeContent(text: string): string {
  return text.replace(/[&<>\r]/g, formatEntity);
}

/** A parser would turn a raw tab or line ending in an attribute into a space. */
export function escapeAttribute(text: string): string {
  return text.replace(/[&<>"\t\r\n]/g, formatEntity);
}
