'use dom';

import { useFonts } from 'expo-font';
import { type DOMImperativeFactory, type DOMProps, useDOMImperativeHandle } from 'expo/dom';
import { type ReactElement, type Ref, useEffect, useEffectEvent, useRef } from 'react';
import type { EditorOptions } from '../../CodeEditor';
import { EDITOR_FONT_FAMILY } from './createThemeExtension';
import { EditorPageController } from './EditorPageController';
import type { PageEvent, PageRequest } from './pageMessages';

export interface EditorPageHandle extends DOMImperativeFactory {
  /** Takes a `PageRequest` as JSON text. */
  handleRequest: DOMImperativeFactory[string];
}

interface EditorPageProps {
  ref: Ref<EditorPageHandle>;
  options: EditorOptions;
  onEvent(event: PageEvent): void;
  dom: DOMProps;
}

export default function EditorPage({ ref, options, onEvent }: EditorPageProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<EditorPageController>(null);
  const emitEvent = useEffectEvent(onEvent);

  // The page shares no fonts with the native app.
  useFonts({ [EDITOR_FONT_FAMILY]: require('../../../../assets/fonts/JetBrainsMono-Regular.ttf') });

  // This hook precedes the effect below so that the native side knows the method before it receives `ready`.
  useDOMImperativeHandle(
    ref,
    () => ({ handleRequest: (json) => controllerRef.current?.handleRequest(JSON.parse(String(json)) as PageRequest) }),
    [],
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const controller = new EditorPageController(containerRef.current, (event) => emitEvent(event));
    controllerRef.current = controller;
    emitEvent({ type: 'ready' });
    return () => controller.destroy();
  }, []);

  useEffect(() => controllerRef.current?.setOptions(options), [options]);

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}
