// A list of holders against the register: it adds the new ones, and updates and checks the others.
import {
  balanceOf,
  groupedBy,
  HOLDER_FIELDS,
  inSteps,
  KEEP,
  readDate,
  type HolderListReading,
  type HolderRecord,
  type HolderRows,
  type PastedHolder,
  type Shareholder,
  type Topic,
  type Work,
} from '@/services/rules';

import { holderById } from '../holders/directory';
import { holderMatcherOf, type Identity } from '../holders/identity';
import { nameAndNumber } from '../holders/wording';
import { describeRefusal } from '../refusalWording';
import { countOf, isolated } from '../wording';
import {
  addNewHolder,
  editPastedHolder,
  newEntry,
  type HolderEdit,
  type Planning,
  type SheetCheck,
} from './changes';
import { candidatesOf, identifyParty, type PastedParty } from './parties';

const UPDATED_FIELDS = ['email', 'address', 'notes'] as const;
const FORMER_HOLDERS = 'Former holders';

const UPDATE: Topic = {
  id: 'update',
  text: 'Update these details from the list?',
  advice: 'An empty cell erases nothing. Corrections keeps the old details.',
  choices: { update: 'Update', [KEEP]: 'Keep the old details' },
};
const GIVE_SHARES: Topic = {
  text: 'Give opening shares to a holder who is in the register without any?',
  choices: { give: 'Give the listed shares', check: 'Give none' },
};
const OPENING_DATE: Topic = {
  text: 'On what date were the opening shares held?',
  advice: 'It is for rows without a date. The register shows none of these shares before it.',
  choices: {},
  tool: 'date',
};

/** Shares to issue, once their date is known. Without a holder, they are treasury's. */
type Opening = Readonly<{ record: HolderRecord; holderId?: string }>;

const sharesIn = (records: readonly HolderRecord[]): number =>
  records.reduce((sum, { value }) => sum + (value.shares ?? 0), 0);

/** The first row's details, with its gaps filled from the others. */
function detailsOf(records: readonly HolderRecord[]): PastedHolder {
  if (records.length === 1) return records[0].value;
  const details = { ...records[0].value };
  for (const field of ['registrationNumber', ...UPDATED_FIELDS] as const)
    details[field] = records.find(({ value }) => value[field])?.value[field];
  return details;
}

function offerUpdate(
  { context, changes }: Planning,
  holder: Shareholder,
  { details, line }: PastedParty,
): void {
  const fields = UPDATED_FIELDS.filter((field) => details[field] && details[field] !== holder[field]);
  if (fields.length === 0) return;
  const edit: HolderEdit = { id: holder.id };
  fields.forEach((field) => (edit[field] = details[field]));
  const describe = (): string => [nameAndNumber(holder), ...describeHolderEdit(holder, edit)].join('\n');
  if (context.questions.ask(UPDATE, { key: line.row.number, describe }) === 'update')
    editPastedHolder(changes, edit);
}

/** `Address: 1 Mill Lane → 2 High St`, for each field that an edit changes. */
export function describeHolderEdit(holder: Shareholder, edit: HolderEdit): string[] {
  const shown = (text = 'none'): string => isolated(text.replace(/\n/g, ', '));
  return (['name', 'registrationNumber', ...UPDATED_FIELDS] as const)
    .filter((field) => edit[field])
    .map((field) => `${HOLDER_FIELDS[field].label}: ${shown(holder[field])} → ${shown(edit[field])}`);
}

/** Whether the user wants a stored holder who has no entries to get the listed shares. */
function takesOpeningShares(
  { state, context }: Planning,
  holder: Shareholder,
  records: readonly HolderRecord[],
): boolean {
  if (state.position.balances.has(holder.id)) return false;
  const withShares = records.find(({ line }) => line.count() > 0 || !line.shares.ok);
  if (!withShares) return false;
  const answer = withShares.line.ask(GIVE_SHARES);
  if (answer === 'give' && holder.archived)
    withShares.line.refuse(
      'name',
      describeRefusal({ rule: 'archived-party', holder }, state, context.options.marks),
    );
  return answer !== 'check';
}

/** Such rows add nothing, so a cell of theirs that cannot be read holds nothing up. */
function compareHolding(
  check: SheetCheck,
  records: readonly HolderRecord[],
  held: number,
  holder?: Shareholder,
): void {
  records.forEach(({ line }) => (line.isStored = true));
  const [{ line }] = records;
  const listed = sharesIn(records);
  if (listed !== held && line.has('shares') && records.every((each) => each.line.shares.ok))
    check.differences.push({ holder, line, listed, held });
}

