import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormExit } from '../../../navigation/useFormExit';
import type { RemoteProviderType } from '../../../services/AiClient';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { HeaderButton } from '../../../ui/HeaderButton';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useConfirm } from '../../../ui/useConfirm';
import { useStores } from '../../StoresContext';
import { useExclusiveMutation } from '../../useExclusiveMutation';
import { AiErrorBanner } from '../AiErrorBanner';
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
  const form = useForm<ProviderInput>({
    defaultValues: savedValues ?? createEmptyProvider(type),
    resolver: valibotResolver(providerFormSchema),
  });
  const write = useExclusiveMutation({
    mutationFn: (writeRecords: () => Promise<unknown>) => writeRecords(),
    gcTime: 0,
  });

  useFormExit({ isDirty: form.formState.isDirty, isSaved: write.isSuccess });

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
        {write.error && <AiErrorBanner error={write.error} />}
        <ProviderFields type={type} form={form} />
        {savedValues && <Button variant="dangerPlain" label={t('provider.remove')} onPress={confirmRemoval} />}
      </ScrollArea>
    </Screen>
  );
}
