import { AppError } from '../../../errors/AppError';
import { awaitWriteReply } from '../../../errors/awaitWriteReply';
import { findNumber } from '../json/BsonType';
import { formatFieldPath } from '../json/fieldNames';
import type { JsonInput } from '../json/formatExactJson';
import { findValue, type JsonObject, type JsonValue } from '../json/JsonValue';
import { type MongodbDatabase, runCommand } from '../MongodbExecutor';
import { buildVersionCheck } from './buildVersionCheck';
import { areValuesIdentical, listChangedPaths, mergeChanges } from './documentChanges';

const MAX_ATTEMPT_COUNT = 3;

export interface WriteTarget {
  database: MongodbDatabase;
  collectionName: string;
}

/** A field that someone else changed after the document was read. */
export interface ConcurrentChange {
  path: string;
  /** Undefined when they removed the field. */
  value: JsonValue | undefined;
  /** Saving the edit would replace their value. */
  isOverwritten: boolean;
}

export type SaveOutcome = { status: 'saved' | 'missing' } | { status: 'changed'; changes: ConcurrentChange[] };

function buildIdFilter(document: JsonObject): { _id: JsonInput } {
  const id = document.get('_id');
  if (id === undefined) throw new Error('document has no _id');
  return { _id: { $eq: id } };
}

/** Matches the document only while it is unchanged. The collection's own collation might ignore a change of case. */
function matchVersion(document: JsonObject): Record<string, JsonInput> {
  return {
    q: { ...buildIdFilter(document), $expr: buildVersionCheck(document) },
    collation: { locale: 'simple' },
  };
}

/** Sends only the changed fields where it can: the command also holds `current`, and may not exceed 16 MB. */
function buildReplacement(current: JsonObject, merged: JsonObject): JsonInput {
  const mergedNames = Array.from(merged.keys());
  const keepsFieldOrder = Array.from(current.keys()).every((name, index) => name === mergedNames[index]);
  if (!keepsFieldOrder) return { $literal: merged };
  const changedFields = Array.from(merged).filter(([name, value]) => !areValuesIdentical(value, current.get(name)));
  return { $mergeObjects: ['$$ROOT', { $literal: new Map(changedFields) }] };
}

async function readCurrentVersion(target: WriteTarget, document: JsonObject): Promise<JsonObject | undefined> {
  const command = { find: target.collectionName, filter: buildIdFilter(document), limit: 1 };
  return (await runCommand(target.database, command)).documents[0];
}

/** Returns whether the command matched a document. */
async function runWrite({ database }: WriteTarget, command: JsonInput): Promise<boolean> {
  const { documents } = await awaitWriteReply(runCommand(database, command));
  return findNumber(documents[0], 'n') === 1;
}

function addMissingId(document: JsonObject, id: JsonValue | undefined): JsonObject {
  return id === undefined || document.has('_id') ? document : new Map([['_id', id], ...document]);
}

function keepId(original: JsonObject, edited: JsonObject): JsonObject {
  const editedWithId = addMissingId(edited, original.get('_id'));
  if (areValuesIdentical(original.get('_id'), editedWithId.get('_id'))) return editedWithId;
  throw new AppError('documentIdChanged', 'the _id of edited differs from the _id of original');
}

function listConcurrentChanges(original: JsonObject, current: JsonObject, merged: JsonObject): ConcurrentChange[] {
  return listChangedPaths(original, current).map((path) => {
    const value = findValue(current, ...path);
    return {
      path: formatFieldPath(path),
      value,
      isOverwritten: !areValuesIdentical(value, findValue(merged, ...path)),
    };
  });
}

/** A field that is kept may go on changing. One that is replaced must still have the value that the user saw. */
function isChangeAccepted(change: ConcurrentChange, acceptedChanges: ConcurrentChange[]): boolean {
  return acceptedChanges.some(
    (accepted) =>
      accepted.path === change.path &&
      (!change.isOverwritten || (accepted.isOverwritten && areValuesIdentical(accepted.value, change.value))),
  );
}

/** A document without an `_id` gets `defaultId`. The server would choose a new one for each attempt. */
export async function insertDocument(target: WriteTarget, document: JsonObject, defaultId?: JsonValue): Promise<void> {
  await runWrite(target, { insert: target.collectionName, documents: [addMissingId(document, defaultId)] });
}

/** Writes nothing while the stored document has a change that is not among `acceptedChanges`. */
export async function saveDocument(
  target: WriteTarget,
  original: JsonObject,
  edited: JsonObject,
  acceptedChanges: ConcurrentChange[] = [],
): Promise<SaveOutcome> {
  const editedWithId = keepId(original, edited);
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const current = await readCurrentVersion(target, original);
    if (!current) return { status: 'missing' };
    const merged = mergeChanges(original, editedWithId, current);
    if (areValuesIdentical(merged, current)) return { status: 'saved' };
    const changes = listConcurrentChanges(original, current, merged);
    if (!changes.every((change) => isChangeAccepted(change, acceptedChanges))) return { status: 'changed', changes };

    // In a plain replacement, a field name with a dollar sign would be read as an update operator.
    const update = { ...matchVersion(current), u: [{ $replaceWith: buildReplacement(current, merged) }] };
    if (await runWrite(target, { update: target.collectionName, updates: [update] })) return { status: 'saved' };
  }
  throw new AppError(
    'documentNotMatched',
    `the version that was read matched nothing in ${MAX_ATTEMPT_COUNT} attempts`,
  );
}

/** Deletes nothing and returns false when the stored document differs from `document`. */
export async function deleteUnchangedDocument(target: WriteTarget, document: JsonObject): Promise<boolean> {
  const deletes = [{ ...matchVersion(document), limit: 1 }];
  if (await runWrite(target, { delete: target.collectionName, deletes })) return true;
  return (await readCurrentVersion(target, document)) === undefined;
}

export async function deleteDocument(target: WriteTarget, document: JsonObject): Promise<void> {
  await runWrite(target, { delete: target.collectionName, deletes: [{ q: buildIdFilter(document), limit: 1 }] });
}
