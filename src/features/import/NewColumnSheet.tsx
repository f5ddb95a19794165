import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NEW_COLUMN_CATEGORIES, type NewColumnType } from '../../engines/sql/import/NewTable';
import type { SqlDialect } from '../../engines/sql/SqlDialect';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormRow } from '../../ui/FormRow';
import { PickerRow } from '../../ui/PickerRow';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import type { ColumnChoice } from './plan/ColumnPlan';
import { findNameProblem, suggestIdentifier } from './plan/identifiers';

interface NewColumnSheetProps {
  fileColumnName: string;
  /** Null when the file column is skipped. */
  columnName: string | null;
  type: NewColumnType;
  otherColumnNames: string[];
  dialect: SqlDialect;
  onChange: (choice: ColumnChoice) => void;
  onClose: () => void;
}

export function NewColumnSheet({
  fileColumnName,
  columnName,
  type,
  otherColumnNames,
  dialect,
  onChange,
  onClose,
}: NewColumnSheetProps): ReactNode {
  const { t } = useTranslation(['import', 'shared']);
  const [isIncluded, setIsIncluded] = useState(columnName !== null);
  const [name, setName] = useState(columnName ?? suggestIdentifier(fileColumnName));
  const [category, setCategory] = useState(type.category);
  const chosenName = isIncluded ? name.trim() : null;
  const nameProblem = chosenName === null ? null : findNameProblem(chosenName, otherColumnNames);
  const typeOptions = NEW_COLUMN_CATEGORIES.map((value) => ({
    value,
    label: dialect.import.formatColumnType({ ...type, category: value }),
  }));

  function applyChoice(): void {
    onChange({ columnName: chosenName, ...(category !== type.category && { category }) });
    onClose();
  }

  return (
    <Sheet
      title={fileColumnName}
      closeButton="cancel"
      hasUnsavedChanges={chosenName !== columnName || category !== type.category}
      footer={<Button label={t('shared:apply')} isDisabled={nameProblem !== null} onPress={applyChoice} />}
      onClose={onClose}
    >
      <Card>
        <SwitchRow label={t('columns.include')} value={isIncluded} onValueChange={setIsIncluded} />
      </Card>
      {isIncluded && (
        <Card>
          <FormRow
            label={t('columns.name')}
            variant="code"
            value={name}
            error={nameProblem ? t(`columns.nameProblems.${nameProblem}`) : undefined}
            onChangeText={setName}
          />
          <PickerRow label={t('columns.type')} isMono options={typeOptions} value={category} onSelect={setCategory} />
        </Card>
      )}
    </Sheet>
  );
}
