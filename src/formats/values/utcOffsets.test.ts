import { removeUtcOffset } from './utcOffsets';

test('converting to UTC keeps every digit of the fraction', () => {
  expect(removeUtcOffset('2024-03-01T01:00:00.123456+02:00', 'convertToUtc')).toBe('2024-02-29 23:00:00.123456');
});

test.each([
  '2024-02-30T10:00:00+02:00',
  '2023-02-29 10:00:00-05:00',
  '2024-04-30T25:00:00+02:00',
  '2024-04-30T23:60:00+01:00',
  '2024-04-30T10:00:00+24:00',
  '2024-04-30T10:00:00+01:60',
])('the invalid timestamp %s is not converted into a valid one', (timestamp) => {
  expect(removeUtcOffset(timestamp, 'convertToUtc')).toBe(timestamp);
});
