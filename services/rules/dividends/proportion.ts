export type Quotas = { floors: number[]; remainders: number[] };

/** `amount × part ÷ whole` for each part, as an exact floor and remainder. No floor is past 2^53 − 1. */
export function quotas(amount: number | bigint, parts: readonly number[], whole: number): Quotas {
  const isBig = typeof amount === 'bigint';
  const rest = isBig ? Number(amount % BigInt(whole)) : amount % whole;
  const perUnit = isBig ? Number(amount / BigInt(whole)) : (amount - rest) / whole;
  let bigRest: bigint | undefined;
  let bigWhole: bigint | undefined;
  const floors = new Array<number>(parts.length);
  const remainders = new Array<number>(parts.length);
  const largestExact = Number.MAX_SAFE_INTEGER;

  for (let i = 0, count = parts.length; i < count; i++) {
    const part = parts[i];
    const product = rest * part;
    // Whole numbers are exact up to 2^53 − 1. BigInt is slow on Hermes, so it takes only what lies beyond.
    if (product <= largestExact) {
      const remainder = (remainders[i] = product % whole);
      floors[i] = perUnit * part + (product - remainder) / whole;
    } else {
      const bigProduct = (bigRest ??= BigInt(rest)) * BigInt(part);
      bigWhole ??= BigInt(whole);
      remainders[i] = Number(bigProduct % bigWhole);
      floors[i] = perUnit * part + Number(bigProduct / bigWhole);
    }
  }
  return { floors, remainders };
}

/** Ownership to four decimals, rounded half up: "60.0000". */
export function formatPercentage(shares: number, outstanding: number): string {
  if (outstanding === 0) return '0.0000';
  const { floors, remainders } = quotas(1_000_000, [shares], outstanding);
  const roundsUp = remainders[0] >= outstanding - remainders[0];
  const digits = String(floors[0] + Number(roundsUp)).padStart(5, '0');
  return `${digits.slice(0, -4)}.${digits.slice(-4)}`;
}
