const PADDED_NUMBER_LENGTH = 20;

/** Orders numbers by value, so `user:9` precedes `user:10`. */
export function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: item.id.replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0')) }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ item }) => item);
}
