import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createTestServices, type TestServices } from './createTestServices';
import { createTestTransport } from './services/createTestTransport';

export type User = ReturnType<typeof userEvent.setup>;

export interface RenderedApp {
  services: TestServices;
  user: User;
  /** Kills the app with its driver, as the system does, and launches it again with the stored data. */
  restartApp(): Promise<void>;
}

export async function renderApp(services = createTestServices()): Promise<RenderedApp> {
  // The driver replies at any moment, so React's warning about updates outside act() does not apply.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await renderAsync(<App services={services} />);

  return {
    services,
    user: userEvent.setup(),
    async restartApp() {
      await services.driverTransport.stop();
      await screen.unmountAsync();
      services.driverTransport = createTestTransport();
      await renderAsync(<App services={services} />);
    },
  };
}
