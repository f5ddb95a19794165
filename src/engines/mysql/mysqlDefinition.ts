import { queryRecords } from '../sql/catalog/queryRecords';
import type { DefinitionDialect } from '../sql/definition/DefinitionDialect';
import { formatDdlScript } from '../sql/definition/formatDdlScript';
import { quoteTableName } from '../sql/quoteTableName';
import { formatMysqlLiteral, quoteMysqlIdentifier } from './mysqlQuoting';

export const mysqlDefinition: DefinitionDialect = {
  async loadTriggers(executor, table) {
    const { triggers } = await queryRecords(executor, {
      triggers: {
        sql: `SELECT TRIGGER_NAME, ACTION_TIMING, EVENT_MANIPULATION, ACTION_STATEMENT FROM information_schema.TRIGGERS
          WHERE EVENT_OBJECT_SCHEMA = ${formatMysqlLiteral(table.schemaName)}
            AND EVENT_OBJECT_TABLE = ${formatMysqlLiteral(table.name)}
          ORDER BY TRIGGER_NAME`,
      },
    });
    return triggers.map((record) => {
      const name = record.getText('TRIGGER_NAME');
      const event = `${record.getText('ACTION_TIMING')} ${record.getText('EVENT_MANIPULATION')}`;
      const heading = `CREATE TRIGGER ${quoteMysqlIdentifier(name)} ${event} ON ${quoteMysqlIdentifier(table.name)}`;
      return { name, event, isEnabled: true, sql: `${heading}\nFOR EACH ROW ${record.getText('ACTION_STATEMENT')}` };
    });
  },

  async loadDdl(executor, table) {
    const objectType = table.kind === 'view' ? 'View' : 'Table';
    const qualifiedName = quoteTableName({ quoteIdentifier: quoteMysqlIdentifier }, table);
    const { objects } = await queryRecords(executor, {
      objects: { sql: `SHOW CREATE ${objectType} ${qualifiedName}` },
    });
    return formatDdlScript(
      table,
      objects.map((record) => record.getText(`Create ${objectType}`)),
    );
  },
};
