// Tells records from the titles, notes and totals that lists have.
import { comparable } from '../input/text';
import { headingScore } from './headingRow';
import { namesIn } from './holderRow';
import { figureInTotal, isNote, isSectionTitle, isTotalLabel, saysEnded } from './labels';
import { Line, readShares, type Aside, type ListContext } from './line';
import type { ListKind } from './meanings';
import { COUNT_OR_NOT, KEEP, LEAVE_OUT, ROW_TOPIC, type Topic } from './questions';
import type { SheetRow } from './sheet';

const RULED_LINE = /^[-=_:*+`–—\s]*$/;

const ABOVE_HEADING: Topic = {
  text: 'Does a row above the heading count? It reads like the others.',
  choices: COUNT_OR_NOT,
};

const LEFT_OUT: Topic = {
  id: ROW_TOPIC,
  text: 'Should this row stay out?',
  choices: { [LEAVE_OUT]: 'Leave out', include: 'Include' },
};

/** What a row is, if it is plainly not a record. */
function asideOf(line: Line): Aside | undefined {
  const { cells } = line;
  const { kind, heading } = line.context.list;
  const firstColumn = cells.findIndex(Boolean);
  const first = cells[firstColumn] ?? '';
  // Beside "Total", the cell that every record has is empty or counts the rows. Beside the surname Sum, it is not.
  const essential = kind === 'holders' ? namesIn(line).person : line.written('date');
  const isLabelled = essential
    ? isTotalLabel(essential) || (essential !== first && /^\d+( |$)/.test(essential) && isTotalLabel(first))
    : cells.some(isTotalLabel);
  if (isLabelled) return 'total';
  if (line.count() !== 0) return undefined;
  if (cells.every((cell) => RULED_LINE.test(cell))) return 'note';

  const repeats = (cell: string, column: number): boolean =>
    !cell || comparable(cell) === comparable(heading?.cells[column] ?? '');
  if (cells.every(repeats)) return 'heading';
  if (line.loneCell() !== undefined) return isNote(first) ? 'note' : undefined;
  const isFootnote =
    /^([*†‡]|# |notes?:)/i.test(first) && !cells.slice(firstColumn + 1).some((cell) => /\d|@/.test(cell));
  return isFootnote ? 'note' : undefined;
}

export function lineOf(row: SheetRow, context: ListContext): Line {
  const line = new Line(row, context);
  const headingRow = context.list.heading?.number ?? 0;
  const decision = context.questions.volunteered(ROW_TOPIC, row.number);
  line.isKept = decision === KEEP;
  if (decision === LEAVE_OUT) line.ask(LEFT_OUT);
  line.aside = row.number === headingRow ? 'heading' : line.isKept ? undefined : asideOf(line);

  if (row.number < headingRow && !line.isKept) {
    // Sorting a sheet can carry its heading down among the records.
    const hasLabel = row.cells.some((cell) =>
      /:$|\b(company|number|year|capital|shares|value)\b/i.test(cell),
    );
    const isFull = row.cells.filter(Boolean).length > (hasLabel ? 2 : 1);
    if (line.isRecord() && line.count() !== 0 && isFull) line.ask(ABOVE_HEADING);
    else line.aside = 'title';
  }
  const figure = line.aside === 'total' && line.has('shares') && figureInTotal(line.loneCell() ?? '');
  if (figure) line.shares = readShares(figure, context);
  return line;
}

const TITLE_CHOICES = {
  title: 'A title or note, and the rows beneath count',
  'leave section': 'A title of rows to leave out',
};
const TITLE: Readonly<Record<ListKind, Topic>> = {
  holders: {
    text: 'Is this a shareholder, or a title?',
    choices: { [KEEP]: 'A shareholder', ...TITLE_CHOICES },
    tool: 'mend',
    isOneByOne: true,
  },
  entries: {
    text: 'Is this a transaction, or a title?',
    choices: { [KEEP]: 'A transaction', ...TITLE_CHOICES },
    tool: 'mend',
    isOneByOne: true,
  },
};
const OTHER_SECTION = /\b(prefer(red|ence)|class|series|options?|warrants?|shares|holders|members)\b/i;

function mayBeTitle(line: Line, previous?: Line, next?: Line): boolean {
  const { kind, width } = line.context.list;
  const lone = line.loneCell();
  // The heading of a further table.
  if (lone === undefined)
    return !line.shares.ok && !/\d/.test(line.cells.join()) && headingScore(kind, line.cells) > 0;
  if (kind === 'entries') return !/\d\D+\d+\D+\d/.test(lone);
  if (width === 1) return false;
  // A holder without shares would still have a number and a full name, as the next row has.
  if (
    next?.count() &&
    (next.text('registrationNumber') || (!lone.includes(' ') && namesIn(next).person.includes(' ')))
  )
    return true;
  const isSetApart = !!previous && (line.row.number > previous.row.number + 1 || previous.aside === 'note');
  return (
    isSetApart ||
    saysEnded(lone) ||
    OTHER_SECTION.test(lone) ||
    lone.split(' ').length > 6 ||
    lone.endsWith(':')
  );
}

/** A title may head rows that do not count, such as former members or another class. */
export function askAboutTitles(lines: readonly Line[]): void {
  let section: string | undefined = KEEP;
  lines.forEach((line, index) => {
    if (line.aside === 'note' && isSectionTitle(line.loneCell() ?? '')) section = KEEP;
    if (!line.isRecord()) return;
    const { kind } = line.context.list;
    if (line.count() === 0 && !line.isKept && mayBeTitle(line, lines[index - 1], lines[index + 1])) {
      // A year parts a journal, and changes nothing.
      const isYear = kind === 'entries' && /^\d{4}$/.test(line.loneCell() ?? '');
      const answer = isYear ? section : line.ask(TITLE[kind]);
      if (isYear || answer !== KEEP) {
        line.aside = 'title';
        section = answer === 'leave section' ? LEAVE_OUT : answer;
        return;
      }
    }
    line.follow(section);
  });
}
