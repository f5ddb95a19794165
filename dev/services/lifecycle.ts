import type { Lifecycle, Unsubscribe } from '../../src/services/Services';

function subscribeToEvents(eventNames: string[], listener: () => void): Unsubscribe {
  for (const name of eventNames) window.addEventListener(name, listener);
  return () => {
    for (const name of eventNames) window.removeEventListener(name, listener);
  };
}

export const lifecycle: Lifecycle = {
  // On a phone a new language arrives with the return from the system settings.
  subscribeToAppStatus: (listener) =>
    subscribeToEvents(['visibilitychange', 'languagechange'], () =>
      listener(document.hidden ? 'background' : 'active'),
    ),
  subscribeToNetwork: (listener) =>
    subscribeToEvents(['online', 'offline'], () => listener({ isConnected: navigator.onLine })),
};
