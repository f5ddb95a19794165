import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';

/** Removes the value of the row that is labeled `name`. */
export function RemoveButton({ name, onPress }: { name: string; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={X} iconSize={18} color="textMuted" label={t('removeItem', { name })} onPress={onPress} />;
}
