import { useTranslation } from 'react-i18next';
import type { DraftProblem } from './ValueDraft';

export function useValueProblemText(): (problem: DraftProblem | null) => string | undefined {
  const { t } = useTranslation('dataGrid');
  return (problem) => (problem ? t(`valueProblems.${problem.code}`, { replace: problem }) : undefined);
}
