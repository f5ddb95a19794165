import { createTestProfile } from '../../test/setup/sessions/createTestProfile';
import { getSshRoute } from './getSshRoute';

const outer = createTestProfile('ssh', { id: 'outer' });
const inner = createTestProfile('ssh', { id: 'inner', tunnelProfileId: 'outer' });
const database = createTestProfile('postgresql', { tunnelProfileId: 'inner' });

test('the route lists the first hop first', () => {
  expect(getSshRoute(database, [database, inner, outer])).toEqual([outer, inner]);
});

test('a cycle is refused', () => {
  const profiles = [inner, { ...outer, tunnelProfileId: 'inner' }];

  expect(() => getSshRoute(database, profiles)).toThrow(expect.objectContaining({ code: 'tunnelCycle' }));
});

test('a route of 17 hops is refused', () => {
  const hops = Array.from({ length: 17 }, (_, index) =>
    createTestProfile('ssh', { id: String(index), tunnelProfileId: index === 0 ? null : String(index - 1) }),
  );

  expect(() => getSshRoute({ ...database, tunnelProfileId: '16' }, hops)).toThrow(
    expect.objectContaining({ code: 'tooManyHops' }),
  );
});

test('a missing hop is refused', () => {
  expect(() => getSshRoute(database, [inner])).toThrow(expect.objectContaining({ code: 'tunnelMissing' }));
});
