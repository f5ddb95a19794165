import * as v from 'valibot';
import { createValueStore, type ValueStore } from './createValueStore';
import type { RecordStorage } from './RecordStorage';
import { finiteNumberSchema, positiveIntegerSchema } from './scalarSchemas';

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'ja', 'zh-Hans', 'ru'] as const;
export const PAGE_SIZES = [50, 100, 500] as const;

const fontSizeSchema = v.pipe(finiteNumberSchema, v.gtValue(0));

const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  language: v.picklist(['system', ...LANGUAGES]),
  pageSize: v.picklist(PAGE_SIZES),
  historyLimit: positiveIntegerSchema,
  editorFontSize: fontSizeSchema,
  terminalFontSize: fontSizeSchema,
  isAppLockEnabled: v.boolean(),
});

export type Language = (typeof LANGUAGES)[number];
export type Settings = v.InferOutput<typeof settingsSchema>;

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
