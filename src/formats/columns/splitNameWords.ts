const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~\u2010-\u2027\u3001-\u3003\u30fb]/;

export function splitNameWords(name: string): string[] {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .split(SPACES_AND_PUNCTUATION)
    .filter((word) => word !== '');
}
