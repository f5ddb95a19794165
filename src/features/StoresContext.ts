import { createRequiredContext } from '../services/createRequiredContext';
import type { Stores } from '../storage/createStores';

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');
