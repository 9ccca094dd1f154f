// The few words that preset a tick or raise the question of treasury. The user's two figures catch what they miss.
const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`, 'i');

const GROUP = 'founders|investors|employees|directors|members|(?:share|stock)?holders';
const TOTAL_WORD = '(?:sub[\\s-]?)?totals?|sum|summe|gesamt|insgesamt|totale|totaal|totalt|合計|合计';
const BESIDE_TOTAL =
  `${GROUP}|grand|overall|all|of|the|and|in|on|for|no|number|issued?|outstanding|shares?|stock|held|` +
  '(?:share)?holdings?|capital|units|ordinary|common|preferred|preference|(?:class|series) [a-z]|\\d{4}';

/** "Total issued shares" is one, but "Total Fitness Ltd" is not. */
export const TOTAL = whole(
  `[*\\s]*(?:(?:${BESIDE_TOTAL})\\.? )*(?:${TOTAL_WORD})(?:\\.? (?:${BESIDE_TOTAL}))*(?: ?[(:=].*| as (?:at|of) .*)?[\\s.*-]*`,
);

/** Of a cell that stands alone in its row. */
export const TITLE = new RegExp(`^[*†#([\`=-]|:( |$)|\\b(${GROUP}|shares)$|^page \\d`, 'i');

const ENDED =
  'cancell?ed|rejected|pending|void(?:ed)?|reversed|declined|refused|draft|lapsed|forfeited|ceased';
export const CANCELLED = whole(ENDED);
export const ANY_LABEL = new RegExp(`${TOTAL_WORD}|${ENDED}`, 'i');

export const TREASURY = /treasury|^own shares$/i;
/** Under From, these say that the shares are new. */
export const COMPANY =
  /^\(?(the )?(none|nil|company|society|co-?op(erative)?|corporation|issuer|allotment|(new|original) (issue|issuance|shares))\)?$/i;

// A cancellation, a conversion and a split are none of the three. The company sells and buys too, so a trade may be any.
const TYPE_WORDS = Object.entries({
  issue:
    /^(new|original|initial|bonus|rights|scrip|founders?)?(issu(e|ed|ance)|allot(ment|ted)?|subscription)$/,
  transfer: /^(transfer(red)?|xfer|gift(ed)?|transmission|inheritance|assignment)$/,
  buyback: /^(buyback|boughtback|repurchased?|redemption|redeem(ed)?|withdrawal|purchaseown)$/,
  trade: /^((secondary)?sale|sold|purchased?)$/,
});

export function typeWordOf(cell: string): string | undefined {
  const word = cell.toLowerCase().replace(/\b(shares?|stock|of)\b|[\s._‐-―-]/g, '');
  return TYPE_WORDS.find(([, pattern]) => pattern.test(word))?.[0];
}
