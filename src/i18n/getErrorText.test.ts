import { DriverError } from '../../modules/database-driver/src';
import { AppError } from '../errors/AppError';
import { createI18n } from './createI18n';
import { getErrorDetail, getErrorText } from './getErrorText';

const t = createI18n('en').getFixedT('en', 'errors');

test.each([
  ['connectionLost', 'Connection lost'],
  ['notConnected', 'Connection lost'],
  ['hostNotFound', 'Host not found. Check the host name and your network.'],
  ['server', 'message of the engine'],
] as const)('the driver code %s reads "%s"', (code, expected) => {
  expect(getErrorText(t, new DriverError({ code, message: 'message of the engine' }))).toBe(expected);
});

test('an app error hides its technical message', () => {
  expect(getErrorText(t, new AppError('readOnlyProfile', 'statement is not a read'))).toBe('Profile is read-only');
});

test('an error without a code keeps its message', () => {
  expect(getErrorText(t, new TypeError('x is undefined'))).toBe('Something went wrong: x is undefined');
});

test('the detail of a rejected login is the message of the server', () => {
  const error = new DriverError({ code: 'authenticationFailed', message: 'no pg_hba.conf entry' });

  expect(getErrorDetail(error)).toBe('no pg_hba.conf entry');
});

test('an error whose text names the cause has no detail', () => {
  expect(getErrorDetail(new DriverError({ code: 'connectionRefused', message: 'os error 111' }))).toBeNull();
});
