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
const readCapitalFigures = (
  { authorizedCapital, parValue, currency }: Texts<CapitalTerms>,
  marks: Marks,
): Record<Figure, Reading<string>> => ({
  authorizedCapital: readCapital(authorizedCapital, currency, marks),
  parValue: readParValue(parValue, authorizedCapital, currency, marks),
});

export function readCapitalTerms(texts: Texts<CapitalTerms>, marks: Marks): CapitalTerms | undefined {
  const { authorizedCapital: capital, parValue: par } = readCapitalFigures(texts, marks);
  if (!capital.ok || !par.ok) return undefined;
  return { currency: texts.currency, authorizedCapital: capital.value, parValue: par.value };
}

/** For a form that starts with the `saved` figures. */
export function capitalReaders(
  state: RegisterState,
  marks: Marks,
  saved: Partial<CapitalTerms>,
): Readers<CapitalTerms> {
  /** If the two figures do not fit, the error stands at the capital if that was edited, and else at par. */
  function read(field: Figure, texts: Texts<CapitalTerms>): Reading<string> {
    const { authorizedCapital: capital, parValue: par, [field]: own } = readCapitalFigures(texts, marks);
    if (own.ok && own.value === '0')
      return reject(describeRefusal({ rule: ZERO_RULES[field] }, state, marks));
    if (!capital.ok || !par.ok || capital.value === '0' || par.value === '0') return own;

    const limit = authorizedShares(capital.value, par.value);
    const blamed =
      saved.parValue && capital.value !== saved.authorizedCapital ? 'authorizedCapital' : 'parValue';
    if (limit.ok || blamed !== field) return own;
    // A capital passes through figures that do not fit as it is typed, so its errors wait.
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
