import { type ReactNode, useState } from 'react';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../../workspace/WorkspaceScreenFrame';
import { CollectionGate } from '../collections/CollectionGate';
import { CollectionPicker } from '../collections/CollectionPicker';
import { CollectionStructure } from './CollectionStructure';

export function MongodbStructureTab(): ReactNode {
  const { closeObject } = useWorkspace();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <CollectionGate
      renderScreen={(collection) => (
        <WorkspaceScreenFrame title={collection.name} onTitlePress={() => setIsPickerOpen(true)} onBack={closeObject}>
          <CollectionStructure collection={collection} />
          {isPickerOpen && <CollectionPicker onClose={() => setIsPickerOpen(false)} />}
        </WorkspaceScreenFrame>
      )}
    />
  );
}
