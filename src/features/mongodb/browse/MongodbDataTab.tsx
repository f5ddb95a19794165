import type { ReactNode } from 'react';
import type { DocumentCursor } from '../../../engines/mongodb/page/buildReadCommand';
import { useTableView } from '../../data-grid/table/useTableView';
import { CollectionGate } from '../collections/CollectionGate';
import { CollectionScreen } from './CollectionScreen';

export function MongodbDataTab(): ReactNode {
  const tableView = useTableView<DocumentCursor>('cards');
  return (
    <CollectionGate renderScreen={(collection) => <CollectionScreen collection={collection} tableView={tableView} />} />
  );
}
