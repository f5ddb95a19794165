import { EventEmitter } from 'node:events';
import type { AppStatus, Lifecycle, Unsubscribe } from '../../../src/services/Services';

export interface TestLifecycle extends Lifecycle {
  emitAppStatus(status: AppStatus): void;
  emitNetworkChange(network: { isConnected: boolean }): void;
}

export function createTestLifecycle(): TestLifecycle {
  const emitter = new EventEmitter().setMaxListeners(Infinity);

  function subscribe<Value>(eventName: string, listener: (value: Value) => void): Unsubscribe {
    emitter.on(eventName, listener);
    return () => {
      emitter.off(eventName, listener);
    };
  }

  return {
    subscribeToAppStatus: (listener) => subscribe('appStatus', listener),
    subscribeToNetwork: (listener) => subscribe('network', listener),
    emitAppStatus(status) {
      emitter.emit('appStatus', status);
    },
    emitNetworkChange(network) {
      emitter.emit('network', network);
    },
  };
}
