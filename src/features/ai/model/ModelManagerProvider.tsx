import { type ReactNode, useEffect, useState } from 'react';
import { createRequiredContext } from '../../../services/createRequiredContext';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../StoresContext';
import { useIsAiAvailable } from '../useIsAiAvailable';
import { ModelManager } from './ModelManager';

const [ModelManagerContext, useModelManager] = createRequiredContext<ModelManager>('ModelManagerContext');

export { useModelManager };

export function ModelManagerProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { aiModelSource } = useStores();
  const isAiAvailable = useIsAiAvailable();
  const [manager] = useState(() => new ModelManager(services, aiModelSource));

  useEffect(() => {
    if (isAiAvailable) void manager.restoreState();
  }, [isAiAvailable, manager]);

  return <ModelManagerContext value={manager}>{children}</ModelManagerContext>;
}
