import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { registerCleanup } from '../registerCleanup';
import { createNativeGlobals } from './createNativeGlobals';
import { createStub } from './createStub';

const ERROR_LOG_LEVEL = 3;

/** Both lists grow while the app runs. */
interface LaunchLog {
  renderedTexts: string[];
  errors: string[];
}

function clearAtCleanup(timer: NodeJS.Timeout): NodeJS.Timeout {
  registerCleanup(() => clearTimeout(timer));
  return timer;
}

/** Runs a release bundle with the globals that Hermes has, and with stubs for everything native. */
export function launchBundle(bundlePath: string, languageTag: string): LaunchLog {
  const log: LaunchLog = { renderedTexts: [], errors: [] };
  const context = Object.assign(createContext(createNativeGlobals(languageTag)), {
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
    atob,
    btoa,
    setTimeout: (callback: () => void, delayMs: number) => clearAtCleanup(setTimeout(callback, delayMs)),
    setInterval: (callback: () => void, delayMs: number) => clearAtCleanup(setInterval(callback, delayMs)),
    clearTimeout,
    clearInterval,
    requestAnimationFrame: (callback: () => void) => clearAtCleanup(setTimeout(callback)),
    cancelAnimationFrame: clearTimeout,
    nativeLoggingHook(message: string, level: number) {
      if (level === ERROR_LOG_LEVEL) log.errors.push(message);
    },
    nativeFabricUIManager: createStub({
      createNode(_tag: number, viewName: string, _rootTag: number, props: { text: string }) {
        if (viewName === 'RCTRawText') log.renderedTexts.push(props.text);
        return {};
      },
    }),
  });

  runInContext(readFileSync(bundlePath, 'utf8'), context, bundlePath);
  if (log.errors.length > 0) throw new Error(`bundle ${bundlePath} failed to load: ${log.errors.join('\n')}`);
  runInContext(`RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true })`, context);
  return log;
}
