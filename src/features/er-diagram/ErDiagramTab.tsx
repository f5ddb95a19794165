import Focus from 'lucide-react-native/icons/focus';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Workflow from 'lucide-react-native/icons/workflow';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { Separator } from '../../ui/Separator';
import { createStyles } from '../../ui/theme/createStyles';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useShareTextFile } from '../../ui/useShareTextFile';
import { useCatalog } from '../data-grid/catalogQuery';
import { TablePicker } from '../structure/TablePicker';
import { SchemaPicker } from '../workspace/SchemaPicker';
import { useDatabaseTitle } from '../workspace/useDatabaseTitle';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../workspace/WorkspaceScreenFrame';
import { getEntityId } from './buildDiagramModel';
import { DiagramCanvas } from './canvas/DiagramCanvas';
import { DiagramSkeleton } from './canvas/DiagramSkeleton';
import { DotGrid } from './canvas/DotGrid';
import type { Size } from './Diagram';
import { useDiagram } from './diagramQuery';
import { formatDiagramSvg } from './formatDiagramSvg';

export function ErDiagramTab(): ReactNode {
  const { t } = useTranslation(['erDiagram', 'shared']);
  const { objectName, objectVisitId, selectObject, openObject } = useWorkspace();
  const styles = useStyles();
  const shareTextFile = useShareTextFile();
  const [openSheet, setOpenSheet] = useState<'schema' | 'search' | null>(null);
  const [isFocusEnabled, setIsFocusEnabled] = useState(false);
  const [viewport, setViewport] = useState<Size | null>(null);

  const catalogQuery = useCatalog();
  const catalog = catalogQuery.data;
  const tables = catalog?.tables.filter((table) => table.kind === 'table') ?? [];
  const selectedTable = tables.find((table) => table.name === objectName);
  const selectedId = selectedTable ? getEntityId(selectedTable) : null;
  const diagramQuery = useDiagram(catalogQuery, isFocusEnabled ? selectedId : null);
  const diagram = diagramQuery.data;
  const databaseTitle = useDatabaseTitle();
  const hasOtherSchemas = catalog !== undefined && catalog.schemaNames.length > 1;
  const title = (hasOtherSchemas && catalog.schemaName) || databaseTitle;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports an empty size.
    if (layout.width > 0 && layout.height > 0) setViewport({ width: layout.width, height: layout.height });
  }

  function shareDiagram(): void {
    if (!diagram) return;
    const text = formatDiagramSvg(diagram, (count) => t('moreColumns', { count }));
    void shareTextFile({ name: `${title}.svg`, mimeType: 'image/svg+xml', text });
  }

  function renderContent(): ReactNode {
    const failedQuery = [catalogQuery, diagramQuery].find((query) => query.isLoadingError);
    if (failedQuery)
      return <ErrorState title={t('loadFailed')} error={failedQuery.error} onRetry={failedQuery.refetch} />;
    if (catalog && tables.length === 0) {
      const action = { label: t('shared:refresh'), onPress: catalogQuery.refetch };
      return <EmptyState icon={Workflow} title={t('empty.title')} message={t('empty.message')} action={action} />;
    }
    if (!diagram || !viewport) return <DiagramSkeleton />;
    return (
      <>
        <DotGrid {...viewport} />
        <DiagramCanvas
          diagram={diagram}
          viewport={viewport}
          selectedId={selectedId}
          selectionKey={objectVisitId}
          onPressBox={(box) => openObject(box.table)}
          onLongPressBox={(box) => {
            selectObject(box.table);
            setIsFocusEnabled(true);
          }}
        />
      </>
    );
  }

  return (
    <WorkspaceScreenFrame
      title={title}
      onTitlePress={hasOtherSchemas ? () => setOpenSheet('schema') : undefined}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('findTable')}
            isDisabled={tables.length === 0}
            onPress={() => setOpenSheet('search')}
          />
          <IconButton icon={Share} label={t('shareSvg')} isDisabled={!diagram?.boxes.length} onPress={shareDiagram} />
        </>
      }
    >
      <Separator />
      <View testID="er-diagram" style={styles.area} onLayout={handleLayout}>
        {renderContent()}
        {selectedTable && (
          <Chip
            icon={Focus}
            label={t('focus', { name: selectedTable.name })}
            isSelected={isFocusEnabled}
            style={[styles.focusChip, !isFocusEnabled && styles.unselectedFocusChip]}
            onPress={() => setIsFocusEnabled(!isFocusEnabled)}
          />
        )}
      </View>
      {openSheet === 'schema' && catalog && <SchemaPicker catalog={catalog} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'search' && (
        <TablePicker title={t('findTable')} tables={tables} onClose={() => setOpenSheet(null)} />
      )}
    </WorkspaceScreenFrame>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  area: { flex: 1, overflow: 'hidden' },
  focusChip: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    top: 8,
    maxWidth: '80%',
    borderWidth: 1,
    borderColor: isDark ? colors.borderStrong : colors.border,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)',
  },
  // The default fill is also that of the table headers that pass under the chip.
  unselectedFocusChip: { backgroundColor: colors.surfaceRaised },
}));
