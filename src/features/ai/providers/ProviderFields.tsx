import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RemoteAiOptions, RemoteProviderType } from '../../../services/AiClient';
import { Card } from '../../../ui/Card';
import { FormRow, type FormRowProps } from '../../../ui/FormRow';
import { IconButton } from '../../../ui/IconButton';
import { PickerRow } from '../../../ui/PickerRow';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { SecretRow } from '../../connections/form/SecretRow';
import { CleartextWarning } from './CleartextWarning';
import { ModelListSheet } from './ModelListSheet';
import { CONTEXT_TOKEN_COUNTS, type ProviderProblem } from './providerFormSchema';
import { PROVIDER_PRESETS } from './providerPresets';
import type { ProviderInput } from './providerRecords';

const ENDPOINT_PLACEHOLDERS = { server: 'http://192.168.1.20:11434/v1', cloud: 'https://api.example.com/v1' };

interface ProviderFieldsProps {
  type: RemoteProviderType;
  form: UseFormReturn<ProviderInput>;
}

export function ProviderFields({ type, form }: ProviderFieldsProps): ReactNode {
  const { t } = useTranslation('ai');
  const { control } = form;
  const inputs = {
    endpoint: useController({ control, name: 'endpoint' }),
    apiKey: useController({ control, name: 'apiKey' }),
    model: useController({ control, name: 'model' }),
  };
  const contextSize = useController({ control, name: 'contextTokenCount' }).field;
  const enabled = useController({ control, name: 'isEnabled' }).field;
  const endpoint = inputs.endpoint.field.value;
  const [modelListOptions, setModelListOptions] = useState<RemoteAiOptions | null>(null);

  function getInputProps(name: keyof typeof inputs): FormRowProps {
    const { field, fieldState } = inputs[name];
    return {
      ref: field.ref,
      label: t(`provider.${name}`),
      value: field.value,
      error: fieldState.error && t(`problems.${fieldState.error.message as ProviderProblem}`),
      onChangeText: field.onChange,
    };
  }

  /** A key belongs to the endpoint that it was entered for. */
  function changeEndpoint(newEndpoint: string): void {
    if (newEndpoint === endpoint) return;
    form.setValue('apiKey', '', { shouldDirty: true });
    inputs.endpoint.field.onChange(newEndpoint);
  }

  async function openModelList(): Promise<void> {
    if (!(await form.trigger(['endpoint', 'apiKey']))) return;
    const values = form.getValues();
    setModelListOptions({ ...values, endpoint: values.endpoint.trim(), apiKey: values.apiKey.trim() });
  }

  return (
    <>
      <Section footer={t(`provider.endpointNotes.${type}`)}>
        <Card>
          <PickerRow
            label={t('provider.preset')}
            placeholder={t(endpoint === '' ? 'provider.choosePreset' : 'provider.customPreset')}
            options={PROVIDER_PRESETS[type].map((preset) => ({
              value: preset.endpoint,
              label: preset.name,
              subtitle: preset.endpoint,
            }))}
            value={endpoint}
            onSelect={changeEndpoint}
          />
          <FormRow
            {...getInputProps('endpoint')}
            inputMode="url"
            placeholder={ENDPOINT_PLACEHOLDERS[type]}
            onChangeText={changeEndpoint}
          />
          <SecretRow {...getInputProps('apiKey')} placeholder={t(`provider.keyPlaceholders.${type}`)} />
        </Card>
      </Section>
      {type === 'server' && <CleartextWarning endpoint={endpoint} />}
      <Section footer={t('provider.contextNote')}>
        <Card>
          <FormRow
            {...getInputProps('model')}
            placeholder={t('provider.modelPlaceholder')}
            control={<IconButton icon={List} iconSize={20} label={t('provider.chooseModel')} onPress={openModelList} />}
          />
          <PickerRow
            label={t('provider.contextSize')}
            options={CONTEXT_TOKEN_COUNTS.map((count) => ({ value: count, label: t('provider.tokens', { count }) }))}
            value={contextSize.value}
            onSelect={contextSize.onChange}
          />
        </Card>
      </Section>
      <Card>
        <SwitchRow label={t('provider.enabled')} value={enabled.value} onValueChange={enabled.onChange} />
      </Card>
      {modelListOptions && (
        <ModelListSheet
          options={modelListOptions}
          onSelect={inputs.model.field.onChange}
          onClose={() => setModelListOptions(null)}
        />
      )}
    </>
  );
}
