import { useTranslation } from 'react-i18next';
import type { EditFailure } from '../../../engines/sql/edit/writeEdits';
import { getErrorDetail } from '../../../i18n/getErrorText';
import { useErrorText } from '../../../i18n/useErrorText';

/** A conflict has no text, because it is shown with its values and the ways to resolve it. */
export function useFailureText(): (failure: EditFailure) => string | undefined {
  const { t } = useTranslation('dataGrid');
  const getErrorText = useErrorText();
  return (failure) => {
    switch (failure.kind) {
      case 'conflict':
        return undefined;
      case 'rowCountMismatch':
        return failure.rowCount === 0 ? t('commit.rowMissing') : t('commit.rowsMatched', { count: failure.rowCount });
      case 'valueAltered':
        return t('commit.valueAltered', { warning: failure.warning });
      case 'statementFailed':
        return [getErrorText(failure.error), getErrorDetail(failure.error)].filter(Boolean).join('\n');
    }
  };
}
