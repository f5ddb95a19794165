import { createTestKeyValueStore } from '../../../../test/setup/services/createTestKeyValueStore';
import { createTestSecretStore } from '../../../../test/setup/services/createTestSecretStore';
import { createQueryDraftStore } from '../../../storage/createQueryDraftStore';
import { RecordStorage } from '../../../storage/RecordStorage';
import { DraftSaver } from './DraftSaver';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function typeOneCharacter(initialLength: number) {
  const storage = new RecordStorage(createTestKeyValueStore());
  const openDrafts = () => createQueryDraftStore(storage, createTestSecretStore());
  const drafts = openDrafts();
  const saver = new DraftSaver(drafts, { maskSecrets: (text) => text, onError: jest.fn() });
  const text = 'x'.repeat(initialLength);
  const draft = { id: 'a', profileId: 'p', number: 1, title: null, text, activationOrder: 1 };
  saver.saveDraft(draft);
  saver.saveText(draft, `${text}y`);
  return { drafts, readStoredLength: () => openDrafts().find('a')?.text.length };
}

test('a short text is written on each keystroke', () => {
  expect(typeOneCharacter(10).readStoredLength()).toBe(11);
});

test('a keystroke in a long text changes it only in memory', () => {
  const { drafts, readStoredLength } = typeOneCharacter(50_000);

  expect([drafts.find('a')?.text.length, readStoredLength()]).toEqual([50_001, 50_000]);
});

test('a long text is written when typing pauses', () => {
  const { readStoredLength } = typeOneCharacter(50_000);

  jest.runAllTimers();

  expect(readStoredLength()).toBe(50_001);
});
