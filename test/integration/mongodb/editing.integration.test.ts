import fc from 'fast-check';
import {
  Binary,
  BSONRegExp,
  BSONSymbol,
  Code,
  Decimal128,
  Double,
  Long,
  MinKey,
  ObjectId,
  Timestamp,
  UUID,
} from 'mongodb';
import type { Document } from 'mongodb';
import { summarizeFields } from '../../../src/engines/mongodb/catalog/summarizeFields';
import {
  type ConcurrentChange,
  deleteUnchangedDocument,
  insertDocument,
  saveDocument,
  type SaveOutcome,
  type WriteTarget,
} from '../../../src/engines/mongodb/edit/writeDocument';
import { formatExactJson } from '../../../src/engines/mongodb/json/formatExactJson';
import type { JsonObject } from '../../../src/engines/mongodb/json/JsonValue';
import { parseDocument } from '../../../src/engines/mongodb/json/parseDocument';
import { type MongodbExecutor, runCommand } from '../../../src/engines/mongodb/MongodbExecutor';
import { formatDraftText, parseDraftText } from '../../../src/features/mongodb/edit/draftText';
import { bsonDocumentArbitrary } from '../../setup/mongodb/bsonDocumentArbitrary';
import { openTestCollection, readAllPages, SAMPLES, type TestCollection } from '../../setup/mongodb/openTestCollection';

const EVERY_TYPE = {
  _id: 1,
  note: 'before',
  smallLong: Long.fromInt(5),
  largeLong: Long.MAX_VALUE,
  doubles: [5, -0, 0.1, 1e21, 1e300, 5e-324, 2 ** -44, NaN, -Infinity].map((value) => new Double(value)),
  decimals: ['1.10', '-0', '1E+6111', 'NaN'].map((text) => new Decimal128(text)),
  dates: [-1, 0, -62167219200000, 253402300799999, 8.64e15].map((epochMs) => new Date(epochMs)),
  ordered: new Map().set('b', 1).set('2', 2).set('1', 3),
  others: [
    new ObjectId(),
    new UUID(),
    new Binary(Buffer.from([0, 255]), 128),
    new BSONRegExp('a/b', 'im'),
    new MinKey(),
  ],
  rare: [new Timestamp({ t: 4294967295, i: 1 }), new Code('f()', { a: 1 }), new BSONSymbol('s'), null, {}, []],
  'dotted.name': '$text\r\n\0😀',
  $dollar: { $inner: 1 },
  $oid: [{ $numberInt: '5' }, { $$numberInt: '5' }, { $date: 'tomorrow', zone: 'UTC' }],
};

interface OpenDocument extends TestCollection {
  target: WriteTarget;
  original: JsonObject;
  saveNote(text: string, acceptedChanges?: ConcurrentChange[]): Promise<SaveOutcome>;
}

async function openDocument(
  document: Document,
  options?: Parameters<typeof openTestCollection>[1],
): Promise<OpenDocument> {
  const samples = await openTestCollection([document], options);
  const [original = new Map()] = await readAllPages(samples.database);
  const target = { database: { ...samples.database }, collectionName: SAMPLES.name };
  return {
    ...samples,
    target,
    original,
    saveNote: (text, changes) => saveDocument(target, original, parseDraftText(original, ['note'], text), changes),
  };
}

function getChanges(outcome: SaveOutcome): ConcurrentChange[] {
  return outcome.status === 'changed' ? outcome.changes : [];
}

/** Returns an executor that runs `action` between the check of a save and its write. */
function runBeforeUpdate(executor: MongodbExecutor, action: () => Promise<unknown>): MongodbExecutor {
  return {
    async runMongodbCommand(request, options) {
      if (request.command.startsWith('{"update"')) await action();
      return executor.runMongodbCommand(request, options);
    },
  };
}

test('editing the text of a document changes no other byte of it', async () => {
  const { admin, target, original } = await openDocument(EVERY_TYPE);
  const readBytes = async (): Promise<string> =>
    (await admin.findOne<Buffer>({}, { raw: true }))?.toString('latin1') ?? '';
  const expectedBytes = (await readBytes()).replace('before', 'edited');

  await saveDocument(target, original, parseDocument(formatDraftText(original, []).replace('before', 'edited')));

  expect(expectedBytes).toContain('edited');
  expect(await readBytes()).toBe(expectedBytes);
});

