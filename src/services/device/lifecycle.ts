import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Lifecycle } from '../Services';

export const lifecycle: Lifecycle = {
  subscribeToAppStatus(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status === 'active' || status === 'background' ? status : 'inactive'),
    );
    return () => subscription.remove();
  },
  subscribeToNetwork(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener({ isConnected: isConnected === true }));
    return () => subscription.remove();
  },
};
