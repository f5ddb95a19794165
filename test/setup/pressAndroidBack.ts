import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Emits the event of Android's Back button. The iOS preset ignores it. */
export function pressAndroidBack(): Promise<void> {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
