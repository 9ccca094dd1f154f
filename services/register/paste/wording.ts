// The rows and the check, in words.
import {
  balanceOf,
  excerpt,
  formatCount,
  formatDate,
  formatMoney,
  isShares,
  isTicked,
  MEANING_NAMES,
  valueOfShares,
  type ListRow,
} from '@/services/rules';

import { countOf, isolated } from '../base/wording';
import { numberLabel } from '../holders/wording';
import { TYPE_LABELS } from '../ledger/wording';
import { PastePlan, STAND_IN, type DetailUpdate } from './plan';
import { figuresOf, tickedUpdates } from './save';

const LEFT_OUT = { title: 'A title', total: 'A total', cancelled: 'Does not count', type: 'Left out' };

export function titleOfRow({ from, to, treasury, cells, leftOutAs }: ListRow): string {
  const names = [from, to ?? treasury].flatMap((party) => (party ? party.name || party.number : []));
  const shown = names.length > 0 && leftOutAs !== 'title' ? names : [cells.find(Boolean) ?? ''];
  return shown.map((name) => isolated(excerpt(name))).join(' → ');
}

/** Its other cells, the unused ones too, after the reason why it does not count. */
export function describeCells({ list, paste, marks, storedRows }: PastePlan, row: ListRow): string {
  const title = titleOfRow(row);
  const hasOneFigure = row.quantity > 0 && list.columns.filter((each) => isShares(each.meaning)).length < 2;
  const cells = list.columns.map(({ name, meaning }, place) => {
    const cell = isolated(excerpt(row.cells[place] ?? ''));
    const isName = /name$|^(from|to)$/i.test(meaning) || row.leftOutAs === 'title';
    if (!cell || (isName && title.includes(cell)) || (meaning === 'shares' && hasOneFigure)) return '';
    if (meaning === 'date' && row.date) return formatDate(row.date, marks);
    if (meaning === 'type' && TYPE_LABELS[row.type!] === cell) return '';
    return meaning === 'registrationNumber' ? numberLabel(cell) : `${name}: ${cell}`;
  });
  const reason = row.leftOutAs && !isTicked(row, paste.ticks) && LEFT_OUT[row.leftOutAs];
  const type = paste.kind === 'entries' && TYPE_LABELS[row.type!];
  const status = reason || (storedRows.has(row) && 'In the register already');
  return [status, type, ...cells].filter(Boolean).join(' · ');
}

export function describeAuthorizedNeeded({ state, position, marks }: PastePlan): string | undefined {
  if (!position || position.issued <= state.authorized) return undefined;
  const { parValue, currency } = state.capital!;
  const capital = formatMoney(valueOfShares(position.issued, parValue), currency, marks);
  return `This needs ${countOf(position.issued, 'authorized share', marks)}, a capital of ${capital}.`;
}

export function describeUpdate({ holder, detail, value }: DetailUpdate): string {
  const [old, next] = [holder[detail] ?? 'none', value].map((text) => isolated(text.replace(/\n/g, ', ')));
  return `${MEANING_NAMES[detail]}: ${old} → ${next}`;
}

/** "7 new shareholders, 2 updates". */
export function describePaste(plan: PastePlan): string {
  const { newHolders, entries, marks, paste, replaced } = plan;
  const counts = {
    'new shareholder': newHolders.size - Number(newHolders.has(STAND_IN.id)),
    transaction: paste.kind === 'entries' ? entries.length : 0,
    holding: paste.kind === 'holders' && newHolders.size === 0 ? entries.length : 0,
    'replaced balance': replaced?.entries.filter(({ type }) => type === 'issue').length ?? 0,
    update: tickedUpdates(plan).length,
  };
  const some = Object.entries(counts).filter(([, count]) => count > 0);
  return some.map(([noun, count]) => countOf(count, noun, marks)).join(', ');
}

export function describeFiguresWanted({ state, marks }: PastePlan): string {
  const { shares, holders } = figuresOf(state.position);
  const today = `Today: ${countOf(shares, 'share', marks)}, ${countOf(holders, 'shareholder', marks)}.`;
  if (shares > 0) return `For the whole register after this list, without treasury. ${today}`;
  return 'Such as your last annual return or accounts. Leave out treasury shares.';
}

/** With an `id`, it opens that holder. */
type CheckLine = { id?: string; heading: string; title: string; line?: string; figure?: string };

/** The holdings that differ from the list's, the holdings before → after, and the ticked details old → new. */
export function checkLinesOf(plan: PastePlan): CheckLine[] {
  const { state, newHolders, marks, replaced, position = state.position } = plan;
  const count = (shares?: number): string => (shares === undefined ? 'not' : formatCount(shares, marks));
  let heading = replaced ? 'The history arrives at other balances' : 'These differ, and will not be changed';
  const lines: CheckLine[] = plan.differences.map(({ id, listed, held }) => {
    const line = `${count(held)} in the register, ${count(listed)} in the list`;
    return { id: newHolders.has(id) ? '' : id, heading, title: plan.holder(id)?.name ?? 'Treasury', line };
  });

  heading = `To be saved: ${describePaste(plan)}`;
  const isChanged = (id: string): boolean => balanceOf(state.position, id) !== balanceOf(position, id);
  const holders = [...state.shareholders.filter(({ id }) => isChanged(id)), ...newHolders.values()];
  // The two figures cannot see a title that was taken for a holder, so those with no shares come first.
  holders.sort((a, b) => Number(isChanged(a.id)) - Number(isChanged(b.id)));
  for (const { id, name, registrationNumber } of holders.filter((each) => each.id !== STAND_IN.id)) {
    const [number, after] = [isolated(numberLabel(registrationNumber)), count(balanceOf(position, id))];
    const figure = newHolders.has(id) ? after : `${count(balanceOf(state.position, id))} → ${after}`;
    lines.push({ heading, title: name, line: newHolders.has(id) ? `${number} · new` : number, figure });
  }
  const figure = `${count(state.position.treasury)} → ${count(position.treasury)}`;
  if (position.treasury !== state.position.treasury) lines.push({ heading, title: 'Treasury', figure });
  for (const each of tickedUpdates(plan))
    lines.push({ heading, title: each.holder.name, line: describeUpdate(each) });
  return lines;
}
