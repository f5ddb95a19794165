import { openCleanupScope } from '../setup/registerCleanup';
import { startSharedServers } from './startSharedServers';

export const stopSharedServers = openCleanupScope();

export default startSharedServers;
