import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { RootScreenProps } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Header } from '../../../ui/Header';
import { Message } from '../../../ui/Message';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Section } from '../../../ui/Section';
import { SkeletonList } from '../../../ui/Skeleton';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import { AiErrorBanner } from '../AiErrorBanner';
import { PROVIDER_ICONS } from '../providerIcons';
import { useModelManager } from './ModelManagerProvider';
import { ModelRow } from './ModelRow';
import { ModelUrlForm } from './ModelUrlForm';

interface ModelDetailsProps {
  title: string;
  url: string;
  status: 'downloading' | 'ready';
}

function ModelDetails({ title, url, status }: ModelDetailsProps): ReactNode {
  const { t } = useTranslation(['ai', 'shared']);
  const { showError } = useToast();
  const confirm = useConfirm();
  const manager = useModelManager();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t(`model.deletion.${status}.title`),
      message: t(`model.deletion.${status}.message`),
      confirmLabel: t('shared:delete'),
      isDestructive: true,
    });
    if (isConfirmed) await manager.deleteModel().catch(showError);
  }

  return (
    <>
      <Section footer={url}>
        <Card>
          <ModelRow title={title} />
        </Card>
      </Section>
      <Button variant="danger" label={t(`model.deletion.${status}.action`)} onPress={confirmDeletion} />
    </>
  );
}

export function AiModelScreen({ navigation }: RootScreenProps<'AiModel'>): ReactNode {
  const { t } = useTranslation('ai');
  const state = useStore(useModelManager().state);
  const { url } = useStore(useStores().aiModelSource);

  return (
    <Screen>
      <Header title={t('types.ondevice')} onBack={navigation.goBack} />
      <ScrollArea contentContainerStyle={styles.content}>
        <Message icon={PROVIDER_ICONS.ondevice} tone="accent" title={t('model.title')} message={t('model.message')} />
        {state.status === 'unknown' && <SkeletonList rowCount={1} />}
        {state.status === 'absent' && state.error !== undefined && <AiErrorBanner error={state.error} />}
        {state.status === 'absent' && <ModelUrlForm savedUrl={url} />}
        {state.status === 'downloading' && (
          <ModelDetails
            status="downloading"
            url={url}
            title={t(state.isPaused ? 'model.paused' : 'model.downloading')}
          />
        )}
        {state.status === 'ready' && <ModelDetails status="ready" url={url} title={t('model.ready')} />}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 20, gap: 20 },
});
