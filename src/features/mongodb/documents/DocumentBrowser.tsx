import { type ReactNode, useCallback, useState } from 'react';
import type { NonNullCell } from '../../../encoding/cells';
import { areValuesIdentical } from '../../../engines/mongodb/edit/documentChanges';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import type { PullToRefreshProps } from '../../../ui/useRefreshControl';
import type { RowLayout } from '../../data-grid/filter/FilterBar';
import { ValueSheet } from '../../data-grid/viewers/ValueSheet';
import type { DocumentActions } from './DocumentActions';
import { DocumentCards } from './DocumentCards';
import { DocumentGrid, type SortProps } from './DocumentGrid';
import { DocumentMenu } from './DocumentMenu';
import { DocumentSheet } from './DocumentSheet';
import { FieldMenu } from './FieldMenu';
import type { Field } from './listFieldLines';

interface DocumentBrowserProps extends SortProps {
  documents: readonly JsonObject[];
  layout: RowLayout;
  /** A change scrolls back to the first document. */
  pageKey?: string;
  fallbackTitle?: string;
  pullProps?: PullToRefreshProps;
  /** Absent when the documents cannot be changed. */
  actions?: DocumentActions;
  onFilter?: (field: Field) => void;
}

/** Follows a document through a reload, so that its open sheet shows a saved edit. */
function findLatestVersion(documents: readonly JsonObject[], document: JsonObject): JsonObject | null {
  if (documents.includes(document) || !document.has('_id')) return document;
  return documents.find((candidate) => areValuesIdentical(candidate.get('_id'), document.get('_id'))) ?? null;
}

/** Documents as cards or as a grid, with the sheets and menus that they open. */
export function DocumentBrowser(props: DocumentBrowserProps): ReactNode {
  const { documents, layout, pageKey, fallbackTitle, pullProps, actions, onFilter, ...sortProps } = props;
  const [selectedDocument, setSelectedDocument] = useState<JsonObject | null>(null);
  const [menu, setMenu] = useState<{ document: JsonObject; field?: Field } | null>(null);
  const [viewedValue, setViewedValue] = useState<{ title: string; cell: NonNullCell } | null>(null);
  const openMenu = useCallback((document: JsonObject, field?: Field) => setMenu({ document, field }), []);
  const sheetDocument = selectedDocument && findLatestVersion(documents, selectedDocument);
  if (sheetDocument !== selectedDocument) setSelectedDocument(sheetDocument);

  const listProps = { documents, onOpen: setSelectedDocument, onOpenFieldMenu: openMenu, ...pullProps };
  const menuProps = {
    onView: (title: string, cell: NonNullCell) => setViewedValue({ title, cell }),
    onClose: () => setMenu(null),
  };

  function filterByField(field: Field): void {
    setSelectedDocument(null);
    onFilter?.(field);
  }

  return (
    <>
      {layout === 'grid' ? (
        <DocumentGrid pageKey={pageKey} {...listProps} {...sortProps} />
      ) : (
        <DocumentCards key={pageKey} fallbackTitle={fallbackTitle} onOpenMenu={openMenu} {...listProps} />
      )}
      {sheetDocument && (
        <DocumentSheet
          document={sheetDocument}
          onEdit={actions && (() => actions.editDocument(sheetDocument))}
          onOpenMenu={() => openMenu(sheetDocument)}
          onOpenFieldMenu={(field) => openMenu(sheetDocument, field)}
          onClose={() => setSelectedDocument(null)}
        />
      )}
      {menu && !menu.field && <DocumentMenu document={menu.document} actions={actions} {...menuProps} />}
      {menu?.field && (
        <FieldMenu
          field={menu.field}
          onEdit={actions && ((field) => actions.editField(menu.document, field))}
          onFilter={onFilter && filterByField}
          {...menuProps}
        />
      )}
      {viewedValue && <ValueSheet {...viewedValue} onClose={() => setViewedValue(null)} />}
    </>
  );
}
