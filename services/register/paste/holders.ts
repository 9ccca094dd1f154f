// A list of holders against the register: it adds the new ones, and updates and checks the others.
import {
  balanceOf,
  groupedBy,
  HOLDER_FIELDS,
  inSteps,
  KEEP,
  type HolderListReading,
  type HolderRecord,
  type HolderRows,
  type PastedHolder,
  type Shareholder,
  type Topic,
  type Work,
} from '@/services/rules';

import { isolated } from '../base/wording';
import { holderById } from '../holders/directory';
import { candidatesOf, holderMatcherOf, type Identity } from '../holders/identity';
import { nameAndNumber } from '../holders/wording';
import { editPastedHolder, type HolderEdit, type Planning, type SheetCheck } from './changes';
import {
  askWhetherIssued,
  issueOpeningShares,
  takesOpeningShares,
  type OpeningShares,
} from './openingShares';
import { identifyParty, type PastedParty } from './parties';

const UPDATED_FIELDS = ['email', 'address', 'notes'] as const;

const UPDATE: Topic = {
  id: 'update',
  text: 'Update these details from the list?',
  advice: 'An empty cell erases nothing. Corrections keeps the old details.',
  choices: { update: 'Update', [KEEP]: 'Keep the old details' },
};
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

type IdentifiedRows = { ofNewHolders: OpeningShares[]; recordsOfStored: Map<Shareholder, HolderRecord[]> };

/** Adds the holders who are new, and offers to update the others. */
function* identifyRows(planning: Planning, reading: HolderListReading): Work<IdentifiedRows> {
  const { state } = planning;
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

  const ofNewHolders: OpeningShares[] = [];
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
        holderId ? ofNewHolders.push({ record, holderId }) : record.line.follow(undefined),
      );
  });
  return { ofNewHolders, recordsOfStored };
}

export function* planHolders(planning: Planning, reading: HolderListReading): Work<void> {
  const { state, changes } = planning;
  const { ofNewHolders, recordsOfStored } = yield* identifyRows(planning, reading);
  const isMissing = (holder: Shareholder): boolean =>
    !recordsOfStored.has(holder) && balanceOf(state.position, holder.id) > 0;
  const check: SheetCheck = {
    matched: recordsOfStored.size,
    differences: [],
    missing: state.shareholders.filter(isMissing),
  };
  const openings: OpeningShares[] = [];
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
  // A holder is not known to be missing while a row waits to be identified.
  const isUnsettled = reading.lines.some(({ isWaiting }) => isWaiting);
  issueOpeningShares(planning, [
    ...(isUnsettled ? ofNewHolders : askWhetherIssued(planning, check, ofNewHolders)),
    ...openings,
  ]);
  // Sorted here, they need no sorting in the trial or the save.
  const byDate = groupedBy(changes.entries, ({ entry }) => entry.date);
  changes.entries = [...byDate.keys()].sort().flatMap((date) => byDate.get(date)!);
}
