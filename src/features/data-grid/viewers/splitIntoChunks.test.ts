import { splitIntoChunks } from './splitIntoChunks';

test('text with line breaks is split at them', () => {
  const line = 'x'.repeat(1500);

  expect(splitIntoChunks(`${line}\n${line}`)).toEqual([line, line]);
});

test('a long line is not split inside a surrogate pair', () => {
  const prefix = 'x'.repeat(1999);

  expect(splitIntoChunks(`${prefix}😀`)).toEqual([prefix, '😀']);
});
