const PLAIN_ASCII = /^[ -~]*$/;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]|(?!\s)\p{Cc}/gu;
const DASHES = /[\p{Pd}\u2212]/gu;

// Arabic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width.
const OTHER_DIGITS =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59\u1040-\u1049\uff10-\uff19]/g;
const ZEROS = [0xff10, 0x1040, 0xe50, 0x9e6, 0x966, 0x6f0, 0x660];

export const isPlainAscii = (text: string): boolean => PLAIN_ASCII.test(text);

export const withoutInvisible = (text: string): string =>
  isPlainAscii(text) ? text : text.replace(INVISIBLE, '');

export const hasVisibleCharacter = (text: string): boolean =>
  /[!-~]/.test(text) || /[^\s\p{M}]/u.test(withoutInvisible(text));

export function withAsciiDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => zero <= code)!);
  });
}

/** Text with case, width, invisible characters, repeated spaces and the kind of dash or digit evened out. */
export function comparable(text: string): string {
  const even = isPlainAscii(text)
    ? text
    : withAsciiDigits(withoutInvisible(text).normalize('NFKC'))
        .replace(DASHES, '-')
        .replace(/\s/g, ' ')
        // The round trip joins ẞ, ß and ss.
        .toLowerCase()
        .toUpperCase();
  return (even.includes('  ') ? even.replace(/ +/g, ' ') : even).trim().toLowerCase();
}
