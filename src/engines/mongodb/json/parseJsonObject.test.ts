import fc from 'fast-check';
import { formatExactJson } from './formatExactJson';
import { parseJsonObject, parseJsonValue } from './parseJsonObject';

test.each(['{"b":1,"2":2,"1":3}', '{"a":[9007199254740993,1.10,1E+3,-0]}', '{"__proto__":{"":"\\"\\n"}}'])(
  '%s is written back unchanged',
  (text) => {
    expect(formatExactJson(parseJsonObject(text))).toBe(text);
  },
);

test('any output of JSON.stringify is written back unchanged', () => {
  fc.assert(
    fc.property(fc.json({ stringUnit: 'binary' }), (text) => expect(formatExactJson(parseJsonValue(text))).toBe(text)),
    { seed: 8, numRuns: 500 },
  );
});

test.each(['', '{a: 1}', '{"a": 1,}', '{"a": 01}', '{} {}', '{} // note'])('invalid text %# is refused', (text) => {
  expect(() => parseJsonObject(text)).toThrow(expect.objectContaining({ code: 'jsonInvalid' }));
});

test('a syntax error has its line and column', () => {
  expect(() => parseJsonObject('{\n  "a": x\n}')).toThrow(
    expect.objectContaining({ values: { offset: 9, line: 2, column: 8 } }),
  );
});

test('text of more than 256 levels is refused', () => {
  expect(() => parseJsonValue('['.repeat(257) + ']'.repeat(257))).toThrow(
    expect.objectContaining({ code: 'jsonTooDeep' }),
  );
});

test('a repeated key is refused, because one of its values would be lost', () => {
  expect(() => parseJsonObject('{"q": {"a": 1, "a": 2}}')).toThrow(
    expect.objectContaining({ code: 'jsonDuplicateKey' }),
  );
});
