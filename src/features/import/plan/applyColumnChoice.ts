import type { ColumnChoice, ColumnChoices, ColumnPlan } from './ColumnPlan';

/** Records a choice. A table column takes one file column, so the one that had it before is skipped. */
export function applyColumnChoice(
  choices: ColumnChoices,
  plans: ColumnPlan[],
  fieldIndex: number,
  choice: ColumnChoice,
): ColumnChoices {
  const displacedIndex = plans.find(
    (plan) => plan.columnName !== null && plan.columnName === choice.columnName,
  )?.fieldIndex;
  return {
    ...choices,
    ...(displacedIndex !== undefined && { [displacedIndex]: { ...choices[displacedIndex], columnName: null } }),
    [fieldIndex]: { ...choices[fieldIndex], ...choice },
  };
}
