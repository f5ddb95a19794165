import { useMutation } from '@tanstack/react-query';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import History from 'lucide-react-native/icons/history';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { PAGE_SIZES } from '../../storage/createSettingsStore';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { PickerRow } from '../../ui/PickerRow';
import { Section } from '../../ui/Section';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { useConfirm } from '../../ui/useConfirm';
import { useToast } from '../../ui/useToast';
import { restoreSampleDatabase, SAMPLE_PROFILE_ID } from '../connections/sample/sampleDatabase';
import { useStores } from '../StoresContext';
import { UnreadableRecordsSheet } from './UnreadableRecordsSheet';
import { useSettings } from './useSettings';

const HISTORY_LIMITS = [50, 100, 250, 500, 1000, 2000];

function HistoryLimitRow(): ReactNode {
  const { t } = useTranslation(['settings', 'shared']);
  const { formatCount } = useFormatters();
  const { history } = useStores();
  const confirm = useConfirm();
  const [settings, updateSettings] = useSettings();

  async function changeLimit(historyLimit: number): Promise<void> {
    const isAllowed =
      history.getState().length <= historyLimit ||
      (await confirm({
        icon: History,
        title: t('historyLimit.confirmTitle'),
        message: t('historyLimit.confirmMessage', { count: historyLimit }),
        confirmLabel: t('shared:delete'),
        isDestructive: true,
      }));
    if (isAllowed) updateSettings({ historyLimit });
  }

  return (
    <PickerRow
      icon={History}
      label={t('historyLimit.title')}
      options={HISTORY_LIMITS.map((limit) => ({ value: limit, label: formatCount(limit) }))}
      value={settings.historyLimit}
      onSelect={changeLimit}
    />
  );
}

function ClearHistoryRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { history } = useStores();
  const confirm = useConfirm();
  const { showSuccess, showError } = useToast();
  const isEmpty = useStore(history, (entries) => entries.length === 0);

  async function clearHistory(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('clearHistory.confirmTitle'),
      message: t('clearHistory.confirmMessage'),
      confirmLabel: t('clearHistory.title'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    history.removeWhere(() => true);
    showSuccess(t('clearHistory.done'));
  }

  return (
    <ListRow
      icon={Trash}
      iconColor="danger"
      title={t('clearHistory.title')}
      titleColor="danger"
      isDisabled={isEmpty}
      onPress={() => clearHistory().catch(showError)}
    />
  );
}

function RestoreSampleRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { files } = useServices();
  const stores = useStores();
  const confirm = useConfirm();
  const { showSuccess, showError } = useToast();
  const restoration = useMutation({
    mutationFn: () => restoreSampleDatabase({ files, stores }),
    onSuccess: () => showSuccess(t('restoreSample.done')),
    onError: showError,
  });

  async function restoreSample(): Promise<void> {
    const isAllowed =
      !stores.profiles.find(SAMPLE_PROFILE_ID) ||
      (await confirm({
        icon: RotateCcw,
        title: t('restoreSample.confirmTitle'),
        message: t('restoreSample.confirmMessage'),
        confirmLabel: t('restoreSample.confirm'),
        isDestructive: true,
      }));
    if (isAllowed) restoration.mutate();
  }

  return (
    <ListRow
      icon={RotateCcw}
      title={t('restoreSample.title')}
      titleColor="accent"
      isDisabled={restoration.isPending}
      onPress={restoreSample}
    />
  );
}

export function DataSection(): ReactNode {
  const { t } = useTranslation('settings');
  const { formatCount } = useFormatters();
  const [settings, updateSettings] = useSettings();
  const unreadableCount = useStore(useStores().unreadableRecords).length;
  const [isReportOpen, setIsReportOpen] = useState(false);
  return (
    <Section label={t('data')}>
      <Card separatorInset={SEPARATOR_INSET.icon}>
        <PickerRow
          icon={Rows3}
          label={t('pageSize')}
          options={PAGE_SIZES.map((size) => ({ value: size, label: formatCount(size) }))}
          value={settings.pageSize}
          onSelect={(pageSize) => updateSettings({ pageSize })}
        />
        <HistoryLimitRow />
        {unreadableCount > 0 && (
          <ListRow
            icon={FileWarning}
            iconColor="warning"
            title={t('unreadableRecords.row')}
            value={formatCount(unreadableCount)}
            hasChevron
            onPress={() => setIsReportOpen(true)}
          />
        )}
        <RestoreSampleRow />
        <ClearHistoryRow />
      </Card>
      {isReportOpen && <UnreadableRecordsSheet onClose={() => setIsReportOpen(false)} />}
    </Section>
  );
}
