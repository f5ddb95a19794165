import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../ui/useConfirm';

export function useConfirmWithoutTls(): () => Promise<boolean> {
  const { t } = useTranslation('connections');
  const confirm = useConfirm();
  return () =>
    confirm({
      icon: LockOpen,
      tone: 'warning',
      title: t('withoutTls.title'),
      message: t('withoutTls.message'),
      confirmLabel: t('withoutTls.confirm'),
      isDestructive: true,
    });
}
