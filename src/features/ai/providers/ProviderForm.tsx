import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveConfirmation } from '../../../navigation/useLeaveConfirmation';
import type { RemoteProviderType } from '../../../services/AiClient';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { HeaderButton } from '../../../ui/HeaderButton';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useConfirm, useConfirmDiscard } from '../../../ui/useConfirm';
import { useStores } from '../../StoresContext';
import { ErrorBanner } from '../ErrorBanner';
import { ProviderFields } from './ProviderFields';
import { createEmptyProvider, providerFormSchema } from './providerFormSchema';
import { type ProviderInput, removeProvider, saveProvider } from './providerRecords';
import { ProviderTestBar } from './ProviderTestBar';

interface ProviderFormProps {
  type: RemoteProviderType;
  savedValues: ProviderInput | null;
}

export function ProviderForm({ type, savedValues }: ProviderFormProps): ReactNode {
  const { t } = useTranslation(['ai', 'shared']);
  const navigation = useNavigation();
  const stores = useStores();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const form = useForm<ProviderInput>({
    defaultValues: savedValues ?? createEmptyProvider(type),
    resolver: zodResolver(providerFormSchema),
  });
  const write = useMutation({ mutationFn: (writeRecords: () => Promise<unknown>) => writeRecords(), gcTime: 0 });

  useLeaveConfirmation(form.formState.isDirty && !write.isSuccess ? confirmDiscard : null);
  useEffect(() => {
    if (write.isSuccess) navigation.goBack();
  }, [write.isSuccess, navigation]);

  const submitForm = form.handleSubmit((values) => write.mutate(() => saveProvider(stores, values)));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('provider.removeTitle'),
      message: t('provider.removeMessage'),
      confirmLabel: t('shared:remove'),
      isDestructive: true,
    });
    if (isConfirmed) write.mutate(() => removeProvider(stores, type));
  }

  return (
    <Screen footer={<ProviderTestBar form={form} />}>
      <Header
        title={t(`types.${type}`)}
        onBack={navigation.goBack}
        actions={<HeaderButton isPrimary label={t('shared:save')} isDisabled={write.isPending} onPress={submitForm} />}
      />
      <ScrollArea>
        {write.error && <ErrorBanner error={write.error} />}
        <ProviderFields type={type} form={form} />
        {savedValues && <Button variant="dangerPlain" label={t('provider.remove')} onPress={confirmRemoval} />}
      </ScrollArea>
    </Screen>
  );
}
