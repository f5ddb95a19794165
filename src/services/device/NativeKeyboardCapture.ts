import { requireNativeView } from 'expo';
import type { KeyboardCaptureProps } from '../KeyboardCapture';

/** Implemented by `KeyboardCaptureView` in modules/database-driver. */
export const NativeKeyboardCapture = requireNativeView<KeyboardCaptureProps>('KeyboardCapture');
