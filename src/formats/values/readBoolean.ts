/** The spellings of databases, forms, and spreadsheets in the app's languages. */
const TRUE_WORDS = new Set('true t yes y on 1 wahr ja vrai oui verdadero sí si истина да はい 是'.split(' '));
const FALSE_WORDS = new Set('false f no n off 0 falsch nein faux non falso ложь нет いいえ 否'.split(' '));

export function readBoolean(text: string): boolean | null {
  const word = text.toLowerCase();
  if (TRUE_WORDS.has(word)) {
    return true;
  }
  return FALSE_WORDS.has(word) ? false : null;
}
