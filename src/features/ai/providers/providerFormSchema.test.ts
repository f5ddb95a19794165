import * as v from 'valibot';
import { createEmptyProvider, providerFormSchema } from './providerFormSchema';

test('an empty cloud form reports each missing field at once', () => {
  const { issues } = v.safeParse(providerFormSchema, createEmptyProvider('cloud'));

  expect(issues?.map((issue) => v.getDotPath(issue))).toEqual(['endpoint', 'apiKey', 'model']);
});

test('a key that an HTTP header cannot carry is refused', () => {
  const values = { ...createEmptyProvider('cloud'), endpoint: 'https://ai.example.com/v1', model: 'm', apiKey: 'kéy' };

  expect(v.safeParse(providerFormSchema, values).issues).toMatchObject([{ message: 'invalidKey' }]);
});
