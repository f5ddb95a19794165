import { startPreview } from '../../../dev/server/startPreview';
import { startSharedServers } from '../../servers/startSharedServers';
import { openCleanupScope } from '../../setup/registerCleanup';

export default async function globalSetup(): Promise<() => Promise<void>> {
  const closeScope = openCleanupScope();
  await startSharedServers();
  process.env.PREVIEW_URL ??= await startPreview({ isProduction: true });
  return closeScope;
}
