import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { CsvOptions } from '../../formats/csv/CsvOptions';
import { type CsvPreview, readCsvPreview } from '../../formats/csv/readCsvPreview';
import type { OpenByteReader } from '../../formats/csv/readCsvRecords';
import { suggestCsvOptions } from '../../formats/csv/suggestCsvOptions';
import { type CsvSummary, summarizeCsv } from '../../formats/csv/summarizeCsv';
import { useServices } from '../../services/ServicesContext';
import { throttleProgress } from '../export/throttleProgress';
import type { ImportFile } from './pickImportFile';

const DEFAULT_OPTIONS: CsvOptions = {
  encoding: 'UTF-8',
  delimiter: ',',
  hasQuotedFields: true,
  titleRowCount: 0,
  hasHeader: true,
};

export interface CsvAnalysis {
  openReader: OpenByteReader;
  /** The user's choices over the suggestions. */
  options: CsvOptions;
  changeOptions: (options: Partial<CsvOptions>) => void;
  preview: CsvPreview | undefined;
  /** Follows the preview, once the whole file has been read. */
  summary: CsvSummary | undefined;
  readRowCount: number;
  error: unknown;
}

export function useCsvAnalysis(file: ImportFile): CsvAnalysis {
  const { files } = useServices();
  const [chosenOptions, setChosenOptions] = useState<Partial<CsvOptions>>({});
  const [readRowCount, setReadRowCount] = useState(0);
  const openReader: OpenByteReader = () => files.openReader(file.location);
  const { encoding } = { ...DEFAULT_OPTIONS, ...chosenOptions };

  const suggestion = useQuery({
    queryKey: ['csvOptions', file.location, encoding],
    queryFn: () => suggestCsvOptions(openReader, encoding),
    gcTime: 0,
  });
  const options = { ...DEFAULT_OPTIONS, ...suggestion.data, ...chosenOptions };
  const preview = useQuery({
    queryKey: ['csvPreview', file.location, options],
    queryFn: suggestion.isSuccess ? () => readCsvPreview(openReader, options) : skipToken,
    gcTime: 0,
  });
  const summary = useQuery({
    queryKey: ['csvSummary', file.location, options],
    queryFn: preview.isSuccess
      ? ({ signal }) => summarizeCsv(openReader, options, { signal, onProgress: throttleProgress(setReadRowCount) })
      : skipToken,
    gcTime: 0,
  });

  return {
    openReader,
    options,
    changeOptions: (changes) => setChosenOptions({ ...chosenOptions, ...changes }),
    preview: preview.data,
    summary: summary.data,
    readRowCount,
    error: suggestion.error ?? preview.error ?? summary.error,
  };
}
