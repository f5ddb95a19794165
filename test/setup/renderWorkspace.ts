import { createTestServices } from './createTestServices';
import { pressButtons } from './pressButtons';
import { renderApp, type RenderedApp } from './renderApp';
import { type ProfileTarget, saveTestProfile, type TestProfileOptions } from './saveTestProfile';

/** Launches the app with a profile for `target` and taps it. */
export async function renderWorkspace(target: ProfileTarget, options?: TestProfileOptions): Promise<RenderedApp> {
  const services = createTestServices();
  const profile = await saveTestProfile(services, target, options);
  const app = await renderApp(services);
  await pressButtons(app.user, profile.name);
  return app;
}
