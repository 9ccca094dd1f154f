const PLAIN_ASCII = /^[ -~]*$/;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]|(?!\s)\p{Cc}/gu;
const DASHES = /[\p{Pd}\u2212]/gu;
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel signs. Elsewhere a mark makes another letter.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u0640\u064b-\u065f\u0670]/g;
const APOSTROPHES = /['`\u2018\u2019\u02bb\u02bc]/g;

// Arabic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width.
const OTHER_DIGITS =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59\u1040-\u1049\uff10-\uff19]/g;
const ZEROS = [0xff10, 0x1040, 0xe50, 0x9e6, 0x966, 0x6f0, 0x660];

// Letters that carry no separable accent, with what people type in their place.
const BARE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const LETTERS_TO_BARE = new RegExp(`[${Object.keys(BARE_LETTERS).join('')}]`, 'g');

export const withoutInvisible = (text: string): string => text.replace(INVISIBLE, '');

export const hasVisibleCharacter = (text: string): boolean => /[^\s\p{M}]/u.test(withoutInvisible(text));

export function withAsciiDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => zero <= code)!);
  });
}

/** Text with case, width, invisible characters, repeated spaces and the kind of dash or digit evened out. */
export function comparable(text: string): string {
  const even = PLAIN_ASCII.test(text)
    ? text
    : withAsciiDigits(withoutInvisible(text).normalize('NFKC'))
        .replace(DASHES, '-')
        .replace(/\s/g, ' ')
        // The round trip joins ẞ, ß and ss.
        .toLowerCase()
        .toUpperCase();
  return (even.includes('  ') ? even.replace(/ +/g, ' ') : even).trim().toLowerCase();
}

/** As `comparable`, and without accents or apostrophes. */
export function searchable(text: string): string {
  const even = comparable(text).replace(APOSTROPHES, '');
  if (PLAIN_ASCII.test(even)) return even;
  return even
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(LETTERS_TO_BARE, (letter) => BARE_LETTERS[letter]);
}

/** A test for `searchable` text: it holds every word of the query, in any order. */
export function searchFor(query: string): (text: string) => boolean {
  const words = searchable(query).split(/[ ,]+/).filter(Boolean);
  return (text) => {
    for (let i = 0; i < words.length; i++) if (!text.includes(words[i])) return false;
    return true;
  };
}