test('an edited value keeps its type', async () => {
  const { admin, saveNote } = await openDocument({ _id: 1, note: new Double(1.5) });

  await saveNote('2');

  expect(await admin.countDocuments({ note: { $eq: 2, $type: 'double' } })).toBe(1);
});

test('an untouched zero timestamp is not replaced with the current time', async () => {
  const { admin, saveNote } = await openDocument({ _id: 1, note: 'a' });
  await admin.updateOne({}, { $set: { mark: new Timestamp({ t: 0, i: 0 }) } });

  await saveNote('b', getChanges(await saveNote('b')));

  expect(await admin.findOne()).toEqual({ _id: 1, note: 'b', mark: new Timestamp({ t: 0, i: 0 }) });
});

test('a stored object that looks like a type wrapper reads as an object', async () => {
  const { original } = await openDocument({ _id: 1, imported: { $numberInt: '5' } });

  expect(summarizeFields([original]).slice(1)).toMatchObject([
    { path: 'imported', types: [{ type: 'Object' }] },
    { path: 'imported.$numberInt', types: [{ type: 'String' }] },
  ]);
});

test('the text of any document is inserted as the same bytes', async () => {
  const documents = fc.sample(bsonDocumentArbitrary, { seed: 8, numRuns: 500 }).map((fields, _id) => ({ _id, fields }));
  const { login, database } = await openTestCollection(documents);
  const readBytes = (name: string): Promise<string[]> =>
    login.admin
      .collection(name)
      .find<Buffer>({}, { raw: true, sort: '_id' })
      .map((bytes) => bytes.toString('hex'))
      .toArray();

  const copies = (await readAllPages(database)).map((document) => parseDocument(formatDraftText(document, [])));
  await runCommand(database, { insert: 'copies', documents: copies });

  expect(copies).toHaveLength(500);
  expect(await readBytes('copies')).toEqual(await readBytes(SAMPLES.name));
});

test.each([
  ['removes a field', '{"_id":"x","b":"2"}'],
  ['reorders fields', '{"_id":"x","b":"2","a":"1"}'],
  ['sets a field to null and adds another', '{"_id":"x","a":null,"b":"2","c":"$b"}'],
])('an edit that %s is stored as typed', async (_description, text) => {
  const { admin, target, original } = await openDocument({ _id: 'x', a: '1', b: '2' });

  await saveDocument(target, original, parseDocument(text));

  expect(JSON.stringify(await admin.findOne())).toBe(text);
});

test.each([
  ['9 MB', 'x'.repeat(9_000_000)],
  ['90 levels', JSON.parse(`${'['.repeat(90)}1${']'.repeat(90)}`)],
])('a value in a document of %s can be edited', async (_size, content) => {
  const { admin, saveNote } = await openDocument({ _id: 1, note: 'a', content });

  await saveNote('b');

  expect(await admin.countDocuments({ note: 'b' })).toBe(1);
});

test('a changed _id is refused', async () => {
  const { target, original } = await openDocument({ _id: 1 });

  await expect(saveDocument(target, original, parseDocument('{"_id": 2}'))).rejects.toMatchObject({
    code: 'documentIdChanged',
  });
});

test('an inserted document has the types that were typed', async () => {
  const { database } = await openTestCollection([]);

  await insertDocument(
    { database, collectionName: SAMPLES.name },
    parseDocument('{"_id": 1, "a": 1.0, "b": 4294967296}'),
  );

  expect((await readAllPages(database)).map(formatExactJson)).toEqual([
    '{"_id":{"$numberInt":"1"},"a":{"$numberDouble":"1.0"},"b":{"$numberLong":"4294967296"}}',
  ]);
});

