import fc from 'fast-check';
import { getCommandCompletions } from './getCommandCompletions';

test.each([
  ['{fi|}', '{"find": }'],
  ['{"find": "or|"}', '{"find": "orders"}'],
  ['{"find": "orders", "fil|": {}}', '{"find": "orders", "filter": {}}'],
  ['{"find": "orders", "filter": {to|}}', '{"find": "orders", "filter": {"total": }}'],
  ['{"pipeline": [{$ma|', '{"pipeline": [{"$match": '],
  ['{"filter": {"a": "to|"}}', undefined],
  ['{"filter": {"a": [1, to|]}}', undefined],
])('%s completes to %s', (markedText, expectedText) => {
  const text = markedText.replace('|', '');
  const names = { collectionNames: ['orders'], fieldPaths: ['total'] };

  const { start, end, items } = getCommandCompletions(text, markedText.indexOf('|'), names);

  expect(items[0] && text.slice(0, start) + items[0].insertText + text.slice(end)).toBe(expectedText);
});

test('a field completes to a key of valid JSON, whatever value precedes it', () => {
  const property = fc.property(fc.json(), fc.string(), (valueText, suffix) => {
    const precedingText = `{"find": "orders", "filter": {"a": ${valueText}, to`;
    const names = { collectionNames: [], fieldPaths: [`total${suffix}`] };

    const { start, items } = getCommandCompletions(precedingText, precedingText.length, names);

    const { filter } = JSON.parse(`${precedingText.slice(0, start)}${items[0]?.insertText}1}}`);
    expect(Object.keys(filter)).toEqual(['a', `total${suffix}`]);
  });

  fc.assert(property, { seed: 1 });
});
