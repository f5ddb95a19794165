import { useServices } from '../../services/ServicesContext';
import { useSessions } from '../SessionsContext';
import { useStores } from '../StoresContext';
import type { ProfileContext } from './ProfileContext';

export function useProfileContext(): ProfileContext {
  return { ...useServices(), stores: useStores(), driver: useSessions().driver };
}
