import { mongodbAiFamily } from './mongodbAiFamily';
import { redisAiFamily } from './redisAiFamily';

describe.each([
  ['{"find": "orders"}', true, mongodbAiFamily],
  ['{"drop": "orders"}', false, mongodbAiFamily],
  ['db.orders.find()', false, mongodbAiFamily],
  ['GET session:1', true, redisAiFamily],
  ['GET session:1\nFLUSHALL', false, redisAiFamily],
  ['DEL "unclosed', false, redisAiFamily],
])('%j', (command, expected, family) => {
  test(`is marked as a read: ${expected}`, () => {
    expect(family.isReadOnly(command)).toBe(expected);
  });

  test('is shown whole', () => {
    expect(
      family
        .highlightCommand(command)
        .map(({ text }) => text)
        .join(''),
    ).toBe(command);
  });
});
