import { findCurrency } from '../money/currencies';
import { plainDecimal } from '../money/decimal';
import { LIMITS } from '../limits';
import { formatDecimal, type Marks } from '../money/numberFormat';
import { accept, reject, rejectAtOnce, type Reading } from './reading';
import { withAsciiDigits, withoutInvisible } from './text';

export type Figure = {
  /** A plain decimal. */
  decimal: string;
  hasDecimalMark: boolean;
  /** Typed like `1.000`, and read as a decimal. */
  mayMeanThousands: boolean;
};

export const THOUSAND_SHAPE = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPS_OF_THREE = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?([., '])(\d\d\1)+\d{3}$/;

// NFKC is kept to the full-width forms: on all of the text it would turn 10² into 102.
function asciiTwins(text: string): string {
  return withAsciiDigits(withoutInvisible(text))
    .replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\u066c\u060c\u3001]/g, ',')
    .replace(/[\u2018\u2019\u02bc]/g, "'")
    .replace(/\s+/g, ' ');
}

function withoutCurrency(text: string, code: string): string {
  const signs = [code, ...(findCurrency(code)?.signs ?? [])].sort((a, b) => b.length - a.length);
  for (const sign of signs.map((each) => each.toLowerCase())) {
    const rest = text.slice(sign.length);
    // In "R.50" the dot may end an abbreviation, and "10k" may be ten thousand.
    if (text.startsWith(sign) && !(/[a-z]$/.test(sign) && rest.startsWith('.'))) return rest.trim();
    if (text.endsWith(sign) && sign !== 'k') return text.slice(0, -sign.length).trim();
  }
  return text;
}

/** Where the decimal mark stands, or the text's length if it has none. */
function findDecimalMark(text: string, phone: Marks): Reading<number> {
  const marks = text.match(/[.,]/g) ?? [];
  if (marks.length === 0) return accept(text.length);
  const mark = marks[marks.length - 1];
  const place = text.lastIndexOf(mark);
  if (marks.length > 1) return accept(marks.every((other) => other === mark) ? text.length : place);

  if (mark === phone.group && !text.startsWith('0') && /^\d{3}/.test(text.slice(place + 1))) {
    return accept(text.length);
  }
  if (mark !== phone.decimal && THOUSAND_SHAPE.test(text)) {
    return reject(
      `${text} is ambiguous. Type ${text.replace(mark, '')} or ${text.replace(mark, phone.decimal)}0`,
    );
  }
  return accept(place);
}

/** The one reader of typed numbers. Nothing is rounded or stripped to make it fit. */
export function readFigure(typed: string, marks: Marks, currency?: string): Reading<Figure> {
  if (typed.trim().length > LIMITS.typedNumberLength) {
    return rejectAtOnce(`A number can have at most ${LIMITS.typedNumberLength} characters`);
  }
  const example = (decimal: string): string => `as in ${formatDecimal(decimal, marks)}`;
  const twins = asciiTwins(typed).trim().toLowerCase();
  const text = currency ? withoutCurrency(twins, currency) : twins;

  if (/^[-−–]/.test(text)) return reject(`Enter a number without a minus sign, ${example('1250')}`);
  const stray = text.match(/[^\d., ']+/)?.[0];
  if (stray) {
    const expected = currency ? `an amount in ${currency}` : 'a number';
    return reject(`“${stray}” is not part of ${expected}. Use digits, ${example('1250')}`);
  }
  if (!/\d/.test(text)) return reject(`Enter a number, ${example('1250')}`);

  const point = findDecimalMark(text, { decimal: asciiTwins(marks.decimal), group: asciiTwins(marks.group) });
  if (!point.ok) return point;
  const whole = text.slice(0, point.value);
  const fraction = text.slice(point.value + 1);
  const wellGrouped = /^\d*$/.test(whole) || GROUPS_OF_THREE.test(whole) || INDIAN_GROUPS.test(whole);
  const hasDecimalMark = point.value < text.length;
  if (!wellGrouped || /\D/.test(fraction) || (hasDecimalMark && whole.includes(text[point.value]))) {
    return reject(`The separators are out of place. Group digits in threes, ${example('1250000')}`);
  }

  return accept({
    decimal: plainDecimal(whole.replace(/\D/g, ''), fraction),
    hasDecimalMark,
    mayMeanThousands: hasDecimalMark && THOUSAND_SHAPE.test(text),
  });
}
