import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesContext';
import { ListRow } from '../../../ui/ListRow';
import { RowError } from '../../../ui/RowError';
import { pickTextFile, type TextFile } from '../pickTextFile';
import { RemoveButton } from '../RemoveButton';
import { useTask } from '../useTask';
import { MAX_PEM_BYTE_COUNT } from './pemFiles';

interface PemFileRowProps {
  label: string;
  /** Null while no file is chosen. */
  value: string | null;
  error?: string;
  /** Throws to refuse the file. */
  onPick(file: TextFile): void;
  onRemove(): void;
}

export function PemFileRow({ label, value, error, onPick, onRemove }: PemFileRowProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { runTask, errorText } = useTask();

  async function pickFile(): Promise<void> {
    const file = await pickTextFile(services, MAX_PEM_BYTE_COUNT);
    if (file) onPick(file);
  }

  return (
    <>
      <ListRow
        title={label}
        value={value ?? t('none')}
        hasChevron={value === null}
        control={value !== null && <RemoveButton name={label} onPress={onRemove} />}
        onPress={() => runTask(pickFile)}
      />
      <RowError message={errorText ?? error} />
    </>
  );
}
