import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setTtl } from '../../../engines/redis/edit/keyEdits';
import type { KeyDetails } from '../../../engines/redis/keys/describeKey';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { TextPromptSheet } from '../../../ui/TextPromptSheet';
import { ProductionBanner } from '../../data-grid/commit/ProductionBanner';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { isTtlText } from './findDraftProblems';
import { useWriteKey } from './useWriteKey';

const UNITS = [
  { name: 'seconds', secondCount: 1 },
  { name: 'minutes', secondCount: 60 },
  { name: 'hours', secondCount: 3600 },
  { name: 'days', secondCount: 86_400 },
] as const;

export function TtlSheet({ details, onClose }: { details: KeyDetails; onClose: () => void }): ReactNode {
  const { t } = useTranslation('redis');
  const { profile } = useWorkspace();
  const writeKey = useWriteKey();
  const [unitSecondCount, setUnitSecondCount] = useState(1);

  return (
    <TextPromptSheet
      title={t('ttl.set')}
      label={t('ttl.label')}
      message={t('ttl.hint')}
      keyboardType="number-pad"
      validate={(text) => (isTtlText(text) ? undefined : t('editor.problems.ttl'))}
      onSubmit={(text) =>
        writeKey({
          key: details.key,
          runWrite: (target) => setTtl(target, Number(text) * unitSecondCount),
          successText: t('ttl.saved'),
        })
      }
      onClose={onClose}
    >
      <SegmentedControl
        label={t('ttl.unit')}
        options={UNITS.map(({ name, secondCount }) => ({ value: secondCount, label: t(`ttl.units.${name}`) }))}
        value={unitSecondCount}
        onChange={setUnitSecondCount}
      />
      <ProductionBanner profile={profile} />
    </TextPromptSheet>
  );
}
