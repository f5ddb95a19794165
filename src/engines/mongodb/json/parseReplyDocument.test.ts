import fc from 'fast-check';
import { formatExactJson } from './formatExactJson';
import { parseJsonObject } from './parseJsonObject';
import { parseReplyDocument } from './parseReplyDocument';

test.each(['{"b":1,"2":2,"1":3}', '{"a":[9007199254740993,1.10,-0]}', '{"__proto__":{"a":1}}'])(
  '%s is kept',
  (text) => {
    expect(formatExactJson(parseReplyDocument(text))).toBe(text);
  },
);

test('any document is read as the exact parser reads it', () => {
  const property = fc.property(fc.json({ stringUnit: 'binary' }), (valueText) => {
    const text = `{"value":${valueText}}`;

    expect(parseReplyDocument(text)).toEqual(parseJsonObject(text));
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
