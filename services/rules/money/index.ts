export * from './currencies';
export { addDecimals, fromUnits, isDecimal, toUnits, valueOfShares } from './decimal';
export * from './numberFormat';
