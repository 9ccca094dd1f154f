// The lists of a paste's preview. An item is put in words only when it comes into view.
import {
  balanceOf,
  describeCells,
  formatCount,
  formatDecimal,
  formatMoney,
  formatPercentage,
  groupedBy,
  Line,
  type Shareholder,
  type Unplaced,
} from '@/services/rules';

import { holderById } from '../holders/directory';
import { nameAndNumber, numberLabel } from '../holders/wording';
import { TYPE_LABELS } from '../ledger/wording';
import { storedOrNewHolder } from './changes';
import { describeHolderEdit } from './holders';
import type { PastedParty } from './parties';
import type { PastePlan } from './plan';
import { ASIDE_NAMES, beforeAndAfter } from './wording';

type PreviewWords = Readonly<{
  title: string;
  lines?: readonly string[];
  note?: string;
  figure?: string;
  caption?: string;
}>;

/** A tap opens the stored holder, asks who the new one is, or opens the pasted row. */
export type PreviewItem = Readonly<{
  key: string;
  describe(): PreviewWords;
  holderId?: string;
  party?: PastedParty;
  line?: Line;
}>;

/** Titles, each followed by its items. */
export type PreviewItems = readonly (string | PreviewItem)[];

const section = (title: string, items: readonly PreviewItem[]): PreviewItems =>
  items.length > 0 ? [title, ...items] : [];

/** The largest holders first, each before and after. */
function capTableItems({ state, changes, position, context }: PastePlan): PreviewItem[] {
  const { marks } = context.options;
  const stored = state.shareholders.filter(
    ({ id }) => balanceOf(position, id) + balanceOf(state.position, id) > 0,
  );
  return [...stored, ...changes.holders.values()]
    .filter(({ id }) => id !== changes.archivedId)
    .map((holder, place) => ({ holder, place, shares: balanceOf(position, holder.id) }))
    .sort((a, b) => b.shares - a.shares || a.place - b.place)
    .map(({ holder, shares }) => {
      const party = changes.holders.get(holder.id)?.party;
      function describe(): PreviewWords {
        const { name, registrationNumber } = { ...holder, ...changes.edits.get(holder.id) };
        return {
          title: name,
          lines: [numberLabel(registrationNumber) + (party ? ' · new' : '')],
          note: party && holder.notes,
          figure: beforeAndAfter(balanceOf(state.position, holder.id), shares, marks),
          caption: `${formatDecimal(formatPercentage(shares, position.outstanding), marks)}%`,
        };
      }
      return { key: `holding ${holder.id}`, describe, party, holderId: party ? undefined : holder.id };
    });
}

function describeLine(plan: PastePlan, line: Line, entry?: Unplaced): PreviewWords {
  const { marks } = plan.context.options;
  const named = (side: string, id?: string): string | undefined =>
    id && `${side} ${nameAndNumber(storedOrNewHolder(plan, id))}`;
  const price = entry?.pricePerShare && `at ${formatMoney(entry.pricePerShare, entry.priceCurrency!, marks)}`;
  const words = entry && [
    TYPE_LABELS[entry.type],
    named('from', entry.fromShareholderId),
    named('to', entry.toShareholderId),
    (plan.isSettled || line.text('date')) && `on ${entry.date}`,
    price,
  ];
  return {
    title: `Row ${line.row.number}${line.aside ? `, ${ASIDE_NAMES[line.aside]}` : ''}`,
    lines: [words?.filter(Boolean).join(' ') ?? '', ...(line.isLeftOut ? [] : line.describeProblems())],
    note: describeCells(line.cells),
    figure: entry && formatCount(entry.quantity, marks),
  };
}

const lineItem = (plan: PastePlan, line: Line, entry?: Unplaced): PreviewItem => ({
  key: `row ${line.row.number}`,
  line,
  describe: () => describeLine(plan, line, entry),
});

/** What a list of holders says of the register, and then the cap table that would follow. */
export function resultItems(plan: PastePlan): PreviewItems {
  const { state, changes, context, lines } = plan;
  const count = (shares: number): string => formatCount(shares, context.options.marks);
  const holderItem = (
    kind: string,
    holder: Shareholder | undefined,
    details: () => string[],
  ): PreviewItem => ({
    key: `${kind} ${holder?.id}`,
    holderId: holder?.id,
    describe: () => ({
      title: holder?.name ?? 'Treasury',
      lines: [holder ? numberLabel(holder.registrationNumber) : '', ...details()],
    }),
  });
  const { differences = [], missing = [], matched = 0 } = changes.check ?? {};
  const areAllKnown = matched > 0 && !lines.some(({ isWaiting }) => isWaiting);
  const absent = section(
    'Missing from the list',
    (areAllKnown ? missing : []).map((holder) =>
      holderItem('missing', holder, () => [`${count(balanceOf(state.position, holder.id))} in the register`]),
    ),
  );
  const updated = section(
    'Details that change',
    [...changes.edits.values()].map((edit) => {
      const holder = holderById(state.shareholders, edit.id)!;
      return holderItem('edit', holder, () => describeHolderEdit(holder, edit));
    }),
  );
  return [
    section(
      'Holdings that differ',
      differences.map(({ holder, listed, held }) =>
        holderItem('differs', holder, () => [`${count(held)} in the register, ${count(listed)} in the list`]),
      ),
    ),
    section(
      'In the register already, with cells that cannot be read',
      lines.filter((line) => line.isStored && line.problems.length > 0).map((line) => lineItem(plan, line)),
    ),
    // A list without shares is mostly of the few whose details changed.
    ...(context.columnsFor.shares ? [absent, updated] : [updated, absent]),
    section('Cap table afterwards', capTableItems(plan)),
  ].flat();
}

const ROW_SECTIONS = [
  'In question',
  'Left out',
  'Passed over',
  'To be added',
  'In the register already',
] as const;

function sectionOf(line: Line): (typeof ROW_SECTIONS)[number] {
  if (line.isLeftOut) return 'Left out';
  if (line.isWaiting) return 'In question';
  return line.aside ? 'Passed over' : line.isStored ? 'In the register already' : 'To be added';
}

/** Every row, by what becomes of it. */
export function rowItems(plan: PastePlan): PreviewItems {
  const entries = new Map(plan.changes.entries.map(({ line, entry }) => [line, entry]));
  const groups = groupedBy(
    plan.lines.filter(({ row }) => row.number !== plan.context.list.heading?.number),
    sectionOf,
  );
  return ROW_SECTIONS.flatMap((title) =>
    section(
      title,
      (groups.get(title) ?? []).map((line) => lineItem(plan, line, entries.get(line))),
    ),
  );
}
