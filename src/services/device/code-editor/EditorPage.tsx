'use dom';

import type { DOMProps } from 'expo/dom';
import { type ReactElement, type Ref, useEffect, useEffectEvent, useRef } from 'react';
import type { EditorOptions } from '../../CodeEditor';
import { usePageFont } from '../dom/usePageFont';
import { type PageHandle, usePageRequests } from '../dom/usePageRequests';
import { EditorPageController } from './EditorPageController';
import type { PageEvent } from './pageMessages';

interface EditorPageProps {
  ref: Ref<PageHandle>;
  options: EditorOptions;
  onEvent(event: PageEvent): void;
  dom: DOMProps;
}

export default function EditorPage({ ref, options, onEvent }: EditorPageProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<EditorPageController>(null);
  const emitEvent = useEffectEvent(onEvent);

  usePageFont();
  usePageRequests(ref, controllerRef);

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
