import type { FieldEdit } from '../../../services/KeyboardCapture';
import { straightenQuotes } from '../../../ui/revertSmartPunctuation';

/**
 * The field starts with spaces that no keyboard types, so Backspace always changes its text. Each reset switches to
 * the other space. React Native skips a reset that races with a key press, and the next edit shows whether it did.
 */
const EN_SPACE = '\u2002';
const EM_SPACE = '\u2003';
const PADDING_CHARACTERS = /[\u2002\u2003]/g;
const PADDING_LENGTH = 16;

/** Hangul, kana, Bopomofo, Han and full-width forms. */
const CONVERTIBLE_CHARACTER = /[\u1100-\u11ff\u3040-\u31ff\u3400-\u9fff\uac00-\ud7af\uff00-\uffef]/;

/** On iOS the field refuses a paste, so each of these characters comes from Smart Punctuation. */
function straightenPunctuation(text: string): string {
  return straightenQuotes(text).replace(/[–—]/g, '--');
}

function countSharedCharacters(first: string[], second: string[]): number {
  const index = first.findIndex((character, characterIndex) => character !== second[characterIndex]);
  return index === -1 ? first.length : index;
}

/** Turns the successive texts of the hidden input into key presses, so that each character is sent once. */
export class FieldTracker {
  private readonly isIos: boolean;
  private paddingCharacter = EN_SPACE;
  private paddingLength = PADDING_LENGTH;
  private sentCharacters: string[] = [];
  private heldCharacters: string[] = [];
  private isComposing = false;
  private isResetRequested = false;

  constructor({ isIos }: { isIos: boolean }) {
    this.isIos = isIos;
  }

  get initialText(): string {
    return EN_SPACE.repeat(PADDING_LENGTH);
  }

  /** The unconfirmed text of an input method, which has not been sent. */
  get heldText(): string {
    return this.heldCharacters.join('');
  }

  /** Returns the keys, each a character or `Backspace`, that make the remote line match the field. */
  applyEdit({ text, compositionStart }: FieldEdit): string[] {
    const hasDeletedPadding = this.updatePadding(text);
    const characters = this.getTypedCharacters(text);
    const sharedCount = countSharedCharacters(this.sentCharacters, characters);
    this.isComposing = compositionStart >= 0;

    // A keyboard can reopen a word that was already sent, which must not be taken back.
    const confirmedCount =
      this.isComposing && this.shouldHold(text.slice(compositionStart))
        ? Math.max(sharedCount, this.getTypedCharacters(text.slice(0, compositionStart)).length)
        : characters.length;
    const removed = this.sentCharacters.slice(sharedCount);
    const inserted = characters.slice(sharedCount, confirmedCount);
    this.sentCharacters = characters.slice(0, confirmedCount);
    this.heldCharacters = characters.slice(confirmedCount);

    const isDoubleSpaceShortcut = removed.join('') === ' ' && /^\. ?$/.test(inserted.join(''));
    if (isDoubleSpaceShortcut) return inserted.slice(1);
    return [...Array<string>(removed.length + Number(hasDeletedPadding)).fill('Backspace'), ...inserted];
  }

  /** Call it before input that bypasses the field. Returns the held characters, which must be sent first. */
  finishTyping(): string[] {
    const characters = this.heldCharacters;
    this.sentCharacters.push(...characters);
    this.heldCharacters = [];
    this.isResetRequested = this.sentCharacters.length > 0;
    return characters;
  }

  /** Returns the text to reset the field to, or null. A keyboard repeats its composition if the field changes under it. */
  getResetText(): string | null {
    const needsReset = this.isResetRequested || this.paddingLength < PADDING_LENGTH / 2;
    if (!needsReset || this.isComposing) return null;
    return (this.paddingCharacter === EN_SPACE ? EM_SPACE : EN_SPACE).repeat(PADDING_LENGTH);
  }

  /** Returns true when the edit has deleted padding. */
  private updatePadding(text: string): boolean {
    const padding = text.match(PADDING_CHARACTERS) ?? [];
    const [paddingCharacter = this.paddingCharacter] = padding;
    if (paddingCharacter !== this.paddingCharacter) {
      this.paddingCharacter = paddingCharacter;
      this.paddingLength = PADDING_LENGTH;
      this.sentCharacters = [];
      this.isResetRequested = false;
    }
    // A held Backspace on iOS goes on to delete words, and then removes the whole padding of each reset at once.
    if (text === '' && this.isResetRequested) this.sentCharacters = [];
    const hasDeletedPadding = text === '' || padding.length < this.paddingLength;
    this.paddingLength = padding.length;
    return hasDeletedPadding;
  }

  private getTypedCharacters(text: string): string[] {
    const typedText = text.replace(PADDING_CHARACTERS, '');
    return Array.from(this.isIos ? straightenPunctuation(typedText) : typedText);
  }

  /** Android keyboards also compose ordinary words, whose letters a program such as vim needs at once. */
  private shouldHold(composition: string): boolean {
    return this.isIos || this.heldCharacters.length > 0 || CONVERTIBLE_CHARACTER.test(composition);
  }
}
