// A list of holders against the register: it adds the new ones, and updates and checks the others.
import { groupedBy, inSteps, oldestFirst, readNotes, type ListRow, type Work } from '@/services/rules';

import { holderById } from '../holders/directory';
import { hasLedgerGap } from '../ledger/waiting';
import { identify, type Listed } from './parties';
import { PastePlan, STAND_IN } from './plan';

/** `counted` are the rows whose shares the holder has. */
type ListedHolder = Listed & { counted: readonly ListRow[] };

/** Whether the shares of a list of holders were brought forward, which is `opening`, or newly `issued`. */
export const sharesAre = ({ paste, state }: PastePlan): string =>
  paste.settings.sharesAre ?? (state.transactions.length > 0 || hasLedgerGap(state) ? 'issued' : 'opening');

/** The rows by their name and number. One without a number goes with the only namesake who has one. */
function rowsByHolder(plan: PastePlan, rows: readonly ListRow[]): ListRow[][] {
  const groups = [...groupedBy(rows, ({ to }) => to!.key).values()];
  const numbered = groups.filter((group) => group[0].to!.number);
  groupedBy(numbered, (group) => group[0].to!.numberKey).forEach((sharing) => {
    for (const row of sharing.length > 1 ? sharing.slice(1).flat() : [])
      plan.refuse(row, `Row ${sharing[0][0].number} has this registration number too`);
  });
  if (numbered.length === groups.length) return groups;
  const byName = groupedBy(numbered, (group) => group[0].to!.nameKey);
  return groups.filter((group) => {
    const namesakes = group[0].to!.number ? undefined : byName.get(group[0].to!.nameKey);
    return namesakes?.length !== 1 || !namesakes[0].push(...group);
  });
}

function holdersIn(plan: PastePlan, rows: ListRow[]): ListedHolder | ListedHolder[] {
  const party = rows[0].to!;
  const whole = { key: party.key, party, rows, counted: rows };
  if (rows.length === 1) return whole;
  const topic = rows.every(({ to }) => to!.number) ? 'same-number' : 'same-name';
  const answer = plan.ask({ kind: 'repeats', topic, key: party.key, rows, party });
  const inDateOrder = rows.every(({ date }) => date) ? oldestFirst(rows) : rows;
  if (answer !== 'apart') return answer === 'latest' ? { ...whole, counted: inDateOrder.slice(-1) } : whole;
  return rows.map((row) => {
    return { key: party.key + row.number, party: row.to!, rows: [row], counted: [row], isNamesake: true };
  });
}

/** A holder's last email and address, and the notes of all their rows if those fit. */
function takeDetails({ state, newHolders, updates }: PastePlan, id: string, rows: readonly ListRow[]): void {
  const added = newHolders.get(id);
  const holder = added ? undefined : holderById(state.shareholders, id);
  for (const detail of ['email', 'address', 'notes'] as const) {
    let value = (rows.length > 1 ? rows.findLast((row) => row[detail]) : rows[0])?.[detail];
    if (detail === 'notes' && rows.length > 1) {
      const notes = readNotes([...new Set(rows.flatMap((row) => row.notes?.split('\n') ?? []))].join('\n'));
      if (notes.ok) value = notes.value;
    }
    if (added) added[detail] = value;
    else if (holder && value && value !== holder[detail]) updates.push({ holder, detail, value });
  }
}

function giveShares(plan: PastePlan, row: ListRow, to: string): void {
  const { quantity, date = plan.paste.settings.heldOn } = row;
  if (to !== STAND_IN.id) plan.movements.push({ row, to, quantity });
  if (quantity < 1 || plan.problems.has(row)) return;
  plan.settings.add('sharesAre');
  if (!row.date) plan.settings.add('heldOn');
  if (date) plan.addEntry({ row, to, quantity }, date);
  if (date && to === STAND_IN.id) plan.addEntry({ row, from: to, quantity }, date);
}

export function* planHolders(plan: PastePlan, rows: readonly ListRow[]): Work<void> {
  const { state, list, newHolders, problems, differences } = plan;
  const { balances, treasury } = state.position;
  const ofHolders = rows.filter(({ to }) => to);
  const listed = rowsByHolder(plan, ofHolders).flatMap((group) => holdersIn(plan, group));
  yield* identify(plan, listed);

  // By the holder's id, or '' for treasury.
  const listedShares = new Map<string, number>();
  const compare = (id: string, { quantity }: ListRow): unknown =>
    listedShares.set(id, (listedShares.get(id) ?? 0) + quantity);
  yield* inSteps(listed, ({ id, rows: all, counted }) => {
    if (id) takeDetails(plan, id, all);
    if (id && !balances.has(id)) return counted.forEach((row) => giveShares(plan, row, id));
    if (id) counted.forEach((row) => compare(id, row));
    // Their dates and prices are not saved, so they hold nothing up.
    for (const row of all)
      if (problems.get(row)?.every(({ meaning = '' }) => /date|price/.test(meaning))) problems.delete(row);
  });
  for (const row of rows.filter((each) => each.treasury && !each.to && each.quantity > 0)) {
    if (treasury > 0 || sharesAre(plan) === 'issued') compare('', row);
    else giveShares(plan, row, newHolders.set(STAND_IN.id, { ...STAND_IN }).get(STAND_IN.id)!.id);
  }
  plan.entries = oldestFirst(plan.entries, false);

  if (!list.hasShares && (newHolders.size > 0 || listedShares.size === 0)) plan.settings.add('noShares');
  // A list of newcomers alone does not lack the others.
  if (!list.hasShares || listedShares.size === 0) return;
  const held = new Map(listedShares.has('') ? [['', treasury], ...balances] : balances);
  held.forEach((shares, id) => {
    if ((listedShares.get(id) ?? 0) !== shares)
      differences.push({ id, listed: listedShares.get(id), held: shares });
  });
}
