import fc from 'fast-check';
import { splitIntoChunks } from './splitIntoChunks';

test('text with line breaks is split at them', () => {
  const line = 'x'.repeat(1500);

  expect(splitIntoChunks(`${line}\n${line}`)).toEqual([line, line]);
});

test('a long line is not split inside a surrogate pair', () => {
  const prefix = 'x'.repeat(1999);

  expect(splitIntoChunks(`${prefix}😀`)).toEqual([prefix, '😀']);
});

test('the chunks of any text hold every character except line breaks', () => {
  const runs = fc.array(fc.tuple(fc.constantFrom('x', 'é', '😀', '\n'), fc.nat(2500)));
  const property = fc.property(runs, (characterRuns) => {
    const text = characterRuns.map(([character, count]) => character.repeat(count)).join('');

    expect(splitIntoChunks(text).join('').replaceAll('\n', '')).toBe(text.replaceAll('\n', ''));
  });

  fc.assert(property, { seed: 1 });
});
