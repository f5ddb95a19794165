import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import type { RemoteAiOptions } from '../../../services/AiClient';
import { useServices } from '../../../services/ServicesContext';
import { PickerSheet } from '../../../ui/PickerSheet';
import { SkeletonList } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { AiErrorBanner } from '../AiErrorBanner';

interface ModelListSheetProps {
  options: RemoteAiOptions;
  onSelect: (model: string) => void;
  onClose: () => void;
}

export function ModelListSheet({ options, ...pickerProps }: ModelListSheetProps): ReactNode {
  const { t } = useTranslation(['ai', 'shared']);
  const { aiClients } = useServices();
  const models = useQuery({
    queryKey: ['aiModels', useId()],
    queryFn: ({ signal }) => aiClients.createRemoteClient(options).listModels(signal),
    gcTime: 0,
  });

  return (
    <PickerSheet
      isMono
      title={t('provider.models')}
      options={(models.data ?? []).map((model) => ({ value: model, label: model }))}
      value={options.model}
      {...pickerProps}
    >
      {models.isPending && <SkeletonList rowCount={4} />}
      {models.isError && (
        <AiErrorBanner error={models.error} action={{ label: t('shared:retry'), onPress: models.refetch }} />
      )}
      {!models.isPending && !models.data?.length && (
        <Text variant="callout" color="textMuted" align="center">
          {t('provider.noModels')}
        </Text>
      )}
    </PickerSheet>
  );
}
