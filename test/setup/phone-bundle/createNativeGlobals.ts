import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { createTestKeyValueStore } from '../services/createTestKeyValueStore';
import { readBundledJson } from '../services/readBundledJson';
import { WINDOW_SIZES } from '../windowSizes';
import { createStub } from './createStub';

class FileSystemEntry {
  constructor(readonly uri: string) {}
  validatePath(): void {}
  create(): void {}
  copy(): void {}
  move(): void {}
  textSync(): string {
    return JSON.stringify(readBundledJson(basename(this.uri)));
  }
}

function createModuleWithConstants(constants: object): object {
  return createStub({ getConstants: () => constants });
}

function createTurboModules(installNitro: () => void): object {
  const metrics = { ...WINDOW_SIZES.phone, scale: 3, fontScale: 1 };
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  return createStub({
    DeviceInfo: createModuleWithConstants({ Dimensions: { window: metrics, screen: metrics } }),
    SourceCode: createModuleWithConstants({ scriptURL: 'file:///main.jsbundle' }),
    RNCSafeAreaContext: createModuleWithConstants({ initialWindowMetrics: { frame: metrics, insets } }),
    NativeMicrotasksCxx: { queueMicrotask },
    // Each flag keeps its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    NitroModules: { install: installNitro },
    EXDevLauncher: null,
    ExpoGo: null,
    ExpoUpdates: null,
    NativeUnimoduleProxy: null,
  });
}

function createExpoModules(languageTag: string): object {
  return createStub({
    ExponentConstants: { manifest: {} },
    ExpoCrypto: { randomUUID },
    ExpoLocalization: createStub({ getLocales: () => [{ languageTag }] }),
    FileSystem: createStub({
      FileSystemFile: FileSystemEntry,
      FileSystemDirectory: FileSystemEntry,
      bundleDirectory: 'asset://',
      cacheDirectory: 'file:///cache/',
      documentDirectory: 'file:///documents/',
    }),
    ExpoGo: null,
    ExpoUpdates: null,
    NativeModulesProxy: null,
  });
}

/** Returns the globals through which a release build reaches its native modules. A null module is not in that build. */
export function createNativeGlobals(languageTag: string): Record<string, unknown> {
  const mmkvFactory = createStub({ createMMKV: () => createStub(createTestKeyValueStore()) });
  const globals: Record<string, unknown> = {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [] }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createStub(),
    expo: createStub({ modules: createExpoModules(languageTag) }),
    nativeModuleProxy: createTurboModules(() => {
      globals.NitroModulesProxy = createStub({ createHybridObject: () => mmkvFactory });
    }),
  };
  return globals;
}
