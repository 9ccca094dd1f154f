// The words by which lists mark what is not a record.
import { isOrganization } from './names';

const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;
const whole = (pattern: string): RegExp => new RegExp(`^${pattern}$`, 'i');

const CLASS = String.raw`(?:ordinary|common|preferred|preference|equity|(?:class|series) [a-z])`;
const GROUP = anyOf(`founders investors employees advis[oe]rs directors members? (?:share|stock)?holders`);

const TOTAL_WORD = anyOf(
  String.raw`totals? sub[\s-]?totals? sum summe gesamt insgesamt totale totaal totalt 合計 合计`,
);
const WITH_TOTAL = anyOf(String.raw`
  grand overall all of the and in on for no number issued? outstanding shares? stock held (?:share)?holdings?
  capital units transactions carried forward \d{4}`);
const BESIDE_TOTAL = `(?:${WITH_TOTAL}|${CLASS}|${GROUP})`;
const TOTAL = whole(
  String.raw`[*\s]*(?:${BESIDE_TOTAL}\.? )*${TOTAL_WORD}(?:\.? ${BESIDE_TOTAL})*` +
    String.raw`(?: ?\([^)]*\)| as (?:at|of) .*)?[\s:.*=-]*(?:[:=] ?(\d[\d,. ]*))?`,
);
const MENTIONS_TOTAL = new RegExp(`^all |(^|[^a-z])${TOTAL_WORD}($|[^a-z])`, 'i');

const NOTE_STARTS = [
  /^([*†‡#¹²³]|\/\/|[([]\d\d?[)\]] )/,
  /^(notes?|n\.?b\.?|source|signed|signature|dated?)\s?(\d\d?)?:/i,
  /^(last |report )?(prepared|exported|generated|printed|created|certified|updated)(:| (by|on|at|from|as|\d))/i,
  /^(as (at|of) |page \d|end of |\(?\d+ (rows?|records?|members|shareholders)\b)/i,
];
const KIND_OF_GROUP = anyOf('current new other individual corporate founding angel seed');
// Only sections whose rows plainly count. Any other title is asked about.
const SECTION = whole(
  `(?:(?:${KIND_OF_GROUP}|ordinary|common) )*(?:${GROUP}|ordinary|common|shares|stock):?`,
);

const NOT_HELD = anyOf(String.raw`
  (?:un|not\s)(?:issued|allocated|allotted) authori[sz]ed issued
  outstanding available reserved remaining fully[\s-]diluted options? esop warrants pool others? average count in\sissue names?`);
const WITH_NOT_HELD = anyOf(`
  shares? stock capital options pool outstanding issued available reserved and for under the plan issuance grant`);
const NOT_HOLDERS = [
  whole(String.raw`(?:the )?${NOT_HELD}(?: ${WITH_NOT_HELD})*(?: \(.*\))?:?`),
  /^(number of )?shares\b|\bshare capital\b|\b(options?|esop|equity|incentive) (pool|plan)\b|\bas a group\b/i,
];
const TREASURY =
  /^(the |held |in |company )*treasury( shares| stock)?$|^own shares$|[(-] ?(held )?(in )?treasury( shares| stock)?\)?$/i;
const OWN_SHARES =
  /treasury|^own shares|auto-?d[ée]ten|actions propres|eigene? (aktien|anteile|aandelen)|autocartera|acciones propias|azioni proprie|egn[ae] ak[ts]|自己株/i;
const COMPANY =
  /^\(?(the )?(company|society|co-?op(erative)?|corporation|issuer|unissued|allotment|(new|original) (issue|issuance|shares))( shares| stock)?\)?$/i;
const NO_NAME =
  /^(cancell?(ed|ation)|buy.?back|bought back|rede(emed|mption)|repurchased?|withdraw(n|al)|forfeited|void|issued?|subscription|unknown|various|tb[acd]|\?+)$/i;
const ENDED =
  /\b(ceased|ceasing|cessation|left|leaving|resigned|exit(ed)?|withdrawn|terminated|cancell?(ed|ation)|former|past|void(ed)?|inactive|forfeited|lapsed|surrendered|rejected|reversed|pending|draft)\b/i;
const LONGEST_LABEL = 80;

export const isTotalLabel = (cell: string): boolean => cell.length < LONGEST_LABEL && TOTAL.test(cell);

/** The figure in a label such as "Total: 1,500". */
export const figureInTotal = (cell: string): string | undefined =>
  cell.length < LONGEST_LABEL ? TOTAL.exec(cell)?.[1] : undefined;

/** "Family total" may be one, but "Total Fitness Ltd" is not. */
export const mayBeTotalLabel = (name: string): boolean => MENTIONS_TOTAL.test(name) && !isOrganization(name);

export const isSectionTitle = (cell: string): boolean => cell.length < LONGEST_LABEL && SECTION.test(cell);

export const isNote = (cell: string): boolean =>
  NOTE_STARTS.some((start) => start.test(cell)) || isSectionTitle(cell);

export const namesTreasury = (name: string): boolean => TREASURY.test(name);

export const mentionsTreasury = (name: string): boolean => OWN_SHARES.test(name);

/** A word that stands for the company, as a party. */
export const namesCompany = (name: string): boolean => COMPANY.test(name);

/** A word that people write under From or To, but hardly anyone is called. */
export const isHardlyAName = (name: string): boolean => NO_NAME.test(name);

/** Whether a text says that something is over, or never came about. */
export const saysEnded = (text: string): boolean => ENDED.test(text);

/** Shares that no one holds, as cap tables list them. */
export const isNotHeld = (name: string): boolean =>
  name.length < LONGEST_LABEL && (NOT_HOLDERS[0].test(name) || NOT_HOLDERS[1].test(name));
