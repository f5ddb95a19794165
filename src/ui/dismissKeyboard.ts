import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** `Keyboard` misses an input inside a WebView, and `KeyboardController` misses one that a hardware keyboard types in. */
export function dismissKeyboard(): void {
  Keyboard.dismiss();
  void KeyboardController.dismiss();
}
