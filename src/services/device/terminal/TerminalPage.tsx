'use dom';

import '@xterm/xterm/css/xterm.css';
import type { DOMProps } from 'expo/dom';
import { type ReactElement, type Ref, useEffect, useEffectEvent, useRef } from 'react';
import type { TerminalAppearance } from '../../TerminalView';
import { usePageFont } from '../dom/usePageFont';
import { type PageHandle, usePageRequests } from '../dom/usePageRequests';
import type { PageEvent } from './pageMessages';
import './TerminalPage.css';
import { TerminalPageController } from './TerminalPageController';

interface TerminalPageProps {
  ref: Ref<PageHandle>;
  appearance: TerminalAppearance;
  onEvent(event: PageEvent): void;
  dom: DOMProps;
}

export default function TerminalPage({ ref, appearance, onEvent }: TerminalPageProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<TerminalPageController>(null);
  const emitEvent = useEffectEvent(onEvent);
  // xterm.js measures a cell when it opens, and not again when a font arrives.
  const isFontReady = usePageFont();
  usePageRequests(ref, controllerRef);

  useEffect(() => {
    if (!isFontReady || !containerRef.current) return;
    const controller = new TerminalPageController(containerRef.current, (event) => emitEvent(event));
    controllerRef.current = controller;
    emitEvent({ type: 'ready' });
    return () => controller.destroy();
  }, [isFontReady]);

  useEffect(() => controllerRef.current?.setAppearance(appearance), [appearance, isFontReady]);

  return <div ref={containerRef} className="terminal-page" />;
}
