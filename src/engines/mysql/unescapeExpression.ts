/** MySQL's information_schema adds a backslash before each quote and backslash of a stored expression. */
export function unescapeExpression(text: string): string {
  return text.replace(/\\(['\\])/g, '$1');
}
