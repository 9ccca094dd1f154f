// The form in which text is searched: lower-case words, one space apart.
import { comparable, isPlainAscii } from '../input/text';

// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel signs. Elsewhere a mark makes another letter.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u0640\u064b-\u065f\u0670]/g;
const KATAKANA = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
const ASCII_BREAKS = /[^a-z\d$]+/g;
const BREAKS = /[\s\p{P}\p{Sm}\p{Sk}\u02bb\u02bc]+/gu;

function replacing(twins: Record<string, string>): (text: string) => string {
  const letters = new RegExp(Object.keys(twins).join('|'), 'g');
  return (text) => text.replace(letters, (letter) => twins[letter]);
}

// Letters that carry no separable accent, with what people type in their place.
const withBareLetters = replacing({
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  // Persian keyboards have their own kaf and yeh.
  '\u06a9': '\u0643',
  '\u06cc': '\u064a',
});
const withVowelsSpeltOut = replacing({
  'a\u0308': 'ae',
  'o\u0308': 'oe',
  'u\u0308': 'ue',
  'a\u030a': 'aa',
  ø: 'oe',
});

const asHiragana = (kana: string): string => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA);

/** The words of a text, with their accents. Text that is all punctuation stays, so that it can be found. */
export function wordsOf(text: string): string {
  const words = isPlainAscii(text)
    ? text.toLowerCase().replace(ASCII_BREAKS, ' ')
    : comparable(text).normalize('NFD').replace(KATAKANA, asHiragana).replace(BREAKS, ' ');
  return words.trim() || comparable(text);
}

/** Words without their accents: `müller` gives `muller` and `mueller`. */
export function spellingsOf(words: string): string[] {
  if (isPlainAscii(words)) return [words];
  const speltOut = withVowelsSpeltOut(words);
  return (speltOut === words ? [words] : [words, speltOut]).map((spelling) =>
    withBareLetters(spelling.replace(ACCENTS, '')),
  );
}

export const runTogether = (words: string): string => words.replace(/ /g, '');
