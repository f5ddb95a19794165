import { createTestProfile } from '../../test/setup/sessions/createTestProfile';
import { isProfileReadOnly } from './isProfileReadOnly';

const outer = createTestProfile('ssh', { id: 'outer' });
const inner = createTestProfile('ssh', { id: 'inner', tunnelProfileId: 'outer' });
const database = createTestProfile('postgresql', { tunnelProfileId: 'inner' });

test.each([
  ['writable hops', [inner, outer], false],
  ['a read-only jump host', [inner, { ...outer, isReadOnly: true }], true],
  ['a missing hop', [inner], true],
])('read-only mode of a database behind %s', (_description, profiles, expected) => {
  expect(isProfileReadOnly(database, profiles)).toBe(expected);
});
