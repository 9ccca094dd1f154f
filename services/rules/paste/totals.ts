// What only the rows together show: totals that disagree, and notes at the foot of a list.
import { formatCount, type Marks } from '../money';
import { withProblem, type Line } from './lines';
import { loneCell } from './rowShape';

/** The sums that a total may stand for. It may count the rows that the user left out, or not. */
class Sums {
  pasted = 0;
  taken = 0;
  isKnown = true;

  add({ shares, row }: Line<unknown>): void {
    this.pasted += shares ?? 0;
    if (row.decision === 'left-out') return;
    this.taken += shares ?? 0;
    if (shares === undefined) this.isKnown = false;
  }

  fit(total: number): boolean {
    return total === this.pasted || total === this.taken;
  }
}

type TotalRules<Value> = Readonly<{
  marks: Marks;
  column?: number;
  /** Whether a record's name suggests that it is a total, as "Family total" does. */
  mayBeTotal: (value: Value) => boolean;
  /** Another figure that a last total may stand for. */
  net?: number;
}>;

/** Checks each total against the rows since the one before, the rows above it, or the whole list. */
export function checkTotals<Value>(
  lines: Line<Value>[],
  { marks, column, mayBeTotal, net }: TotalRules<Value>,
): void {
  const whole = new Sums();
  for (let index = 0; index < lines.length; index++) if (!lines[index].aside) whole.add(lines[index]);
  const above = new Sums();
  let section = new Sums();

  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    const { shares = 0, aside, row } = line;
    const fits = shares > 0 && (section.fit(shares) || above.fit(shares));
    if (aside === 'total') {
      if (line.shares !== undefined && whole.isKnown && !fits && !whole.fit(shares) && shares !== net) {
        const sum = formatCount(above.taken || whole.taken, marks);
        const cause = `The total is ${formatCount(shares, marks)}, but the rows add up to ${sum}`;
        lines[index] = withProblem(line, { column, cause });
      }
      section = new Sums();
    } else if (!aside && fits && row.decision !== 'kept' && mayBeTotal(line.value!)) {
      const cause = 'This may be a total, since it equals the sum of the rows above it';
      lines[index] = withProblem(line, { column, cause, isDoubt: true });
      section = new Sums();
    } else if (!aside) {
      above.add(line);
      section.add(line);
    }
  }
}

/** Under a list's last total, a lone cell is a note and a full row is in doubt. So is a lone cell set apart. */
export function checkFoot<Value>(lines: Line<Value>[]): void {
  const isOpen = ({ aside, row }: Line<Value>): boolean => !aside && row.decision !== 'kept';
  const isLone = ({ row }: Line<Value>): boolean => loneCell(row.cells) !== undefined;
  const first = lines.findIndex(({ aside }) => !aside);
  const total = lines.findLastIndex(({ aside }) => aside === 'total');
  const isClosed = total > first && !lines[total].row.cells.some((cell) => /^sub|forward/i.test(cell));
  const lastFull = lines.findLastIndex((line) => !line.aside && !isLone(line));
  if (!isClosed && lastFull < 0) return;

  let isApart = false;
  for (let index = isClosed ? total + 1 : lastFull + 1; index < lines.length; index++) {
    const line = lines[index];
    isApart ||= line.row.number > lines[index - 1].row.number + 1 || line.aside === 'note';
    if (!isOpen(line)) continue;
    if (isClosed && isLone(line)) lines[index] = { row: line.row, aside: 'note', problems: [] };
    else if (isClosed || isApart) {
      const cause = isClosed ? 'This row comes after the total' : 'This may be a note beneath the list';
      lines[index] = withProblem(line, { cause, isDoubt: true });
    }
  }
}
