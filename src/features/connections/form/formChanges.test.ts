import { createTestFormValues } from '../../../../test/setup/sessions/createTestProfile';
import { applyConnectionUrl, applyProfileType } from './formChanges';

const values = createTestFormValues('mariadb', { host: 'first', port: 3306, username: 'app', password: 's3cret' });
const savedProfile = { canChangeType: false };

test.each([
  [3306, ''],
  [13306, '13306'],
])('changing the type turns port %i into %j', (port, expected) => {
  expect(applyProfileType({ ...values, port: String(port) }, 'postgresql').port).toBe(expected);
});

test('a mysql URL keeps a MariaDB profile', () => {
  expect(applyConnectionUrl(values, 'mysql://first', savedProfile).type).toBe('mariadb');
});

test('a saved profile refuses a URL of another type', () => {
  expect(() => applyConnectionUrl(values, 'redis://first', savedProfile)).toThrow(
    expect.objectContaining({ code: 'connectionUrlTypeMismatch' }),
  );
});

test.each([
  ['mysql://app@first/shop', 's3cret'],
  ['mysql://app@second/shop', ''],
  ['mysql://app@first:13306/shop', ''],
])('%s leaves the password as %j', (url, expected) => {
  expect(applyConnectionUrl(values, url, savedProfile).password).toBe(expected);
});
