import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { READABLE_COLUMN, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useConfirm } from '../../ui/useConfirm';
import { WorkspaceScreenFrame } from '../workspace/WorkspaceScreenFrame';
import { Composer } from './chat/Composer';
import { ConsentSheet } from './chat/ConsentSheet';
import { ProviderSetup } from './chat/ProviderSetup';
import { SendStatus } from './chat/SendStatus';
import { Suggestions } from './chat/Suggestions';
import { Thread } from './chat/Thread';
import { useAiChat } from './chat/useAiChat';
import { useChatLayout } from './chat/useChatLayout';

export function AiTab(): ReactNode {
  const { t } = useTranslation(['ai', 'workspace']);
  const confirm = useConfirm();
  const chat = useAiChat();
  const { messages, sendState, providerType, draftActions, updateChat } = chat;
  const layout = useChatLayout();
  const isSending = sendState.status === 'sending';
  const hasThread = messages.length > 0 || isSending;

  async function startNewChat(): Promise<void> {
    const isConfirmed = await confirm({
      icon: SquarePen,
      title: t('newChat.title'),
      message: t('newChat.message'),
      confirmLabel: t('newChat.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) chat.clearThread();
  }

  const providerPicker = (
    <SegmentedControl
      shouldFitContent={layout === 'inline'}
      label={t('providerPicker')}
      options={chat.offeredTypes.map((type) => ({ value: type, label: t(`types.${type}`), isDisabled: isSending }))}
      value={providerType}
      onChange={(type) => updateChat({ providerType: type })}
    />
  );

  return (
    <WorkspaceScreenFrame
      title={t('workspace:tabs.Ai')}
      offlineDetail={t('offlineDetail')}
      actions={
        <>
          {layout === 'inline' && providerPicker}
          <IconButton icon={SquarePen} label={t('newChat.action')} isDisabled={!hasThread} onPress={startNewChat} />
        </>
      }
    >
      {layout === 'stacked' && <View style={styles.column}>{providerPicker}</View>}
      {hasThread && <Thread messages={messages} pendingQuestion={isSending ? sendState.questionText : null} />}
      {draftActions && (
        <>
          {!hasThread && <Suggestions isDrafting={chat.draft !== ''} onSelect={(draft) => updateChat({ draft })} />}
          <SendStatus
            state={sendState}
            style={styles.column}
            onRetry={chat.draft.trim() === '' ? undefined : draftActions.sendDraft}
          />
          <Composer chat={chat} layout={layout} {...draftActions} />
        </>
      )}
      {!draftActions && providerType !== 'ondevice' && <ProviderSetup type={providerType} hasThread={hasThread} />}
      {sendState.status === 'awaitingConsent' && <ConsentSheet {...sendState.request} />}
    </WorkspaceScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: {
    ...READABLE_COLUMN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
  },
});
