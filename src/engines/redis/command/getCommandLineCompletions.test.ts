import { getCommandLineCompletions } from './getCommandLineCompletions';

test.each([
  ['hge', ['HGETALL ', 'HGET ']],
  ['PING\nhge', ['HGETALL ', 'HGET ']],
  ['GET t', ['"team name" ']],
  ['SET k v ke', ['KEEPTTL ']],
  ['config g', ['GET ']],
  ['GET "t', []],
])('%j completes to %j', (text, expected) => {
  const { items } = getCommandLineCompletions(text, text.length, ['team name', 'user:1']);

  expect(items.map(({ insertText }) => insertText)).toEqual(expected);
});
