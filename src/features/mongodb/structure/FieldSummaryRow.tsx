import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldSummary } from '../../../engines/mongodb/catalog/summarizeFields';
import { useFormatters } from '../../../i18n/useFormatters';
import { CodeText } from '../../../ui/CodeText';
import { BAR_MAX_FONT_SCALE } from '../../../ui/theme/typography';
import { StructureRow } from '../../structure/StructureRow';

export function FieldSummaryRow({ field, sampleSize }: { field: FieldSummary; sampleSize: number }): ReactNode {
  const { t } = useTranslation(['mongodb', 'structure']);
  const { formatPercentage } = useFormatters();

  /** Rounding must not turn "almost all" into 100% or "a few" into 0%. */
  function formatShare(fraction: number): string {
    return formatPercentage(fraction === 1 ? 1 : Math.min(Math.max(fraction, 0.01), 0.99));
  }

  return (
    <StructureRow
      icon={field.path === '_id' ? KeyRound : undefined}
      iconColor="warning"
      iconLabel={t('structure:primaryKey')}
      title={field.path}
      details={[t('structure.frequency', { percentage: formatShare(field.documentCount / sampleSize) })]}
      accessibilityDetail={field.types.map(({ type, fraction }) => `${type} ${formatShare(fraction)}`).join(', ')}
      trailing={
        <View>
          {field.types.map(({ type, fraction }) => (
            <CodeText
              key={type}
              align="right"
              maxFontScale={BAR_MAX_FONT_SCALE}
              code={[
                { text: fraction < 1 ? `${formatShare(fraction)} ` : '', color: 'textMuted' },
                { text: type, color: 'syntaxKeyword' },
              ]}
            />
          ))}
        </View>
      }
    />
  );
}
