import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readClientKeyFile } from './pemFiles';
import { PemFileRow } from './PemFileRow';

interface ClientKeyRowProps {
  /** Empty while there is no key. */
  privateKey: string;
  error?: string;
  onChange(privateKey: string): void;
}

export function ClientKeyRow({ privateKey, error, onChange }: ClientKeyRowProps): ReactNode {
  const { t } = useTranslation('connections');
  return (
    <PemFileRow
      label={t('fields.clientKey')}
      value={privateKey === '' ? null : t('files.added')}
      error={error}
      onPick={(file) => onChange(readClientKeyFile(file))}
      onRemove={() => onChange('')}
    />
  );
}
