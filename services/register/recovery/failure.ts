import type { Collection } from '@/services/storage/repository';

import type { OpenFailure } from '../open/open';

export const COLLECTION_NAMES: Readonly<Record<Collection, string>> = {
  capital: 'capital profile',
  shareholders: 'shareholders',
  transactions: 'transactions',
  distributions: 'distributions',
  corrections: 'corrections',
  batches: 'batch descriptions',
  settlements: 'settlements',
  gaps: 'notices of lost transactions',
};

export function describeOpenFailure({ problem, collection }: OpenFailure): { title: string; text: string } {
  const what = collection ? COLLECTION_NAMES[collection] : 'register';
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
