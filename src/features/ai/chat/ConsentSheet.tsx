import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Server from 'lucide-react-native/icons/server';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getEndpointHost } from '../../../services/ai/endpoints';
import { Button } from '../../../ui/Button';
import { ButtonGroup } from '../../../ui/ButtonGroup';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { MessageSheet } from '../../../ui/MessageSheet';
import { SEPARATOR_INSET } from '../../../ui/Separator';
import { useProfileName } from '../../connections/useProfileName';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { useAiFamily } from '../families/useAiFamily';
import { CleartextWarning } from '../providers/CleartextWarning';
import { PromptSheet } from './PromptSheet';
import type { ConsentRequest } from './QuestionSender';

export function ConsentSheet({ provider, prompt, onAnswer }: ConsentRequest): ReactNode {
  const { t } = useTranslation(['ai', 'shared']);
  const family = useAiFamily();
  const getProfileName = useProfileName();
  const { profile } = useWorkspace();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const title = t('consent.title', { host: getEndpointHost(provider.endpoint) });
  const count = prompt.schemaObjectCount;
  const contextTexts =
    count === null
      ? { title: t('consent.dialect'), subtitle: t('consent.dialectDetail', { dialect: family.dialectName }) }
      : { title: t('consent.schema'), subtitle: t(`families.${family.name}.schemaDetail`, { count }) };

  return (
    <MessageSheet
      icon={provider.type === 'cloud' ? CloudUpload : Server}
      tone="accent"
      title={title}
      message={t('consent.message', { name: getProfileName(profile) })}
      onClose={() => onAnswer(false)}
      footer={
        <ButtonGroup>
          <Button label={t('consent.allow')} onPress={() => onAnswer(true)} />
          <Button label={t('shared:cancel')} variant="secondary" onPress={() => onAnswer(false)} />
        </ButtonGroup>
      }
    >
      <Card separatorInset={SEPARATOR_INSET.icon}>
        <ListRow icon={MessageSquare} title={t('consent.messages')} subtitle={t('consent.messagesDetail')} />
        <ListRow
          icon={Database}
          {...contextTexts}
          control={
            <Button variant="plain" size="small" label={t('prompt.view')} onPress={() => setIsPromptOpen(true)} />
          }
        />
        <ListRow icon={EyeOff} iconColor="textMuted" title={t('consent.never')} subtitle={t('consent.neverDetail')} />
      </Card>
      <CleartextWarning endpoint={provider.endpoint} />
      {isPromptOpen && <PromptSheet prompt={prompt} onClose={() => setIsPromptOpen(false)} />}
    </MessageSheet>
  );
}
