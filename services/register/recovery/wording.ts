import { formatDate, type Marks } from '@/services/rules';
import type { Collection } from '@/services/storage/repository';

import { countOf, isolated, type Consequence, type Notation } from '../base/wording';
import type { OpenFailure } from '../open/open';
import type { Loss, RecoveredData } from './recoveredData';

/** One record of each collection, in the user's words. */
const RECORD_NOUNS: Readonly<Record<Collection, string>> = {
  capital: 'capital setting',
  shareholders: 'shareholder',
  transactions: 'transaction',
  distributions: 'dividend',
  corrections: 'correction',
  batches: 'batch description',
  settlements: 'payment record',
  gaps: 'earlier loss notice',
  waiting: 'waiting transaction',
};

/** What the collection is ordered by, and its value for the survivors on either side of a loss. */
function boundsOf(loss: Loss, { marks, moment }: Notation): (string | undefined)[] {
  switch (loss.collection) {
    case 'shareholders':
      return ['by name', ...[loss.after, loss.before].map((holder) => holder && isolated(holder.name))];
    case 'transactions':
    case 'waiting':
      return ['dated', ...[loss.after, loss.before].map((entry) => entry && formatDate(entry.date, marks))];
    case 'distributions':
    case 'settlements':
      return ['entered', ...[loss.after, loss.before].map((record) => record && moment(record.createdAt))];
    case 'corrections':
      return ['made', ...[loss.after, loss.before].map((item) => item && moment(item.at))];
    default:
      return [];
  }
}

function describeLoss(loss: Loss, notation: Notation): string {
  if (loss.collection === 'capital') return 'The capital settings';
  const noun = RECORD_NOUNS[loss.collection];
  const what = loss.count ? countOf(loss.count, noun, notation.marks) : `An unknown number of ${noun}s`;
  const [order, first, last] = boundsOf(loss, notation);
  if (first && last) return `${what}, ${order} ${first === last ? first : `between ${first} and ${last}`}`;
  if (first) return `${what}, ${order} ${first} or later`;
  return last ? `${what}, ${order} ${last} or earlier` : what;
}

export function describeLosses({ losses, isLastChangeInDoubt }: RecoveredData, notation: Notation): string[] {
  const lines = losses.map((loss) => describeLoss(loss, notation));
  return isLastChangeInDoubt ? [...lines, 'Perhaps the last change that you saved: check it'] : lines;
}

/** The question before accepting the loss. */
export function describeAcceptance(
  { state, placeholders, overwritten }: RecoveredData,
  marks: Marks,
): Consequence & { title: string; yes: string } {
  const paragraphs = [
    'You can then enter what is missing. Every screen warns you until you say that it is done.',
    state.waiting.length > 0 &&
      `${countOf(state.waiting.length, 'later transaction', marks)} will wait in a list until the lost ones are entered.`,
    placeholders > 0 &&
      `${countOf(placeholders, 'shareholder', marks)} will get a placeholder for you to complete.`,
  ];
  return {
    title: 'Continue with what is left?',
    yes: 'Continue',
    text: paragraphs.filter(Boolean).join('\n\n'),
    notice:
      overwritten.length > 0
        ? 'This erases data that cannot be read now but may be intact. Restart the phone and tap Retry first.'
        : undefined,
  };
}

export function describeOpenFailure({ problem, collection }: OpenFailure): { title: string; text: string } {
  const what = collection ? `${RECORD_NOUNS[collection]}s` : 'register';
  switch (problem) {
    case 'too-large':
    case 'unreadable':
      return {
        title: `The ${what} could not be read`,
        text: 'Nothing has been changed. Try again, or restart the phone. Do not uninstall the app or clear its data: that would erase the register.',
      };
    case 'newer-format':
      return {
        title: 'Update the app to open this register',
        text: `A newer version of the app saved the ${what}. Nothing has been changed.`,
      };
    case 'open-elsewhere':
      return { title: 'The register is open in another tab', text: 'Close that tab, then try again here.' };
  }
}
