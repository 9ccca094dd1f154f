import { company, distributionOf, issue, transfer } from './samples';

export const PAID = {
  ...company({
    holders: [
      { id: 'A', name: 'Ann', email: 'ann@example.com' },
      { id: 'B', name: 'Bo' },
    ],
    entries: [issue('2024-01-01', 'A', 10), transfer('2024-02-01', 'A', 'B', 4)],
    distributions: [distributionOf('d', '2024-01-15', [['A', 10, 100]])],
  }),
  corrections: [],
};

/** Loses both copies of a collection, restarts, and asks for what can be read. */
export async function opensWithout(user, name, failure = name) {
  await user.seesControl('Capital Settings');
  await user.losesValues(new RegExp(`^register/${name}`));
  await user.restarts();
  await user.sees(`The ${failure} could not be read`);
  await user.taps('Open what can be read');
}

export async function continues(user) {
  await user.taps('Continue with what is left');
  await user.taps('Continue');
}

/** The banner is named by its own words, so that a screen reader hears the warning. */
export const LEDGER_WARNING = /^Transactions were lost, so holdings may be wrong\.\s*See what to do/;
