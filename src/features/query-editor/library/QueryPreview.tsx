import type { ReactNode } from 'react';
import { CodeText } from '../../../ui/CodeText';
import type { EditorTextSupport } from '../EditorFamily';

const PREVIEW_LENGTH = 300;

interface QueryPreviewProps extends Pick<EditorTextSupport, 'highlightText'> {
  text: string;
  lineCount: number;
}

export function getPreviewText(text: string): string {
  return text.slice(0, PREVIEW_LENGTH).trim();
}

/** The start of a query, with its line breaks and indentation collapsed. */
export function QueryPreview({ text, lineCount, highlightText }: QueryPreviewProps): ReactNode {
  const previewText = getPreviewText(text);
  const spans = highlightText?.(previewText) ?? [{ text: previewText }];
  const collapsedSpans = spans.map((span) => ({ ...span, text: span.text.replace(/\s+/g, ' ') }));
  return <CodeText code={collapsedSpans} numberOfLines={lineCount} />;
}
