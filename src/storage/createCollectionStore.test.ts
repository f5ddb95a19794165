import * as v from 'valibot';
import { createTestServices } from '../../test/setup/createTestServices';
import { createCollectionStore } from './createCollectionStore';
import { RecordStorage } from './RecordStorage';

const noteSchema = v.object({ id: v.string(), title: v.string() });

function openNotes(keyValueStore) {
  const storage = new RecordStorage(keyValueStore);
  return { storage, notes: createCollectionStore(storage, 'notes', noteSchema) };
}

function saveTwoNotes() {
  const { keyValueStore } = createTestServices();
  const { notes } = openNotes(keyValueStore);
  notes.save({ id: 'z', title: 'first' });
  notes.save({ id: 'a', title: 'second' });
  return { keyValueStore, notes };
}

function loadTitles(keyValueStore) {
  return openNotes(keyValueStore)
    .notes.getState()
    .map((note) => note.title);
}

test('records load in the order in which they were first saved', () => {
  const { keyValueStore, notes } = saveTwoNotes();

  notes.save({ id: 'z', title: 'first, edited' });

  expect(loadTitles(keyValueStore)).toEqual(['first, edited', 'second']);
});

test('saving several records notifies a subscriber once', () => {
  const { notes } = saveTwoNotes();
  const listener = jest.fn();
  notes.subscribe(listener);

  notes.saveAll(['b', 'c'].map((id) => ({ id, title: id })));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a removed record does not load again', () => {
  const { keyValueStore, notes } = saveTwoNotes();

  notes.remove('z');

  expect(loadTitles(keyValueStore)).toEqual(['second']);
});

test('a field outside the schema is not written', () => {
  const { keyValueStore, notes } = saveTwoNotes();

  notes.save({ id: 'z', title: 'first', password: 'secret' });

  expect(keyValueStore.getString('notes/z')).not.toContain('secret');
});

describe.each([
  ['invalid JSON', '{"version":1,'],
  ['a missing field', '{"version":1,"data":{"sequence":1,"item":{"id":"z"}}}'],
  ['a later format version', '{"version":2,"data":{"sequence":1,"item":{"id":"z","title":"first"}}}'],
])('a record with %s', (_description, text) => {
  test('does not prevent the others from loading', () => {
    const { keyValueStore } = saveTwoNotes();

    keyValueStore.set('notes/z', text);

    expect(loadTitles(keyValueStore)).toEqual(['second']);
  });

  test('is kept after a record with its id is saved', () => {
    const { keyValueStore } = saveTwoNotes();
    keyValueStore.set('notes/z', text);

    openNotes(keyValueStore).notes.save({ id: 'z', title: 'replacement' });

    expect(openNotes(keyValueStore).storage.unreadableRecords.getState()).toEqual([
      { key: 'unreadable/0/notes/z', text },
    ]);
  });
});
