import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatReadableJson } from '../../../engines/mongodb/json/formatReadableJson';
import { buildQueryFilter } from '../../../engines/mongodb/page/buildQueryFilter';
import { EMPTY_FILTER, type Filter } from '../../../engines/sql/page/Filter';
import { CodeBlock } from '../../../ui/CodeBlock';
import { Section } from '../../../ui/Section';
import { FilterSheet } from '../../data-grid/filter/FilterSheet';
import { highlightJson } from '../../data-grid/viewers/highlightJson';
import { JsonFilterSheet } from './JsonFilterSheet';
import { type FieldSource, useQueryableFields } from './useQueryableFields';

/** The filter builder with a preview of its query, which can be taken over as a JSON filter. */
export function DocumentFilterSheet({ onClose, ...source }: FieldSource & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('mongodb');
  const { view } = source;
  const columns = useQueryableFields(source);
  const [convertedText, setConvertedText] = useState<string | null>(null);

  function renderPreview(filter: Filter): ReactNode {
    const text = formatReadableJson(buildQueryFilter(filter, view.jsonFilter));
    return (
      <Section
        label={t('filter.query')}
        action={{ label: t('filter.editAsJson'), onPress: () => setConvertedText(text) }}
      >
        <CodeBlock code={highlightJson(text)} />
      </Section>
    );
  }

  function applyJsonFilter(text: string): void {
    view.setFilters(EMPTY_FILTER, text);
    onClose();
  }

  return (
    <>
      <FilterSheet
        columns={columns}
        columnLabel={t('filter.field')}
        filter={view.filter}
        renderPreview={renderPreview}
        onApply={(filter) => (filter === EMPTY_FILTER ? view.clearFilters() : view.setFilter(filter))}
        onClose={onClose}
      />
      {convertedText !== null && (
        <JsonFilterSheet initialText={convertedText} onApply={applyJsonFilter} onClose={() => setConvertedText(null)} />
      )}
    </>
  );
}
