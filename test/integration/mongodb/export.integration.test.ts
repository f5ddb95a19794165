import { Decimal128, Long } from 'mongodb';
import { getFormatSource } from '../../../src/features/export/ExportSource';
import { runExport } from '../../../src/features/export/runExport';
import { createCollectionStream } from '../../../src/features/mongodb/browse/createCollectionStream';
import { createDocumentSource } from '../../../src/features/mongodb/documents/createDocumentSource';
import type { ExportFormat } from '../../../src/formats/export/exportFormats';
import { createTestServices } from '../../setup/createTestServices';
import { FIRST_PAGE_REQUEST, openTestCollection, readAllPages, SAMPLES } from '../../setup/mongodb/openTestCollection';

const DOCUMENTS = [
  { _id: 1, fee: new Decimal128('-1.10') },
  { _id: 2, count: Long.fromInt(5), tags: ['a'] },
];

/** Exports the collection while only its first document is on the page. */
async function exportCollection(format: ExportFormat, jsonFilter = ''): Promise<string | undefined> {
  const services = createTestServices();
  const { scope, database } = await openTestCollection(DOCUMENTS, { services });
  const stream = createCollectionStream(scope, SAMPLES, { ...FIRST_PAGE_REQUEST, jsonFilter });
  const pageDocuments = (await readAllPages(database, { jsonFilter })).slice(0, 1);
  const source = getFormatSource(createDocumentSource(pageDocuments, { stream }), format);
  const { signal } = new AbortController();
  const request = { name: SAMPLES.name, source, dialect: null, format, formulaHandling: 'ask', signal } as const;
  await services.shareSheet.shareFile(await runExport(services.files, request), 'text/plain');
  return services.shareSheet.sharedFiles[0]?.text.trim();
}

test('CSV has a column for a field that is not on the page', async () => {
  expect((await exportCollection('csv'))?.split(/\r?\n/)).toEqual([
    '_id,fee,count,tags',
    '1,-1.10,,',
    '2,,5,"[""a""]"',
  ]);
});

test('JSON has the filtered documents with their types', async () => {
  expect(await exportCollection('json', '{"_id": 2}')).toBe(
    '[\n  {"_id": 2, "count": {"$numberLong":"5"}, "tags": ["a"]}\n]',
  );
});
