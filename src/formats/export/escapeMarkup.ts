const NAMED_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** XML 1.0 allows these neither raw nor as character references. */
const NON_XML_CHARACTER = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/;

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

export function hasNonXmlCharacter(text: string): boolean {
  return NON_XML_CHARACTER.test(text);
}

export function replaceNonXmlCharacters(text: string): string {
  return text.split(NON_XML_CHARACTER).join('\ufffd');
}
