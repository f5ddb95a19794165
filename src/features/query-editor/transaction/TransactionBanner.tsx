import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../../i18n/useFormatters';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { useElapsedTime } from '../run/useElapsedTime';
import type { TransactionActions } from './useTransactionActions';

interface TransactionBannerProps {
  actions: TransactionActions;
  isDisabled: boolean;
}

function OpenTransactionBar({
  actions,
  isDisabled,
  isFailed,
}: TransactionBannerProps & { isFailed: boolean }): ReactNode {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const [startedAt] = useState(Date.now);
  const time = useFormatters().formatElapsedTime(useElapsedTime(startedAt));
  const title = t(isFailed ? 'transaction.failed' : 'transaction.open');
  const color = isFailed ? 'danger' : 'warning';
  useAnnouncement(title);

  return (
    <View style={[styles.bar, isFailed && styles.failedBar]}>
      <View style={styles.status}>
        <Icon icon={isFailed ? TriangleAlert : GitCommitHorizontal} size={17} color={color} />
        <Text variant="control" color={color} style={styles.title}>
          {`${title} · ${time}`}
        </Text>
      </View>
      <Button
        size="small"
        variant={isFailed ? 'surface' : 'warningPlain'}
        color={color}
        label={t('transaction.rollback')}
        isDisabled={isDisabled}
        onPress={actions.rollBack}
      />
      <Button
        size="small"
        variant={isFailed ? 'dangerPlain' : 'warning'}
        label={t('transaction.commit')}
        isDisabled={isDisabled}
        onPress={actions.commit}
      />
    </View>
  );
}

/** Follows the status that the engine reports, never the text of a statement. */
export function TransactionBanner({ actions, isDisabled }: TransactionBannerProps): ReactNode {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { editor } = useWorkspace().session;
  const { status, isLost } = useStore(editor.transaction);
  if (status !== 'idle') {
    return <OpenTransactionBar actions={actions} isDisabled={isDisabled} isFailed={status === 'failed'} />;
  }

  const alert = isLost ? { title: t('transaction.rolledBack'), message: t('transaction.lostMessage') } : actions.alert;
  const onPress = isLost ? (): void => editor.acknowledgeLostTransaction() : actions.dismissAlert;
  const action = { label: t('transaction.dismiss'), onPress };
  return alert && <Banner tone="danger" icon={TriangleAlert} action={action} style={styles.alert} {...alert} />;
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
    backgroundColor: colors.warningSoft,
  },
  failedBar: { backgroundColor: colors.dangerSoft },
  status: { flexGrow: 1, flexBasis: 110 * fontScale, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, fontVariant: ['tabular-nums'] },
  alert: { marginHorizontal: SCREEN_MARGIN, marginBottom: 4 },
}));
