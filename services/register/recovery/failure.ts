import type { OpenFailure } from '../open/open';
import { RECORD_NOUNS } from './wording';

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