function issueOpeningShares(
  { context: { questions, options }, changes }: Planning,
  openings: readonly Opening[],
): void {
  const withShares = openings.filter(({ record }) => record.value.shares);
  const undated = withShares.filter(({ record }) => !record.value.date && !record.line.text('date')).length;
  const subject = {
    key: '',
    describe: () => `${countOf(undated, 'row', options.marks)} without a date`,
    choices: { [options.today]: 'Today' },
  };
  const openingDate =
    undated > 0
      ? questions.ask(OPENING_DATE, subject, (date) => readDate(date, options.today).ok)
      : undefined;

  withShares.forEach(({ record: { line, value }, holderId }) => {
    if (!line.isReady()) return;
    // Until the date is given, today stands in for it, so that the preview can show the holdings.
    const date = value.date ?? openingDate ?? options.today;
    const quantity = value.shares!;
    const id = holderId ?? (changes.archivedId ??= addNewHolder(changes, { name: FORMER_HOLDERS }).id);
    changes.entries.push(newEntry(line, 'issue', { date, toShareholderId: id, quantity }, value));
    if (!holderId) changes.entries.push(newEntry(line, 'buyback', { date, fromShareholderId: id, quantity }));
  });
}

export function* planHolders(planning: Planning, reading: HolderListReading): Work<void> {
  const { state, changes } = planning;
  const matcher = holderMatcherOf(state);
  const listed: { rows: HolderRows; details: PastedHolder; identity: Identity }[] = [];
  const claims = new Map<string, number>();
  yield* inSteps(reading.holders, (rows) => {
    if (!rows.records.some(({ line }) => line.isRecord())) return;
    const details = detailsOf(rows.records);
    const identity = matcher.match(details.name, details.registrationNumber);
    candidatesOf(identity).forEach(({ id }) => claims.set(id, (claims.get(id) ?? 0) + 1));
    listed.push({ rows, details, identity });
  });

  const openings: Opening[] = [];
  const recordsOfStored = new Map<Shareholder, HolderRecord[]>();
  yield* inSteps(listed, ({ rows, details, identity }) => {
    const records = rows.records.filter(({ line }) => line.isRecord());
    const { line } = rows.records[0];
    // One tap for all must not make one holder of two that the list tells apart.
    const isContested =
      identity.kind === 'question' &&
      identity.doubt !== 'crossed' &&
      identity.candidates.some(({ id }) => claims.get(id)! > 1);
    const isInDoubt =
      isContested || (rows.isNamesake && identity.kind === 'certain' && !details.registrationNumber);
    const party = {
      key: `${line.row.number} ${details.name} ${details.registrationNumber}`,
      line,
      details,
      isInDoubt,
    };
    const holderId = identifyParty(planning, matcher, party, identity)?.id;
    const stored = holderById(state.shareholders, holderId);
    if (stored) {
      recordsOfStored.set(stored, recordsOfStored.get(stored)?.concat(records) ?? records);
      offerUpdate(planning, stored, party);
    } else
      records.forEach((record) =>
        holderId ? openings.push({ record, holderId }) : record.line.follow(undefined),
      );
  });

  const isMissing = (holder: Shareholder): boolean =>
    !recordsOfStored.has(holder) && balanceOf(state.position, holder.id) > 0;
  const check: SheetCheck = {
    matched: recordsOfStored.size,
    differences: [],
    missing: state.shareholders.filter(isMissing),
  };
  let checksLedger = state.position.treasury > 0;
  recordsOfStored.forEach((records, holder) => {
    checksLedger ||= state.position.balances.has(holder.id);
    if (takesOpeningShares(planning, holder, records))
      records.forEach((record) => openings.push({ record, holderId: holder.id }));
    else compareHolding(check, records, balanceOf(state.position, holder.id), holder);
  });
  const treasury = reading.records.filter(
    ({ isTreasury, line }) => isTreasury && line.isRecord() && !line.isWaiting,
  );
  if (checksLedger && treasury.length > 0) compareHolding(check, treasury, state.position.treasury);
  else treasury.forEach((record) => openings.push({ record }));
  changes.check = check;
  issueOpeningShares(planning, openings);
  // Sorted here, they need no sorting in the trial or the save.
  const byDate = groupedBy(changes.entries, ({ entry }) => entry.date);
  changes.entries = [...byDate.keys()].sort().flatMap((date) => byDate.get(date)!);
}
