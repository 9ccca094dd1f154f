// What only the rows together show: which are totals, and whether those agree.
import { formatCount } from '../money/numberFormat';
import { namesIn } from './holderRow';
import { mayBeTotalLabel } from './labels';
import { Line } from './line';
import { KEEP, type Topic } from './questions';

/** What some rows add up to. A total may count the rows that were left out, or not. */
class Sum {
  rows = 0;
  pasted = 0;
  takenRows = 0;
  taken = 0;

  add(line: Line): void {
    const shares = line.count();
    if (shares === 0) return;
    this.rows++;
    this.pasted += shares;
    if (line.isLeftOut) return;
    this.takenRows++;
    this.taken += shares;
  }

  is(total: number): boolean {
    return total === this.pasted || total === this.taken;
  }
}

export type ListTotal = Readonly<{
  line: Line;
  /** How many rows with shares stand above it, and what they add up to. */
  rowsAbove: number;
  sum: number;
  /** The most rows that it agrees with. */
  covers?: 'list' | 'above' | 'section';
}>;

const MAY_BE_TOTAL: Topic = {
  text: 'Is this row a total? It equals the sum of other rows.',
  choices: { total: 'A total', [KEEP]: 'Not a total' },
  isOneByOne: true,
};

function mayBeTotal(line: Line, sum: Sum): boolean {
  if (sum.rows === 0 || !sum.is(line.count())) return false;
  const isOfSeveral = (line.count() === sum.pasted ? sum.rows : sum.takenRows) > 1;
  if (line.context.list.kind === 'entries') return isOfSeveral && !line.text('from') && !line.text('type');
  const { person, organization } = namesIn(line);
  return isOfSeveral || !(person || organization) || mayBeTotalLabel(person);
}

/** Where a list falls wholly into groups that each stand beneath their sum, as in a pivot table: those sums. */
function groupHeads(lines: readonly Line[]): ReadonlySet<Line> {
  const heads = new Set<Line>();
  let [left, members, groupsOfSeveral] = [0, 0, 0];
  for (let index = 0; index < lines.length && left >= 0; index++) {
    const line = lines[index];
    if (line.aside || line.count() <= 0 || line.context.list.kind === 'entries') continue;
    if (left === 0) {
      heads.add(line);
      [left, members] = [line.count(), 0];
    } else {
      left -= line.count();
      if (++members === 2) groupsOfSeveral++;
    }
  }
  return left === 0 && groupsOfSeveral > 1 ? heads : new Set();
}

/** Finds the labelled totals, and asks about each other row that equals a sum. */
export function findTotals(lines: readonly Line[]): ListTotal[] {
  groupHeads(lines).forEach((line) => {
    if (line.isRecord() && !line.isKept && line.ask(MAY_BE_TOTAL) !== KEEP) line.aside = 'subtotal';
  });
  const whole = new Sum();
  lines.forEach((line) => line.aside || whole.add(line));
  // A total of all the rows shows that none of them is a total itself.
  const areAllRecords = lines.some(
    (line) => line.aside === 'total' && !line.isWaiting && line.count() === whole.taken,
  );
  const totals: ListTotal[] = [];
  const above = new Sum();
  let [sinceTotal, sinceBreak] = [new Sum(), new Sum()];
  const filledIn = (line?: Line): number => line?.cells.filter(Boolean).length ?? 0;

  lines.forEach((line, index) => {
    const shares = line.count();
    if (shares > 0 && !areAllRecords && line.isRecord() && !line.isKept) {
      // A first holder often has exactly half, so a total on top must look the part too.
      const isOnTop =
        above.rows === 0 &&
        whole.rows > 2 &&
        whole.is(2 * shares) &&
        (filledIn(line) < filledIn(lines[index + 1]) || mayBeTotalLabel(namesIn(line).person));
      const isSum =
        isOnTop || mayBeTotal(line, above) || mayBeTotal(line, sinceTotal) || mayBeTotal(line, sinceBreak);
      if (isSum && line.ask(MAY_BE_TOTAL) !== KEEP) line.aside = 'total';
    }
    if (line.aside === 'total') {
      const isOfSection = sinceTotal.is(shares) || sinceBreak.is(shares);
      const covers = whole.is(shares)
        ? 'list'
        : above.is(shares)
          ? 'above'
          : isOfSection
            ? 'section'
            : undefined;
      totals.push({ line, rowsAbove: above.rows, sum: above.taken || whole.taken, covers });
      sinceTotal = new Sum();
    }
    if (line.aside || line.row.number > (lines[index - 1]?.row.number ?? 0) + 1) sinceBreak = new Sum();
    if (line.aside) return;
    above.add(line);
    sinceTotal.add(line);
    sinceBreak.add(line);
  });
  return totals;
}

/** Refuses each total that agrees with no rows, and gives those that vouch for the whole list. `others` are further sums that one may stand for. */
export function checkTotals(
  totals: readonly ListTotal[],
  lines: readonly Line[],
  others: readonly number[],
): ListTotal[] {
  const isKnown =
    totals.length > 0 && lines.every((line) => !line.isWaiting && (line.shares.ok || !line.isRecord()));
  return totals.filter(({ line, sum, covers }) => {
    const shares = line.isLeftOut ? undefined : line.take('shares', line.shares);
    if (shares === undefined || (shares === 0 && !line.text('shares'))) return false;
    if (covers === 'list' || others.includes(shares)) return true;
    const { marks } = line.context.options;
    if (!covers && isKnown)
      line.refuse(
        'shares',
        `The total is ${formatCount(shares, marks)}, but the rows add up to ${formatCount(sum, marks)}`,
      );
    return false;
  });
}
