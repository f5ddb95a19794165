import { formatExactJson } from '../../../engines/mongodb/json/formatExactJson';
import { parseJsonObject } from '../../../engines/mongodb/json/parseJsonObject';
import { formatDraftText, parseDraftText } from './draftText';

test('text that looks like JSON stays text in a string field', () => {
  const edited = parseDraftText(parseJsonObject('{"a":[{"b":"x"},1]}'), ['a', 0, 'b'], '{"$oid": 5}');

  expect(formatExactJson(edited)).toBe('{"a":[{"b":"{\\"$oid\\": 5}"},1]}');
});

test('a value outside the type of its field is refused', () => {
  const original = parseJsonObject('{"a":{"$numberInt":"1"}}');

  expect(() => parseDraftText(original, ['a'], '1.5')).toThrow(expect.objectContaining({ values: { type: 'Int32' } }));
});

test('a string with a carriage return is edited with escapes', () => {
  expect(formatDraftText(parseJsonObject('{"a":"x\\r\\ny"}'), ['a'])).toBe('"x\\r\\ny"');
});
