import { runScript, waitForInterrupt } from '../../test/setup/runScript';
import { startPreview } from './startPreview';

runScript(async () => {
  const url = await startPreview({ isProduction: false });
  console.log(`\nThe preview is ready at ${url}. Use a narrow window for the phone layout. Ctrl-C stops it.`);
  await waitForInterrupt();
});