describe('a concurrent change', () => {
  test('is reported, and nothing is written', async () => {
    const { admin, saveNote } = await openDocument({ _id: 1, note: 'a', owner: 'ann' });
    await admin.updateOne({}, { $set: { note: 'theirs', owner: 'bob' } });

    expect(getChanges(await saveNote('mine'))).toEqual([
      { path: 'note', value: 'theirs', isOverwritten: true },
      { path: 'owner', value: 'bob', isOverwritten: false },
    ]);
    expect(await admin.findOne()).toEqual({ _id: 1, note: 'theirs', owner: 'bob' });
  });

  test('of only the type is reported', async () => {
    const { admin, saveNote } = await openDocument({ _id: 1, note: 'a', count: 1 });
    await admin.updateOne({}, [{ $set: { count: { $toLong: '$count' } } }]);

    expect(getChanges(await saveNote('mine'))).toMatchObject([{ path: 'count' }]);
  });

  test('of another field is kept once accepted, even if it changes again', async () => {
    const { admin, saveNote } = await openDocument({ _id: 1, note: 'a', count: 1 });
    await admin.updateOne({}, { $set: { count: 2 } });
    const changes = getChanges(await saveNote('mine'));
    await admin.updateOne({}, { $set: { count: 3 } });

    await saveNote('mine', changes);

    expect(await admin.findOne()).toEqual({ _id: 1, note: 'mine', count: 3 });
  });

  test('of the edited field is reported again when it changes again', async () => {
    const { admin, saveNote } = await openDocument({ _id: 1, note: 'a' });
    await admin.updateOne({}, { $set: { note: 'second' } });
    const changes = getChanges(await saveNote('mine'));
    await admin.updateOne({}, { $set: { note: 'third' } });

    expect(getChanges(await saveNote('mine', changes))).toMatchObject([{ value: 'third' }]);
  });

  test('between the check and the write is reported, also under a case-insensitive collation', async () => {
    const collation = { locale: 'en', strength: 1 };
    const { admin, database, target, saveNote } = await openDocument({ _id: 1, note: 'a' }, { collation });
    target.database.executor = runBeforeUpdate(database.executor, () => admin.updateOne({}, { $set: { note: 'A' } }));

    expect(getChanges(await saveNote('mine'))).toMatchObject([{ value: 'A' }]);
  });

  test('of only a type between the check and the write is reported', async () => {
    const { admin, database, target, saveNote } = await openDocument({ _id: 1, note: 'a', count: Long.fromInt(1) });
    target.database.executor = runBeforeUpdate(database.executor, () =>
      admin.updateOne({}, { $set: { count: new Double(1) } }),
    );

    expect(getChanges(await saveNote('mine'))).toMatchObject([{ path: 'count' }]);
  });

  test('that equals the edit counts as saved, as after a lost reply', async () => {
    const { saveNote } = await openDocument({ _id: 1, note: 'a' });
    await saveNote('mine');

    expect(await saveNote('mine')).toEqual({ status: 'saved' });
  });

  test('that deleted the document is reported', async () => {
    const { admin, saveNote } = await openDocument({ _id: 1, note: 'a' });
    await admin.deleteOne({});

    expect(await saveNote('mine')).toEqual({ status: 'missing' });
  });

  test('of only the type of a nested number keeps the document from being deleted', async () => {
    const { admin, target, original } = await openDocument({ _id: 1, items: [{ count: Long.fromInt(1) }] });
    await admin.updateOne({}, { $set: { 'items.0.count': new Double(1) } });

    expect(await deleteUnchangedDocument(target, original)).toBe(false);
  });

  test('keeps the document from being deleted', async () => {
    const { admin, target, original } = await openDocument({ _id: 1, note: 'a' });
    await admin.updateOne({}, { $set: { note: 'theirs' } });

    expect(await deleteUnchangedDocument(target, original)).toBe(false);
    expect(await admin.countDocuments()).toBe(1);
  });
});

test('deleting a document leaves the others', async () => {
  const { admin, target, original } = await openDocument(EVERY_TYPE);
  await admin.insertOne({ _id: 2 });

  await deleteUnchangedDocument(target, original);

  expect(await admin.find().toArray()).toEqual([{ _id: 2 }]);
});
