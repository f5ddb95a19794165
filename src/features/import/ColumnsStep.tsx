import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog, Table } from '../../engines/sql/catalog/Catalog';
import { isRequiredColumn } from '../../engines/sql/catalog/catalogLookup';
import type { SqlDialect } from '../../engines/sql/SqlDialect';
import type { CsvSummary } from '../../formats/csv/summarizeCsv';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormRow } from '../../ui/FormRow';
import { ScrollArea } from '../../ui/ScrollArea';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ProductionBanner } from '../data-grid/commit/ProductionBanner';
import { useWorkspace } from '../workspace/WorkspaceContext';
import type { RowRules } from './job/ImportRequest';
import { MappingSection } from './MappingSection';
import { countOpenQuestions, listMappedColumnNames } from './plan/ColumnPlan';
import { findNameProblem } from './plan/identifiers';
import type { ImportPlan } from './useImportPlan';
import { WizardFrame } from './WizardFrame';

interface ColumnsStepProps {
  catalog: Catalog;
  /** Null for a new table. */
  table: Table | null;
  dialect: SqlDialect;
  fileCard: ReactNode;
  summary: CsvSummary;
  plan: ImportPlan;
  onBack: () => void;
  onImport: () => void;
}

export function ColumnsStep({
  catalog,
  table,
  dialect,
  fileCard,
  summary,
  plan,
  onBack,
  onImport,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation(['import', 'dataGrid']);
  const { profile } = useWorkspace();
  const mappedNames = listMappedColumnNames(plan.columns);
  const missingNames =
    table?.columns
      .filter(isRequiredColumn)
      .map(({ name }) => name)
      .filter((name) => !mappedNames.includes(name)) ?? [];
  const nameProblem = table
    ? null
    : findNameProblem(
        plan.newTableName.trim(),
        catalog.tables.map(({ name }) => name),
      );
  const openQuestionCount = countOpenQuestions(plan.columns);

  function renderRule(name: keyof RowRules, label: string, hint: string): ReactNode {
    return (
      <Section footer={hint}>
        <Card>
          <SwitchRow
            label={label}
            value={plan.rules[name]}
            onValueChange={(value) => plan.changeRules({ [name]: value })}
          />
        </Card>
      </Section>
    );
  }

  return (
    <WizardFrame
      step="columns"
      tableName={table?.name ?? null}
      onBack={onBack}
      footer={
        <Button
          label={
            openQuestionCount > 0
              ? t('columns.openQuestions', { count: openQuestionCount })
              : t('columns.start', { count: plan.rowCount })
          }
          isDisabled={openQuestionCount > 0 || mappedNames.length === 0 || nameProblem !== null}
          onPress={onImport}
        />
      }
    >
      <ScrollArea>
        {fileCard}
        <ProductionBanner profile={profile} />
        {table && !table.canRollBack && (
          <Banner
            tone="danger"
            icon={TriangleAlert}
            title={t('columns.noRollbackTitle')}
            message={t('columns.noRollbackMessage')}
          />
        )}
        {!table && (
          <Card>
            <FormRow
              label={t('columns.tableName')}
              variant="code"
              value={plan.newTableName}
              error={nameProblem ? t(`columns.nameProblems.${nameProblem}`) : undefined}
              onChangeText={plan.setNewTableName}
            />
          </Card>
        )}
        <MappingSection plans={plan.columns} table={table} dialect={dialect} onChange={plan.chooseColumn} />
        {missingNames.length > 0 && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={t('columns.missingRequiredTitle')}
            message={t('columns.missingRequiredMessage', { columnNames: missingNames.join(', ') })}
          />
        )}
        {renderRule('shouldSkipBadRows', t('columns.skipBadRows'), t('columns.skipBadRowsHint'))}
        {summary.emptyRowCount > 0 &&
          renderRule(
            'shouldSkipEmptyRows',
            t('columns.skipEmptyRows'),
            t('columns.emptyRowsHint', { count: summary.emptyRowCount }),
          )}
        {summary.shortRowCount > 0 &&
          renderRule(
            'shouldPadShortRows',
            t('columns.padShortRows'),
            t('columns.shortRowsHint', { count: summary.shortRowCount }),
          )}
      </ScrollArea>
    </WizardFrame>
  );
}
