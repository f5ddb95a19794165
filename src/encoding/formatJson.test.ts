import { formatJson } from './formatJson';

test('indenting keeps digits, escapes, duplicate keys and key order', () => {
  expect(formatJson('{"z":4.50,"10":8123456789012345679,"2":"\\u00e9","z":[]}')).toBe(
    '{\n  "z": 4.50,\n  "10": 8123456789012345679,\n  "2": "\\u00e9",\n  "z": []\n}',
  );
});

test('text of 100,000 levels is not indented', () => {
  const text = '['.repeat(100_000) + ']'.repeat(100_000);

  expect(formatJson(text)).toBe(text);
});

test('brackets within a string do not count as levels', () => {
  const value = JSON.stringify(`"${'['.repeat(300)}`);

  expect(formatJson(`[${value}]`)).toBe(`[\n  ${value}\n]`);
});
