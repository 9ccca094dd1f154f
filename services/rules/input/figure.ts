import { LIMITS } from '../limits';
import { findCurrency } from '../money/currencies';
import { plainDecimal } from '../money/decimal';
import { formatDecimal, type Marks } from '../money/format';
import { accept, reject, rejectAtOnce, type Reading } from './reading';
import { isPlainAscii, withAsciiDigits, withoutInvisible } from './text';

export type Figure = {
  /** A plain decimal. */
  decimal: string;
  /** What was typed after the decimal mark, or the dash that stands for no minor units. */
  fraction?: string;
  /** The dot or comma that groups its digits. */
  groupMark?: string;
  /** Its only mark is not the phone's decimal mark, yet was read as one. */
  hasForeignMark?: boolean;
  /** The figure as typed, if it has the shape `1.000` and was read as a decimal. */
  mayMeanThousands?: string;
};

export const THOUSAND_SHAPE = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPS_OF_THREE = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?([., '])(\d\d\1)+\d{3}$/;
const CELL_BREAK = /[\t-\r\u0085\u2028\u2029]/;
const NO_MINOR_UNITS = /^(.*\d) ?([.,:/])(--?|=)$/;
// Those who write 5,000/- group with a comma, and those who write 5.000:- with a dot.
const GROUP_MARK_BEFORE: Record<string, string> = { '/': ',', ':': '.' };

// NFKC is kept to the full-width forms: on all of the text it would turn 10² into 102.
function asciiTwins(text: string): string {
  if (isPlainAscii(text)) return text;
  return withAsciiDigits(withoutInvisible(text))
    .replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\u066c\u060c\u3001]/g, ',')
    .replace(/[\u2018\u2019\u02bc]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s/g, ' ');
}

/** Takes off the currency's code and signs, each once at most, as in `$100 USD`. */
function withoutCurrency(typed: string, code: string): Reading<string> {
  const signs = [code, ...(findCurrency(code)?.signs ?? [])].sort((a, b) => b.length - a.length);
  let text = typed;
  for (const sign of signs.map((each) => each.toLowerCase())) {
    const [start, rest] = [text.slice(0, sign.length), text.slice(sign.length)];
    const leads = start.toLowerCase() === sign;
    // In "₹.5000" the dot may end an abbreviation.
    if (leads ? rest.startsWith('.') && !/[$£€]$/.test(sign) : text.toLowerCase().endsWith(`${sign}.`)) {
      return reject(
        `The dot after “${leads ? start : text.slice(-sign.length - 1, -1)}” is unclear. Use digits`,
      );
    }
    if (leads) text = rest.trim();
    // "10k" may be ten thousand.
    else if (text.toLowerCase().endsWith(sign) && sign !== 'k') text = text.slice(0, -sign.length).trim();
  }
  return accept(text);
}

/** Where the decimal mark stands, or the text's length if it has none. */
function findDecimalMark(text: string, groupMarks: readonly string[]): number {
  const marks = text.match(/[.,]/g);
  if (!marks) return text.length;
  const mark = marks[marks.length - 1];
  const place = text.lastIndexOf(mark);
  const groups =
    marks.length > 1
      ? marks.every((other) => other === mark)
      : groupMarks.includes(mark) && !text.startsWith('0') && /^\d{3}/.test(text.slice(place + 1));
  return groups ? text.length : place;
}

/** Reads digits and marks alone. `dashMark` is the `,` of `25.000,-` or the `/` of `5,000/-`. */
function readDigits(text: string, marks: Marks, dashMark = ''): Figure | undefined {
  const point = /[.,]/.test(dashMark)
    ? text.length
    : findDecimalMark(text, [asciiTwins(marks.group), GROUP_MARK_BEFORE[dashMark]]);
  const [whole, mark, fraction] = [text.slice(0, point), text.charAt(point), text.slice(point + 1)];
  const wellGrouped = /^\d*$/.test(whole) || GROUPS_OF_THREE.test(whole) || INDIAN_GROUPS.test(whole);
  if (!wellGrouped || /\D/.test(fraction) || (mark && whole.includes(mark))) return undefined;

  const decimal = plainDecimal(whole.replace(/\D/g, ''), fraction);
  const groupMark = /[.,]/.exec(whole)?.[0];
  if (!mark) return { decimal, groupMark, fraction: dashMark ? '-' : undefined };
  return {
    decimal,
    fraction,
    groupMark,
    hasForeignMark: mark !== asciiTwins(marks.decimal) && !groupMark,
    mayMeanThousands: THOUSAND_SHAPE.test(text) ? text : undefined,
  };
}

/** The one reader of typed numbers. Nothing is rounded or stripped to make it fit. */
export function readFigure(typed: string, marks: Marks, currency?: string): Reading<Figure> {
  const trimmed = typed.trim();
  if (trimmed.length > LIMITS.typedNumberLength) {
    return rejectAtOnce(`A number can have at most ${LIMITS.typedNumberLength} characters`);
  }
  // Most cells of a pasted list.
  if (/^[1-9]\d*$/.test(trimmed)) return accept({ decimal: trimmed });
  if (CELL_BREAK.test(trimmed)) return rejectAtOnce('This is more than one cell or line. Enter one number');

  const example = (decimal = '1250'): string => `as in ${formatDecimal(decimal, marks)}`;
  const twins = asciiTwins(trimmed).trim();
  const bare = currency && /[^\d.,]/.test(twins) ? withoutCurrency(twins, currency) : accept(twins);
  if (!bare.ok) return reject(`${bare.message}, ${example()}`);
  const [, text = bare.value, dashMark] = NO_MINOR_UNITS.exec(bare.value) ?? [];

  if (text.startsWith('-')) return reject(`Enter a number without a minus sign, ${example()}`);
  const stray = text.match(/[^\d., ']+/)?.[0];
  if (stray) {
    const expected = currency ? `an amount in ${currency}` : 'a number';
    return reject(`“${stray}” is not part of ${expected}. Use digits, ${example()}`);
  }
  if (!/\d/.test(text)) return reject(`Enter a number, ${example()}`);
  const figure = readDigits(text, marks, dashMark);
  return figure
    ? accept(figure)
    : reject(`The separators are out of place. Group digits ${example('1250000')}`);
}
