/** Encloses `text` in `quote` and doubles each `quote` inside it. */
export function quoteText(text: string, quote: "'" | '"' | '`'): string {
  return quote + text.replaceAll(quote, quote + quote) + quote;
}

export function quoteStandardIdentifier(name: string): string {
  return quoteText(name, '"');
}
