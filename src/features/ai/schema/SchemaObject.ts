/** A table, a collection or a group of keys. It holds names and types, and never a stored value. */
export interface SchemaObject {
  /** As it is written in a statement. */
  name: string;
  fields: SchemaField[];
  /** The objects at the other end of its foreign keys, in both directions. */
  relatedNames: string[];
}

export interface SchemaField {
  name: string;
  /** The type and the keys. */
  definition: string;
}
