export const LIMITS = {
  /** Shares, and a pool in minor units. */
  count: Number.MAX_SAFE_INTEGER,
  typedNumberLength: 40,
  decimals: 10,
  nameLength: 200,
  registrationNumberLength: 64,
  emailLength: 254,
  addressLength: 500,
  formerNames: 20,
  notesLength: 2_000,
  shareholders: 50_000,
  transactions: 200_000,
  payoutLines: 500_000,
  /** All records together, as JSON in UTF-8. */
  totalBytes: 160_000_000,
  pasteRows: 10_000,
  pasteLength: 2_000_000,
  earliestDate: '1800-01-01',
} as const;
