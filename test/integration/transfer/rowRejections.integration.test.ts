import fc from 'fast-check';
import { SQL_ENGINES } from '../../servers/engines';
import { createTestTable } from '../../setup/data-grid/createTestTable';

/** Parts of the engines' own messages, which also quote the refused value. */
const messageFragments = fc.string({
  unit: fc.constantFrom(...'\'"\n(), ', " for key '", "column 'a'", ')=('),
  maxLength: 5,
});

test.each(SQL_ENGINES)('%s names the column of any duplicate value', async (engine) => {
  const { table, session } = await createTestTable(engine, 'tags', ['CREATE TABLE tags(label VARCHAR(60) UNIQUE)']);
  const { dialect } = table.scope;
  const property = fc.asyncProperty(messageFragments.map(dialect.formatLiteral), async (literal) => {
    const { errors } = await session.browse.query([{ sql: `INSERT INTO tags VALUES (${literal}), (${literal})` }]);

    expect(dialect.import.readRowRejection(errors[0]!, table.definition)).toEqual({
      code: 'duplicate',
      columnName: 'label',
    });
  });

  await fc.assert(property, { seed: 1 });
});
