import { streamItems } from './streamItems';

test('a scan passes empty pages and drops repeated items', async () => {
  const pages = [['a'], [], ['a', 'b', 'b']].map((ids, index) => ({
    items: ids.map((id) => ({ id })),
    nextCursor: index < 2 ? index + 1 : null,
  }));
  const items: { id: string }[] = [];

  await streamItems(
    async (cursor: number | null) => pages[cursor ?? 0]!,
    async (pageItems) => void items.push(...pageItems),
  );

  expect(items).toEqual([{ id: 'a' }, { id: 'b' }]);
});
