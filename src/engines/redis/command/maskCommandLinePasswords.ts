import { PASSWORD_MASK } from '../../sql/syntax/maskPasswords';
import { getKeyword } from './commandNames';
import { type Argument, splitCommandLines } from './splitCommandLines';

const SECRET_SETTING = /(?:PASS|MASTERAUTH|PRIMARYAUTH)$/;
const ACL_PASSWORD_PREFIX = /^[><#!]/;

function isSecret(keywords: string[], index: number): boolean {
  switch (keywords[0]) {
    case 'AUTH':
      return index >= (keywords.length === 3 ? 2 : 1);
    case 'HELLO':
      return keywords[index - 2] === 'AUTH' || (keywords[index - 1] === 'AUTH' && index === keywords.length - 1);
    case 'MIGRATE':
      return keywords[index - 1] === 'AUTH' || keywords[index - 2] === 'AUTH2';
    case 'CONFIG':
    case 'SENTINEL':
      return keywords[1] !== 'GET' && SECRET_SETTING.test(keywords[index - 1] ?? '');
    case 'ACL':
      return ACL_PASSWORD_PREFIX.test(keywords[index] ?? '');
    default:
      return false;
  }
}

function listSecrets(line: Argument[]): { start: number; end: number; mask: string }[] {
  // After a misplaced quote the boundaries between arguments are unknown, so the rest of the line counts as one.
  const malformedIndex = line.findIndex(({ isMalformed }) => isMalformed);
  const lineArguments = malformedIndex < 0 ? line : line.slice(0, malformedIndex + 1);
  const lineEnd = line.at(-1)?.end ?? 0;
  const keywords = lineArguments.map(({ value }) => getKeyword(value));

  return lineArguments.flatMap(({ start, end, isMalformed }, index) => {
    if (!isSecret(keywords, index)) return [];
    const prefix = keywords[0] === 'ACL' ? (keywords[index]?.[0] ?? '') : '';
    return { start, end: isMalformed ? lineEnd : end, mask: prefix + PASSWORD_MASK };
  });
}

export function maskCommandLinePasswords(text: string): string {
  let maskedText = '';
  let copiedEnd = 0;
  for (const { start, end, mask } of splitCommandLines(text).flatMap(listSecrets)) {
    maskedText += text.slice(copiedEnd, start) + mask;
    copiedEnd = end;
  }
  return maskedText + text.slice(copiedEnd);
}
