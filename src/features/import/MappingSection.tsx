import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../engines/sql/catalog/Catalog';
import type { SqlDialect } from '../../engines/sql/SqlDialect';
import { Card } from '../../ui/Card';
import { PickerSheet } from '../../ui/PickerSheet';
import { Section } from '../../ui/Section';
import { MappingRow } from './MappingRow';
import { NewColumnSheet } from './NewColumnSheet';
import { type ColumnChoice, type ColumnPlan, listMappedColumnNames } from './plan/ColumnPlan';
import { listInsertableColumns } from './plan/planColumns';
import { QuestionSection } from './QuestionSection';

interface MappingSectionProps {
  plans: ColumnPlan[];
  /** Null for a new table. */
  table: Table | null;
  dialect: SqlDialect;
  onChange: (fieldIndex: number, choice: ColumnChoice) => void;
}

/** The questions about ambiguous columns, then where each file column goes. */
export function MappingSection({ plans, table, dialect, onChange }: MappingSectionProps): ReactNode {
  const { t } = useTranslation('import');
  const [editedFieldIndex, setEditedFieldIndex] = useState<number | null>(null);
  const editedPlan = plans.find((plan) => plan.fieldIndex === editedFieldIndex);
  const getFileColumnName = (plan: ColumnPlan): string =>
    plan.header ?? t('columnNumber', { number: plan.fieldIndex + 1 });
  const counts = { matchedCount: listMappedColumnNames(plans).length, totalCount: plans.length };

  function renderEditor(plan: ColumnPlan): ReactNode {
    const closeEditor = (): void => setEditedFieldIndex(null);
    if (plan.newType) {
      return (
        <NewColumnSheet
          fileColumnName={getFileColumnName(plan)}
          columnName={plan.columnName}
          type={plan.newType}
          otherColumnNames={listMappedColumnNames(plans.filter((other) => other !== plan))}
          dialect={dialect}
          onChange={(choice) => onChange(plan.fieldIndex, choice)}
          onClose={closeEditor}
        />
      );
    }
    const columns = table ? listInsertableColumns(table) : [];
    return (
      <PickerSheet<string | null>
        title={getFileColumnName(plan)}
        options={[
          { value: null, label: t('columns.skip') },
          ...columns.map(({ name, typeName }) => ({ value: name, label: name, subtitle: typeName || undefined })),
        ]}
        value={plan.columnName}
        onSelect={(columnName) => onChange(plan.fieldIndex, { columnName })}
        onClose={closeEditor}
      />
    );
  }

  return (
    <>
      {plans.flatMap((plan) =>
        plan.questions.map((question) => (
          <QuestionSection
            key={`${plan.fieldIndex}-${question.kind}`}
            fileColumnName={getFileColumnName(plan)}
            question={question}
            onAnswer={(choice) => onChange(plan.fieldIndex, choice)}
          />
        )),
      )}
      <Section label={t('steps.columns')} detail={t(table ? 'columns.matched' : 'columns.included', counts)}>
        <Card>
          {plans.map((plan) => (
            <MappingRow
              key={plan.fieldIndex}
              fileColumnName={getFileColumnName(plan)}
              example={plan.example}
              columnName={plan.columnName}
              typeName={plan.newType && dialect.import.formatColumnType(plan.newType)}
              onPress={() => setEditedFieldIndex(plan.fieldIndex)}
            />
          ))}
        </Card>
      </Section>
      {editedPlan && renderEditor(editedPlan)}
    </>
  );
}
