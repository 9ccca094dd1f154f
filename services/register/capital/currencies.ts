import type { RegisterState } from '../base/state';

/** The company's currency, then every other that a price, a dividend or an earlier capital profile was in. */
export const currenciesUsed = (state: RegisterState): readonly string[] => {
  const used = new Set([state.capital?.currency]);
  state.capital?.earlier?.forEach(({ currency }) => used.add(currency));
  state.corrections.forEach(
    (item) => item.kind === 'capital-edited' && used.add(item.before.currency).add(item.after.currency),
  );
  state.distributions.forEach(({ currency }) => used.add(currency));
  state.transactions.forEach(({ priceCurrency }) => priceCurrency && used.add(priceCurrency));
  return [...used].filter((code) => code !== undefined);
};
