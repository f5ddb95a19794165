import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ChatMessage } from '../../../services/AiClient';
import { useServices } from '../../../services/ServicesContext';
import { ActionBar } from '../../../ui/ActionBar';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { dismissKeyboard } from '../../../ui/dismissKeyboard';
import { AiErrorBanner } from '../AiErrorBanner';
import type { ProviderInput } from './providerRecords';

/** Holds nothing from any connection, so it needs no consent. */
const TEST_MESSAGES: ChatMessage[] = [{ role: 'user', content: 'Reply with the word OK.' }];

export function ProviderTestBar({ form }: { form: UseFormReturn<ProviderInput> }): ReactNode {
  const { t } = useTranslation('ai');
  const { formatDuration } = useFormatters();
  const { aiClients } = useServices();
  const controllerRef = useRef<AbortController>(null);
  const { subscribe, handleSubmit } = form;

  async function measureAnswerMs(provider: ProviderInput): Promise<number> {
    dismissKeyboard();
    controllerRef.current = new AbortController();
    const startTime = performance.now();
    await aiClients.createRemoteClient(provider).complete(TEST_MESSAGES, controllerRef.current.signal);
    return performance.now() - startTime;
  }

  const { data: durationMs, error, isPending, mutate, reset } = useMutation({ mutationFn: measureAnswerMs, gcTime: 0 });
  const clearTest = useCallback(() => {
    controllerRef.current?.abort();
    reset();
  }, [reset]);

  useEffect(() => subscribe({ formState: { values: true }, callback: clearTest }), [subscribe, clearTest]);
  useEffect(() => clearTest, [clearTest]);

  return (
    <ActionBar>
      {error && <AiErrorBanner error={error} />}
      {durationMs !== undefined && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={t('provider.testPassed', { duration: formatDuration(durationMs) })}
        />
      )}
      {isPending ? (
        <Button variant="secondary" label={t('provider.stopTest')} onPress={clearTest} />
      ) : (
        <Button variant="soft" label={t('provider.test')} onPress={handleSubmit((values) => mutate(values))} />
      )}
    </ActionBar>
  );
}
