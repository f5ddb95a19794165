import { escapeContent, replaceNonXmlCharacters } from '../../formats/export/escapeMarkup';
import { LIGHT_COLORS as COLORS } from '../../ui/theme/colors';
import { buildLinePaths, LINE_WIDTH } from './buildLinePaths';
import type { Box, Diagram } from './Diagram';
import { BOX, getRowCenterY } from './layout/boxMetrics';

/** Moves a line of text from its baseline to its center. Not every viewer supports `dominant-baseline`. */
const BASELINE_OFFSET = 4;
const KEY_LABELS = { primary: 'PK', foreign: 'FK' };

const STYLE_SHEET = `
text { font-family: 'JetBrains Mono', Menlo, Consolas, monospace; font-size: ${BOX.rowFontSize}px; fill: ${COLORS.text} }
.title { font-family: system-ui, sans-serif; font-size: ${BOX.titleFontSize}px; font-weight: 600 }
.type { fill: ${COLORS.textMuted}; text-anchor: end }
.more { fill: ${COLORS.textMuted}; text-anchor: middle }
.primary { fill: ${COLORS.warning}; font-size: 9px }
.foreign { fill: ${COLORS.accent}; font-size: 9px }
path { stroke: ${COLORS.textMuted}; stroke-width: ${LINE_WIDTH} }
`;

type FormatHiddenCount = (count: number) => string;

function formatText(className: string, x: number, centerY: number, text: string): string {
  const content = escapeContent(replaceNonXmlCharacters(text));
  return `<text class="${className}" x="${x}" y="${centerY + BASELINE_OFFSET}">${content}</text>`;
}

function formatBox(box: Box, formatHiddenCount: FormatHiddenCount): string[] {
  const { x, y, width, height, columns, hiddenColumnCount } = box;
  const left = x + BOX.padding;
  const formatRectangle = (top: number, bottom: number, attributes: string): string =>
    `<rect x="${x}" y="${y + top}" width="${width}" height="${bottom - top}" ${attributes}/>`;

  const elements = [
    formatRectangle(
      0,
      height,
      `rx="${BOX.radius}" fill="${COLORS.surface}" stroke="${COLORS.borderStrong}" stroke-width="2"`,
    ),
    formatRectangle(0, BOX.headerHeight, `rx="${BOX.radius}" fill="${COLORS.fill}"`),
    formatRectangle(BOX.radius, BOX.headerHeight, `fill="${COLORS.fill}"`),
    formatText('title', left, y + BOX.headerHeight / 2, box.title),
  ];
  columns.forEach(({ name, typeName, key }, rowIndex) => {
    const centerY = getRowCenterY(box, rowIndex);
    if (key) elements.push(formatText(key, left, centerY, KEY_LABELS[key]));
    elements.push(formatText('name', left + BOX.keyWidth, centerY, name));
    elements.push(formatText('type', x + width - BOX.padding, centerY, typeName));
  });
  if (hiddenColumnCount > 0) {
    elements.push(
      formatText('more', x + width / 2, getRowCenterY(box, columns.length), formatHiddenCount(hiddenColumnCount)),
    );
  }
  return ['<g>', ...elements, '</g>'];
}

/** Returns a standalone SVG document in the light theme, which suits documents and print. */
export function formatDiagramSvg(
  { boxes, lines, width, height }: Diagram,
  formatHiddenCount: FormatHiddenCount,
): string {
  const { strokes, rings } = buildLinePaths(lines);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    `<style>${STYLE_SHEET}</style>`,
    `<rect width="100%" height="100%" fill="${COLORS.surface}"/>`,
    `<path d="${strokes}" fill="none"/>`,
    `<path d="${rings}" fill="${COLORS.surface}"/>`,
    ...boxes.flatMap((box) => formatBox(box, formatHiddenCount)),
    '</svg>\n',
  ].join('\n');
}
