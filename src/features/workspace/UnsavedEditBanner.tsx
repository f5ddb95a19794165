import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';

export function UnsavedEditBanner({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useTranslation('workspace');
  return (
    <Banner
      tone="warning"
      icon={Pencil}
      title={t('unsavedEdit.title')}
      action={{ label: t('unsavedEdit.continue'), onPress: onContinue }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: 10 },
});
