import { formatJson, isValidJson } from './formatJson';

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

describe('with a JSON.parse that accepts malformed numbers, as on Hermes', () => {
  beforeEach(() => void jest.spyOn(JSON, 'parse').mockReturnValueOnce(null));
  afterEach(() => jest.restoreAllMocks());

  test.each(['[1.]', '[1.e3]', '[-.5]', '{"a":-01}'])('%s is invalid', (text) => {
    expect(isValidJson(text)).toBe(false);
  });
});

test.each(['[-0, -0.5, 1e-05, 1E-05]', '{"1.":"2024-01-01 -.5"}'])('%s is valid', (text) => {
  expect(isValidJson(text)).toBe(true);
});
