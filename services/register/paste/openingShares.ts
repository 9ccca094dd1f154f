import { readDate, type HolderRecord, type Shareholder, type Topic } from '@/services/rules';

import { countOf } from '../base/wording';
import { describeRefusal } from '../corrections/refusalWording';
import { addNewHolder, newEntry, type Planning, type SheetCheck } from './changes';

const FORMER_HOLDERS = 'Former holders';

const NEWLY_ISSUED: Topic = {
  text: 'Were these new holders’ shares issued on top of the register’s?',
  advice:
    'The list has fewer shares for others than the register has. If the shares came from them, add the holders alone and then record the transfers.',
  choices: { issue: 'Issue the shares', none: 'Add the holders alone' },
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
export type OpeningShares = Readonly<{ record: HolderRecord; holderId?: string }>;

/** Whether the user wants a stored holder who has no entries to get the listed shares. */
export function takesOpeningShares(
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

/** In a newer sheet, a new holder may have bought what others have lost, or be one of them under another name. */
export function askWhetherIssued(
  { state }: Planning,
  check: SheetCheck,
  openings: readonly OpeningShares[],
): readonly OpeningShares[] {
  const added = openings.reduce((sum, { record }) => sum + record.line.count(), 0);
  const isWholeList = check.matched > 0 || added === state.position.outstanding;
  const haveOthersLost =
    check.differences.some(({ listed, held }) => listed < held) || (isWholeList && check.missing.length > 0);
  return haveOthersLost
    ? openings.filter(({ record: { line } }) => line.count() > 0 && line.ask(NEWLY_ISSUED) === 'issue')
    : openings;
}

export function issueOpeningShares(
  { context: { questions, options }, changes }: Planning,
  openings: readonly OpeningShares[],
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
