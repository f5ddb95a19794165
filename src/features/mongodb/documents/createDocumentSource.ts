import { unescapeFieldName } from '../../../engines/mongodb/json/fieldNames';
import { formatReadableJson } from '../../../engines/mongodb/json/formatReadableJson';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import { AppError } from '../../../errors/AppError';
import type { ExportRow } from '../../../formats/export/RowWriter';
import type { ExportSource } from '../../export/ExportSource';
import { convertToCell } from './valueDisplay';

/** Documents that are still on the server. */
export interface DocumentStream {
  listFieldNames(signal: AbortSignal): Promise<string[]>;
  readDocuments(onDocuments: (documents: JsonObject[]) => Promise<void>, signal: AbortSignal): Promise<void>;
}

interface DocumentSourceOptions extends Pick<
  ExportSource,
  'label' | 'isFiltered' | 'isTruncated' | 'estimatedRowCount'
> {
  /** With a stream, the given documents are only the preview. */
  stream?: DocumentStream;
}

type RowConverter = (document: JsonObject) => ExportRow;

function createRowConverter(fieldNames: string[]): RowConverter {
  const knownNames = new Set(fieldNames);
  return (document) => {
    const name = Array.from(document.keys()).find((key) => !knownNames.has(key));
    if (name !== undefined) throw new AppError('exportFieldAdded', `field ${name} is not in fieldNames`, { name });
    return fieldNames.map((fieldName) => convertToCell(document.get(fieldName) ?? null));
  };
}

/** JSON gets whole documents with their types. Every other format gets a column for each top-level field. */
export function createDocumentSource(
  documents: readonly JsonObject[],
  { stream, ...details }: DocumentSourceOptions = {},
): ExportSource {
  function createSource(columnNames: string[], convertToRow: RowConverter): ExportSource {
    return {
      ...details,
      columns: columnNames.map((name) => ({ name, typeName: '' })),
      rows: documents.map(convertToRow),
      streamRows:
        stream && ((onRows, signal) => stream.readDocuments((chunk) => onRows(chunk.map(convertToRow)), signal)),
    };
  }

  function createTabularSource(streamedNames: string[]): ExportSource {
    const loadedNames = documents.flatMap((document) => Array.from(document.keys()));
    const fieldNames = Array.from(new Set([...loadedNames, ...streamedNames]));
    return createSource(fieldNames.map(unescapeFieldName), createRowConverter(fieldNames));
  }

  return {
    ...createTabularSource([]),
    jsonSource: { ...createSource(['document'], (document) => [formatReadableJson(document)]), isDocument: true },
    loadCompleteSource: stream && (async (signal) => createTabularSource(await stream.listFieldNames(signal))),
  };
}
