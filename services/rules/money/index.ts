export * from './currencies';
export {
  fromUnits,
  isDecimal,
  totalsByCurrency,
  toUnits,
  valueOfShares,
  type CurrencyAmount,
} from './decimal';
export * from './format';
