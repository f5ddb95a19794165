import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';

interface UnsavedEditBannerProps {
  /** The edit was sent and no reply arrived, so saving it again could write it twice. */
  isOutcomeUnknown?: boolean;
  onContinue: () => void;
}

export function UnsavedEditBanner({ isOutcomeUnknown, onContinue }: UnsavedEditBannerProps): ReactNode {
  const { t } = useTranslation('workspace');
  return (
    <Banner
      tone="warning"
      icon={Pencil}
      title={t(isOutcomeUnknown ? 'unsavedEdit.unknownTitle' : 'unsavedEdit.title')}
      message={isOutcomeUnknown ? t('unsavedEdit.unknownMessage') : undefined}
      action={{ label: t('unsavedEdit.continue'), onPress: onContinue }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: 10 },
});
