import { useStore } from 'zustand';
import type { Settings } from '../../storage/createSettingsStore';
import { useToast } from '../../ui/useToast';
import { useStores } from '../StoresContext';

/** Returns the settings and a function that saves changes. A failed save is shown and changes nothing. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { settings } = useStores();
  const { showError } = useToast();

  function updateSettings(changes: Partial<Settings>): void {
    try {
      settings.update(changes);
    } catch (error) {
      showError(error);
    }
  }

  return [useStore(settings), updateSettings];
}
