import { z } from 'zod';
import { createValueStore, type ValueStore } from './createValueStore';
import type { RecordStorage } from './RecordStorage';

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'ja', 'zh-Hans', 'ru'] as const;
export const PAGE_SIZES = [50, 100, 500] as const;

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...LANGUAGES]),
  pageSize: z.literal(PAGE_SIZES),
  historyLimit: z.int().positive(),
  editorFontSize: z.number().positive(),
  terminalFontSize: z.number().positive(),
  isAppLockEnabled: z.boolean(),
});

export type Language = (typeof LANGUAGES)[number];
export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  pageSize: 100,
  historyLimit: 500,
  editorFontSize: 14,
  terminalFontSize: 12,
  isAppLockEnabled: false,
};

export function createSettingsStore(storage: RecordStorage): ValueStore<Settings> {
  return createValueStore(storage, 'settings', settingsSchema, DEFAULT_SETTINGS);
}
