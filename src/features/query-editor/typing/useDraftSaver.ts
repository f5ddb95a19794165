import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import { DraftSaver } from './DraftSaver';

/** Returns a saver that is flushed when the app leaves the foreground and when the editor closes. */
export function useDraftSaver(maskSecrets: (text: string) => string): DraftSaver {
  const { lifecycle } = useServices();
  const { queryDrafts } = useStores();
  const toast = useToast();
  const [saver] = useState(() => new DraftSaver(queryDrafts, { maskSecrets, onError: toast.showError }));

  useEffect(() => lifecycle.subscribeToAppStatus(() => saver.flushDrafts()), [lifecycle, saver]);
  useEffect(() => () => saver.flushDrafts(), [saver]);
  return saver;
}
