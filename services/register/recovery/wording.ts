import { formatCount, without, type Marks } from '@/services/rules';

import { countOf, isolated, type Notation } from '../base/wording';
import { COLLECTION_NAMES } from './failure';
import { mayHoldEntries, type Loss } from './losses';
import type { Remnant } from './remnant';

const NOUNS = {
  shareholders: 'shareholder',
  transactions: 'transaction',
  distributions: 'distribution',
  corrections: 'correction',
  batches: 'batch description',
  settlements: 'settlement',
  gaps: 'earlier loss notice',
};

const ENTERED = [
  'entered between those of',
  'entered after the one of',
  'entered before the one of',
] as const;

/** `words` lead in a range with both ends, one with only a start, and one with only an end. */
function rangeOf(
  after: string | undefined,
  before: string | undefined,
  words: readonly [string, string, string],
): string {
  if (after && before) return `, ${words[0]} ${after} and ${before}`;
  if (after) return `, ${words[1]} ${after}`;
  return before ? `, ${words[2]} ${before}` : '';
}

function whereabouts(loss: Exclude<Loss, { collection: 'capital' }>, { moment }: Notation): string {
  switch (loss.collection) {
    case 'shareholders': {
      const [after, before] = [loss.after, loss.before].map((holder) => holder && isolated(holder.name));
      return rangeOf(after, before, ['by name between', 'by name after', 'by name before']);
    }
    case 'transactions': {
      const [after, before] = [loss.after?.date, loss.before?.date];
      if (after && after === before) return `, dated ${after}`;
      return rangeOf(after, before, ['dated between', 'dated on or after', 'dated on or before']);
    }
    case 'distributions':
      return rangeOf(loss.after?.recordDate, loss.before?.recordDate, ENTERED);
    case 'corrections': {
      const [after, before] = [loss.after, loss.before].map((item) => item && moment(item.at));
      return rangeOf(after, before, ['made between', 'made after', 'made before']);
    }
    case 'settlements':
      return rangeOf(loss.after?.date, loss.before?.date, ENTERED);
    default:
      return '';
  }
}

function describeLoss(loss: Loss, notation: Notation): string {
  if (loss.collection === 'capital') return 'The capital profile';
  const noun = NOUNS[loss.collection];
  const what = loss.count ? countOf(loss.count, noun, notation.marks) : `An unknown number of ${noun}s`;
  return what + whereabouts(loss, notation);
}

/** What was lost. Collections can also be intact and still disagree, which implies a loss. */
function allLosses({ losses, placeholders, failingEntries }: Remnant): Loss[] {
  const lacks = (name: Loss['collection']): boolean => losses.every(({ collection }) => collection !== name);
  const all = [...losses];
  if (placeholders.length > 0 && lacks('shareholders'))
    all.push({ collection: 'shareholders', count: placeholders.length });
  if (failingEntries.length > 0 && lacks('transactions')) all.push({ collection: 'transactions' });
  return all;
}

export const describeLedgerLosses = (remnant: Remnant, notation: Notation): string[] =>
  allLosses(remnant)
    .filter((loss) => mayHoldEntries(loss, remnant.found.gaps))
    .map((loss) =>
      loss.collection === 'corrections'
        ? 'Any transactions set aside in lost corrections'
        : describeLoss(loss, notation),
    );

/** One line for each thing that is missing. */
export function describeLosses(remnant: Remnant, notation: Notation): string[] {
  const lines = allLosses(remnant).map((loss) => describeLoss(loss, notation));
  return remnant.isLastChangeInDoubt ? [...lines, 'Whether the last change was saved: check it'] : lines;
}

/** One line for each thing that going on does. */
export function describeGoingOn(
  { found, sound, losses, gap, placeholders, failingEntries, unarchived, overwritten }: Remnant,
  marks: Marks,
): string[] {
  const some = ({ length }: readonly unknown[], one: string, many: string): string | false =>
    length > 0 && `${formatCount(length, marks)} ${length === 1 ? one : many}`;
  const unreadable = overwritten.map((name) =>
    name === 'commit' ? 'record of the last save' : COLLECTION_NAMES[name],
  );
  return [
    some(
      failingEntries,
      'transaction no longer adds up. It moves to Corrections, from where it can be put back.',
      'transactions no longer add up. They move to Corrections, from where they can be put back.',
    ),
    some(
      placeholders,
      'shareholder whom the ledger names gets a placeholder, for you to complete.',
      'shareholders whom the ledger names get placeholders, for you to complete.',
    ),
    some(
      unarchived,
      'archived shareholder is left with shares, and is unarchived.',
      'archived shareholders are left with shares, and are unarchived.',
    ),
    some(
      without(found.settlements, sound.settlements),
      'settlement of a lost distribution moves to Corrections.',
      'settlements of lost distributions move to Corrections.',
    ),
    losses.some(({ collection }) => collection === 'settlements') &&
      'What the lost settlements settled will show as owed again. Record them again, and do not pay twice.',
    !!gap &&
      'Until you call the ledger mended, every screen says that it is not, and no dividend or issue to all can be saved.',
    !sound.capital && 'You enter the capital profile again.',
    unreadable.length > 0
      ? `The stored ${unreadable.join(' and ')} cannot be read, and so cannot be copied aside. Going on writes over that data for good, though it may be intact. Restart the phone and tap Retry first.`
      : 'The damaged data stays on this phone, set aside.',
  ].filter((line) => line !== false);
}

export const NOTHING_MISSING = 'No record is missing, but the register needs repair';

export function summarizeLosses([first, ...others]: readonly string[]): string {
  if (!first) return NOTHING_MISSING;
  return `Missing: ${first}${others.length > 0 ? `, and ${others.length} more` : ''}`;
}

/** What is asked before going on. */
export function describeQuestion(
  remnant: Remnant,
  missing: readonly string[],
  marks: Marks,
): { title: string; text: string; notice?: string } {
  const lost = missing.length > 0 ? ['Missing:', ...missing].join('\n• ') : `${NOTHING_MISSING}.`;
  return {
    title: 'Go on with what is left?',
    text: [lost, ...describeGoingOn(remnant, marks)].join('\n\n'),
    notice: remnant.gap
      ? 'Balances will be wrong until the missing transactions are entered again.'
      : undefined,
  };
}
