import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useCopyToClipboard } from '../../ui/useCopyToClipboard';
import { useDatabaseScope } from '../data-grid/useDatabaseScope';
import { SqlCodeBlock } from '../query-editor/SqlCodeBlock';

interface DefinitionSheetProps {
  title: string;
  sql: string | undefined;
  shouldWrap?: boolean;
  onClose: () => void;
  /** Is shown while there is no `sql`. */
  children?: ReactNode;
}

export function DefinitionSheet({ sql, shouldWrap, children, ...sheetProps }: DefinitionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { dialect } = useDatabaseScope();
  const copyToClipboard = useCopyToClipboard();
  return (
    <Sheet
      closeButton="done"
      footer={sql !== undefined && <Button label={t('copy')} icon={Copy} onPress={() => copyToClipboard(sql)} />}
      {...sheetProps}
    >
      {sql === undefined ? children : <SqlCodeBlock sql={sql} syntax={dialect.syntax} shouldWrap={shouldWrap} />}
    </Sheet>
  );
}
