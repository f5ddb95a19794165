import type { TestProxy } from '../../../servers/startProxy';
import type { TestServices } from '../../../setup/createTestServices';

export interface Fault {
  name: string;
  /** `proxy` is the first hop from the app. */
  inject(proxy: TestProxy, services: TestServices): unknown;
  usesTunnel?: boolean;
  restartsServer?: boolean;
  restartsApp?: boolean;
  /** Nothing tells the app of it. */
  isSilent?: boolean;
}

export const RESET: Fault = { name: 'a reset', inject: (proxy) => proxy.resetConnections() };

export const SILENT_DROP: Fault = { name: 'a silent drop', isSilent: true, inject: (proxy) => proxy.dropTraffic() };

export const DEAD_TUNNEL: Fault = { ...SILENT_DROP, name: 'a dead tunnel', usesTunnel: true };

/** The proxy holds each request back until all the operations on a server are waiting, and one restart ends them all. */
export const SERVER_RESTART: Fault = { name: 'a server restart', restartsServer: true, inject: () => undefined };

export const APP_RESTART: Fault = {
  name: 'an app restart',
  restartsApp: true,
  inject: (_proxy, services) => services.driverTransport.stop(),
};
