import { describeRefusal, type RegisterState } from '@/services/register';
import {
  authorizedShares,
  readCapital,
  readCurrency,
  readParValue,
  reject,
  rejectAtOnce,
  typeableAmount,
  type CapitalTerms,
  type Marks,
  type Readers,
  type Reading,
  type Texts,
} from '@/services/rules';

const ZERO_RULES = { authorizedCapital: 'capital-not-positive', parValue: 'par-not-positive' } as const;

type Figure = keyof typeof ZERO_RULES;

/** Each figure by itself, whether or not the two fit together. */
export const readCapitalFigures = (
  { authorizedCapital, parValue, currency }: Texts<CapitalTerms>,
  marks: Marks,
): Record<Figure, Reading<string>> => ({
  authorizedCapital: readCapital(authorizedCapital, currency, marks),
  parValue: readParValue(parValue, authorizedCapital, currency, marks),
});

/** For a form that starts with the `saved` figures, and whose capital must cover `issued` shares. */
export function capitalReaders(
  state: RegisterState,
  marks: Marks,
  saved?: CapitalTerms,
  issued = 0,
): Readers<CapitalTerms> {
  /** A fault of the pair is the capital's once that is changed, and else par's. */
  function read(field: Figure, texts: Texts<CapitalTerms>): Reading<string> {
    const { authorizedCapital: capital, parValue: par, [field]: own } = readCapitalFigures(texts, marks);
    if (own.ok && own.value === '0')
      return reject(describeRefusal({ rule: ZERO_RULES[field] }, state, marks));
    if (!capital.ok || !par.ok || capital.value === '0' || par.value === '0') return own;

    const limit = authorizedShares(capital.value, par.value, issued);
    const blamed = saved && capital.value !== saved.authorizedCapital ? 'authorizedCapital' : 'parValue';
    if (limit.ok || blamed !== field) return own;
    // A capital passes through figures that are too small as it is typed, so its errors wait.
    return (field === 'parValue' ? rejectAtOnce : reject)(describeRefusal(limit.fault, state, marks));
  }
  return {
    currency: readCurrency,
    authorizedCapital: (_text, texts) => read('authorizedCapital', texts),
    parValue: (_text, texts) => read('parValue', texts),
  };
}

export function capitalTexts(
  { currency = '', authorizedCapital = '', parValue = '' }: Partial<CapitalTerms>,
  marks: Marks,
): Texts<CapitalTerms> {
  const typeable = (amount: string): string => amount && typeableAmount(amount, currency, marks);
  return { currency, authorizedCapital: typeable(authorizedCapital), parValue: typeable(parValue) };
}
