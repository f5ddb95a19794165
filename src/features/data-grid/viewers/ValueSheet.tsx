import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCellText } from '../../../encoding/cells';
import { HeaderButton } from '../../../ui/HeaderButton';
import { Sheet } from '../../../ui/Sheet';
import { useCopyToClipboard } from '../../../ui/useCopyToClipboard';
import { ValueViewer, type ValueViewerProps } from './ValueViewer';

interface ValueSheetProps extends ValueViewerProps {
  title: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function ValueSheet({ cell, byteOffset, ...sheetProps }: ValueSheetProps): ReactNode {
  const { t } = useTranslation();
  const copyToClipboard = useCopyToClipboard();
  return (
    <Sheet
      layout="fill"
      closeButton="close"
      actions={<HeaderButton label={t('copy')} onPress={() => copyToClipboard(getCellText(cell))} />}
      {...sheetProps}
    >
      <ValueViewer cell={cell} byteOffset={byteOffset} />
    </Sheet>
  );
}
