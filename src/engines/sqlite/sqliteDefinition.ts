import { queryRecords } from '../sql/catalog/queryRecords';
import type { DefinitionDialect } from '../sql/definition/DefinitionDialect';
import { formatDdlScript } from '../sql/definition/formatDdlScript';
import { readTriggerEvent } from '../sql/definition/readTriggerEvent';
import { sqliteSyntax } from './sqliteSyntax';

/** A trigger's `tbl_name` keeps the letter case of its CREATE statement. */
const OBJECTS_SQL = `SELECT name, sql FROM main.sqlite_schema WHERE tbl_name = ?1 COLLATE NOCASE AND sql IS NOT NULL`;

export const sqliteDefinition: DefinitionDialect = {
  async loadTriggers(executor, table) {
    const { triggers } = await queryRecords(executor, {
      triggers: { sql: `${OBJECTS_SQL} AND type = 'trigger' ORDER BY name`, parameters: [table.name] },
    });
    return triggers.map((record) => {
      const sql = record.getText('sql');
      return { name: record.getText('name'), event: readTriggerEvent(sql, sqliteSyntax), isEnabled: true, sql };
    });
  },

  async loadDdl(executor, table) {
    const { objects } = await queryRecords(executor, {
      objects: { sql: `${OBJECTS_SQL} ORDER BY type = 'trigger', type = 'index', name`, parameters: [table.name] },
    });
    return formatDdlScript(
      table,
      objects.map((record) => record.getText('sql')),
    );
  },
};
