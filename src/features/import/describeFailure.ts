import type { TFunction } from 'i18next';
import { getCellPreview } from '../../encoding/cells';
import type { RowFailure } from './job/ImportReport';

const MAX_QUOTED_VALUE_LENGTH = 40;

export function describeFailure(t: TFunction<'import'>, { problem, value }: RowFailure): string {
  if (problem.code === 'rejected') return problem.message;
  return t(`problems.${problem.code}`, {
    replace: { ...problem, value: getCellPreview(value ?? '', MAX_QUOTED_VALUE_LENGTH) },
  });
}
