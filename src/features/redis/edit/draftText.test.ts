import fc from 'fast-check';
import { redisStringArbitrary } from '../../../../test/setup/redis/redisStringArbitrary';
import { formatEntry, getToggledValueText, NEW_KEY_CONTENT, parseEntry } from './draftText';

test('a carriage return is edited as an escape', () => {
  expect(formatEntry({ label: '', value: 'a\r\nb' })).toMatchObject({ valueText: 'a\\r\\nb', isEscaped: true });
});

test.each([
  ['C:\\new', false, 'C:\\\\new'],
  ['a\\nb', true, 'a\nb'],
  ['\\xff', true, null],
])('toggling the escapes of %j keeps its bytes', (valueText, isEscaped, expected) => {
  expect(getToggledValueText({ labelText: '', valueText, isEscaped })).toBe(expected);
});

test('any field and value survive an edit that changes nothing', () => {
  const property = fc.property(redisStringArbitrary, redisStringArbitrary, (label, value) => {
    expect(parseEntry({ ...NEW_KEY_CONTENT, type: 'hash', ...formatEntry({ label, value }) })).toEqual({
      label,
      value,
    });
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
