/** A text input may drop or convert a byte order mark, and control characters other than the tab and the line feed. */
export function isInputSafeText(text: string): boolean {
  return !/[\x00-\x08\x0b-\x1f\x7f\ufeff]/.test(text);
}
