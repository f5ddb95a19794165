/** Returns the start of `text`, ending in an ellipsis when it is longer than `maxLength` code units. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
