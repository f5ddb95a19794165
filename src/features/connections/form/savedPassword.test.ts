import { createTestProfile } from '../../../../test/setup/sessions/createTestProfile';
import { applyConnectionUrl } from './formChanges';
import { convertToFormValues, convertToSecrets } from './profileFormValues';

const values = convertToFormValues(createTestProfile('mongodb', { host: 'first' }), { password: 's3cret' });

test.each([
  { host: 'second' },
  { port: '27018' },
  { tunnelProfileId: 'bastion' },
  { additionalHosts: 'second' },
  { isSrv: true },
])('the saved password is not used after the change %j', (change) => {
  expect(convertToSecrets({ ...values, ...change })).toEqual({});
});

test.each([{ host: 'FIRST ' }, { port: '' }, { name: 'Renamed', database: 'other' }])(
  'the saved password is kept after the change %j',
  (change) => {
    expect(convertToSecrets({ ...values, ...change })).toEqual({ password: 's3cret' });
  },
);

test('a typed password replaces the saved one', () => {
  expect(convertToSecrets({ ...values, password: 'typed' })).toEqual({ password: 'typed' });
});

test('a pasted URL that adds a host does not get the saved password', () => {
  const pastedValues = applyConnectionUrl(values, 'mongodb://first,second/shop', { canChangeType: false });

  expect(convertToSecrets(pastedValues)).toEqual({});
});
