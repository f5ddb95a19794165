import { formatJson } from './formatJson';

test('indenting keeps digits, escapes, duplicate keys and key order', () => {
  expect(formatJson('{"z":4.50,"10":8123456789012345679,"2":"\\u00e9","z":[]}')).toBe(
    '{\n  "z": 4.50,\n  "10": 8123456789012345679,\n  "2": "\\u00e9",\n  "z": []\n}',
  );
});
