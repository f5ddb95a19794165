import { type DraftContent, NEW_KEY_CONTENT } from './draftText';
import { findDraftProblems } from './findDraftProblems';

test.each<[Partial<DraftContent>, string[]]>([
  [{}, []],
  [{ keyText: '' }, ['required']],
  [{ ttlText: '0' }, ['ttl']],
  [{ ttlText: '-1' }, ['ttl']],
  [{ type: 'zset', labelText: '-inf' }, []],
  [{ type: 'zset', labelText: '0.10000000000000001' }, []],
  [{ type: 'zset', labelText: '1,5' }, ['score']],
  [{ type: 'zset', labelText: '9007199254740993' }, ['scoreRounded']],
  [{ type: 'stream', valueText: 'name Ana Lima' }, ['streamFields']],
  [{ valueText: 'C:\\data' }, []],
  [{ valueText: 'C:\\data', isEscaped: true }, ['escape']],
])('the problems of %j are %j', (content, expected) => {
  const problems = findDraftProblems({ ...NEW_KEY_CONTENT, keyText: 'key', ...content });

  expect(Object.values(problems).filter(Boolean)).toEqual(expected);
});
