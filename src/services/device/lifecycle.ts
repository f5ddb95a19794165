import { addNetworkStateListener, NetworkStateType } from 'expo-network';
import { AppState, Platform } from 'react-native';
import type { Lifecycle } from '../Services';

export const lifecycle: Lifecycle = {
  subscribeToAppStatus(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status === 'active' || status === 'background' ? status : 'inactive'),
    );
    return () => subscription.remove();
  },
  subscribeToNetwork(listener) {
    let lastState = '';
    const subscription = addNetworkStateListener(({ type, isInternetReachable }) => {
      const state = `${type} ${isInternetReachable}`;
      // Android repeats the state on each change of signal strength. On iOS a repeat is a new route, such as a VPN.
      if (Platform.OS === 'android' && state === lastState) return;
      lastState = state;
      // Android's `isConnected` is false on a working network of an unlisted type, such as USB or satellite.
      listener({ isConnected: type !== NetworkStateType.NONE });
    });
    return () => subscription.remove();
  },
};
