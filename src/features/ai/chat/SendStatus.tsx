import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Banner } from '../../../ui/Banner';
import { AiErrorBanner } from '../AiErrorBanner';
import type { SendState } from './QuestionSender';

interface SendStatusProps {
  state: SendState;
  style: StyleProp<ViewStyle>;
  onRetry: (() => void) | undefined;
}

/** Says why the draft is back in the input. */
export function SendStatus({ state, style, onRetry }: SendStatusProps): ReactNode {
  const { t } = useTranslation('ai');
  const action = onRetry && { label: t('thread.retry'), onPress: onRetry };
  if (state.status !== 'failed' && state.status !== 'stopped') return null;
  return (
    <View style={style}>
      {state.status === 'failed' ? (
        <AiErrorBanner error={state.error} action={action} />
      ) : (
        <Banner tone="neutral" icon={CircleStop} title={t('thread.stopped')} action={action} />
      )}
    </View>
  );
}
