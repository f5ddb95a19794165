import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import type { Field } from './listFieldLines';

/** What can be done to a document of an editable collection. */
export interface DocumentActions {
  editDocument(document: JsonObject): void;
  editField(document: JsonObject, field: Field): void;
  duplicateDocument(document: JsonObject): void;
  deleteDocument(document: JsonObject): void;
}
