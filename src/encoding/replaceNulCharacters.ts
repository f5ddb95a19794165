/** For display only. A text view on iOS ends at the first NUL character. */
export function replaceNulCharacters(text: string): string {
  return text.replaceAll('\0', '␀');
}
