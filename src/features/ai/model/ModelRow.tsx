import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../../i18n/useFormatters';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { ProgressBar } from '../../../ui/ProgressBar';
import { SEPARATOR_INSET } from '../../../ui/Separator';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';
import { useToast } from '../../../ui/useToast';
import { PROVIDER_ICONS } from '../providerIcons';
import type { ModelState } from './ModelManager';
import { useModelManager } from './ModelManagerProvider';

function useStatusText(state: ModelState): string {
  const { t } = useTranslation('ai');
  const { formatByteCount } = useFormatters();
  switch (state.status) {
    case 'unknown':
      return '';
    case 'absent':
      return t(state.error ? 'model.failed' : 'settings.notSetUp');
    case 'ready':
      return formatByteCount(state.byteCount);
    case 'downloading': {
      const received = formatByteCount(state.receivedByteCount);
      if (state.totalByteCount === null) return received;
      return t('model.progress', { received, total: formatByteCount(state.totalByteCount) });
    }
  }
}

/** The model's status. During a download it shows the progress, with Pause or Resume. */
export function ModelRow({ title, onPress }: { title: string; onPress?: () => void }): ReactNode {
  const { t } = useTranslation('ai');
  const { showError } = useToast();
  const manager = useModelManager();
  const state = useStore(manager.state);
  const rowProps = { icon: PROVIDER_ICONS.ondevice, title, value: useStatusText(state), onPress };

  if (state.status !== 'downloading') return <ListRow {...rowProps} hasChevron={onPress !== undefined} />;
  const { isPaused, receivedByteCount, totalByteCount } = state;
  return (
    <View>
      <ListRow
        {...rowProps}
        valueVariant="caption"
        control={
          <IconButton
            icon={isPaused ? CirclePlay : CirclePause}
            label={t(isPaused ? 'model.resume' : 'model.pause')}
            onPress={() => manager.setPaused(!isPaused).catch(showError)}
          />
        }
      />
      <ProgressBar
        label={t('model.downloading')}
        fraction={totalByteCount === null ? null : receivedByteCount / totalByteCount}
        color={isPaused ? 'textMuted' : 'accent'}
        style={styles.progress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: -7, marginBottom: 12, marginLeft: SEPARATOR_INSET.icon, marginRight: TOUCH_TARGET_SIZE + 4 },
});
