import { type Argument, splitCommandLines } from './splitCommandLines';

interface CommandSpan {
  text: string;
  color?: 'syntaxKeyword' | 'syntaxString' | 'syntaxNumber';
}

function getColor({ value, isQuoted }: Argument, index: number): CommandSpan['color'] {
  if (isQuoted) return 'syntaxString';
  if (index === 0) return 'syntaxKeyword';
  return typeof value === 'string' && /^-?\d+(?:\.\d+)?$/.test(value) ? 'syntaxNumber' : undefined;
}

export function highlightCommandLine(text: string): CommandSpan[] {
  const spans: CommandSpan[] = [];
  let previousEnd = 0;
  for (const line of splitCommandLines(text)) {
    for (const [index, argument] of line.entries()) {
      const { start, end } = argument;
      spans.push({ text: text.slice(previousEnd, start) });
      spans.push({ text: text.slice(start, end), color: getColor(argument, index) });
      previousEnd = end;
    }
  }
  return [...spans, { text: text.slice(previousEnd) }];
}
