import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getSqlDialect } from '../../../engines/getSqlDialect';
import { formatTableName } from '../../../engines/sql/completion/formatName';
import { getSqlCompletions } from '../../../engines/sql/completion/getSqlCompletions';
import { useCatalog, useRefreshDatabase } from '../../data-grid/catalogQuery';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { EditorFamily, QueryTemplate } from '../EditorFamily';
import { createSqlTextSupport } from './createSqlTextSupport';
import { ScriptRunner } from './ScriptRunner';
import type { SqlOutput } from './SqlOutput';
import { SqlOutputView } from './SqlOutputView';
import { useRiskConfirmation } from './useRiskConfirmation';

export function useSqlFamily(): EditorFamily<SqlOutput> {
  const { t } = useTranslation('editor');
  const { session, profile, objectName } = useWorkspace();
  const dialect = getSqlDialect(profile.engine);
  const { data: catalog } = useCatalog();
  const refreshDatabase = useRefreshDatabase();
  const confirmRisks = useRiskConfirmation(dialect.syntax);
  const textSupport = useMemo(() => createSqlTextSupport(session), [session]);
  const scriptRunner = useMemo(() => new ScriptRunner(session), [session]);

  function listTemplates(): QueryTemplate[] {
    const name = objectName ?? catalog?.tables[0]?.name;
    if (!catalog || name === undefined) return [];
    const tableName = formatTableName(name, catalog, dialect);
    return [
      { title: t('sql.selectTemplate', { name }), text: `SELECT *\nFROM ${tableName}\nLIMIT 100;` },
      { title: t('sql.countTemplate', { name }), text: `SELECT count(*)\nFROM ${tableName};` },
    ];
  }

  return {
    ...textSupport,
    editorLabel: t('sql.editor'),
    placeholder: t('sql.placeholder'),
    templates: listTemplates(),
    getCompletions: (text, cursorIndex) => getSqlCompletions(text, cursorIndex, dialect, catalog),
    OutputView: SqlOutputView,
    prepareRun: (text, signal) =>
      scriptRunner.prepareRun(text, { signal, confirmRisks, onDatabaseChanged: () => void refreshDatabase() }),
  };
}
