import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveConfirmation } from '../../../navigation/useLeaveConfirmation';
import { findUrlProblem, type UrlProblem } from '../../../services/ai/findUrlProblem';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { FormRow } from '../../../ui/FormRow';
import { Section } from '../../../ui/Section';
import { useConfirmDiscard } from '../../../ui/useConfirm';
import { useModelManager } from './ModelManagerProvider';

export function ModelUrlForm({ savedUrl }: { savedUrl: string }): ReactNode {
  const { t } = useTranslation('ai');
  const manager = useModelManager();
  const confirmDiscard = useConfirmDiscard();
  const [text, setText] = useState(savedUrl);
  const [problem, setProblem] = useState<UrlProblem | null>(null);
  const url = text.trim();
  useLeaveConfirmation(url === savedUrl ? null : confirmDiscard);

  function startDownload(): void {
    const urlProblem = findUrlProblem(url, { allowsLocalHttp: true });
    setProblem(urlProblem);
    if (urlProblem === null) void manager.startDownload(new URL(url).href);
  }

  return (
    <>
      <Section footer={t('model.urlNote')}>
        <Card>
          <FormRow
            label={t('model.url')}
            value={text}
            error={problem ? t(`problems.${problem}`) : undefined}
            placeholder="https://…/model.gguf"
            inputMode="url"
            onChangeText={(newText) => {
              setText(newText);
              setProblem(null);
            }}
          />
        </Card>
      </Section>
      <Button icon={Download} label={t('model.download')} onPress={startDownload} />
    </>
  );
}
