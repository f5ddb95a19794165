import { randomUUID } from 'node:crypto';
import { createTestKeyValueStore } from '../../test/setup/services/createTestKeyValueStore';
import { createHistoryStore } from './createHistoryStore';
import { createSettingsStore } from './createSettingsStore';
import { RecordStorage } from './RecordStorage';

function recordTexts(texts: string[]) {
  const storage = new RecordStorage(createTestKeyValueStore());
  const settings = createSettingsStore(storage);
  const history = createHistoryStore(storage, settings, randomUUID);
  for (const text of texts) history.record({ profileId: 'a', text, durationMs: 1.5, rowCount: null, error: null });
  return { settings, readStoredEntries: () => createHistoryStore(storage, settings, randomUUID).getState() };
}

test('keeps the last 500 entries by default', () => {
  const texts = Array.from({ length: 502 }, (_, index) => `SELECT ${index}`);

  const { readStoredEntries } = recordTexts(texts);

  expect(readStoredEntries().map((entry) => entry.text)).toEqual(texts.slice(2));
});

test('lowering the limit removes the oldest entries', () => {
  const { settings, readStoredEntries } = recordTexts(['first', 'second', 'third']);

  settings.update({ historyLimit: 2 });

  expect(readStoredEntries().map((entry) => entry.text)).toEqual(['second', 'third']);
});

test('keeps only an excerpt of a very long script', () => {
  const { readStoredEntries } = recordTexts(['x'.repeat(50_001)]);

  expect(readStoredEntries()).toMatchObject([{ text: 'x'.repeat(1_000), isExcerpt: true }]);
});
