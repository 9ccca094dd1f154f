import { finished } from '@/services/rules';
import { openSample } from '@/tests/openSample';
import { company, distributionOf, ENGLISH, GERMAN, issue, times, transfer } from '@/tests/samples';

import {
  deleteDistribution,
  deleteEntry,
  deleteShareholder,
  describeBatchRemoval,
  editEntry,
  hasAnythingToRemove,
  mergeHolders,
  moveEntry,
  putBack,
  removeBatch,
  saveCapital,
  saveShareholder,
  setArchived,
} from '..';
import { filtering } from '../ledger/search';
import { findCorrections } from './queries';
import { correctionHoldsIn } from './search';
import { describeCorrection } from './words';

const notation = { marks: ENGLISH, day: (at) => at.slice(0, 10), moment: (at) => at.slice(0, 10) };
const SAMPLE = company({
  holders: ['Ada', { name: 'Ben', email: 'ben@example.com' }, 'Cy', 'Dee'],
  entries: [
    issue('2024-01-01', 'Ada', 1000),
    issue('2024-01-01', 'Ben', 10),
    transfer('2024-02-01', 'Ada', 'Ben', 50, { reference: 'Deed 4' }),
  ],
  distributions: [
    distributionOf(
      'd',
      '2024-12-31',
      [
        ['Ada', 950, 9500],
        ['Ben', 60, 600],
      ],
      { paymentDate: '2025-01-31' },
    ),
  ],
});
const SALE = SAMPLE.transactions[2];
const DEE = { name: 'Dee', registrationNumber: 'RN-4' };

async function stateAfter(commands, collections = SAMPLE) {
  const { register } = await openSample(collections);
  for (const command of commands) expect(await register.run(command)).toMatchObject({ ok: true });
  return register.current();
}

function textOf(item, state, marks = ENGLISH) {
  const { title, subject, lines, details } = describeCorrection(item, state, { ...notation, marks });
  return [title, subject, ...lines, ...details.map(({ label, value }) => `${label} = ${value}`)].filter(
    Boolean,
  );
}

const wordsAfter = async (...commands) => {
  const state = await stateAfter(commands);
  return state.corrections.map((item) => textOf(item, state));
};

test.each(
  [
    [
      editEntry('t2', {
        ...SALE,
        date: '2024-03-01',
        toShareholderId: 'Cy',
        pricePerShare: '1.5',
        reference: '',
      }),
      [
        'Transaction edited',
        'Transfer of 50 shares from Ada to Cy on 1 Mar 2024',
        'Date 1 Feb 2024 → 1 Mar 2024',
        'To Ben → Cy',
        'Price per share (none) → USD 1.50',
        'Reference removed: “Deed 4”',
      ],
    ],
    [
      editEntry('t2', { ...SALE, type: 'buyback' }),
      [
        'Transaction edited',
        'Buyback of 50 shares from Ada on 1 Feb 2024',
        'Type Transfer → Buyback',
        'To Ben → (none)',
      ],
    ],
    [
      moveEntry('t1', 'earlier'),
      ['Transaction moved', 'Issue of 10 shares to Ben on 1 Jan 2024', 'Order on its date 2 → 1'],
    ],
    [
      deleteEntry('t2'),
      [
        'Transaction deleted',
        'Transfer of 50 shares from Ada to Ben on 1 Feb 2024',
        'Reference = Deed 4',
        'Entered = 2024-01-01',
      ],
    ],
    [
      saveShareholder(
        { name: 'Dee Lee', registrationNumber: '7', address: '1 Mill Lane\nYork', formerNames: ['Dee'] },
        'Dee',
      ),
      [
        'Shareholder edited',
        'Dee Lee · No. 7',
        'Name “Dee” → “Dee Lee”',
        'Registration number “RN-4” → “7”',
        'Former names added: “Dee”',
        'Former numbers added: “RN-4”',
        'Address added: “1 Mill Lane / York”',
      ],
    ],
    [setArchived('Dee', true), ['Shareholder archived', 'Dee · RN-4']],
    [deleteShareholder('Dee'), ['Shareholder deleted', 'Dee · RN-4']],
    [
      mergeHolders('Ben', 'Ada'),
      [
        'Shareholders merged',
        'Ben · RN-2 into Ada · RN-1',
        '1 transaction moved',
        'Dropped: Transfer of 50 shares from Ada to Ben · RN-2 on 1 Feb 2024',
        'Former names added: “Ben”',
        'Former numbers added: “RN-2”',
        'Email added: “ben@example.com”',
        'Duplicate’s name = Ben',
        'Duplicate’s registration number = RN-2',
        'Duplicate’s email = ben@example.com',
        'Duplicate entered = 2024-01-01',
      ],
    ],
    [
      saveCapital({ currency: 'USD', authorizedCapital: '100000', parValue: '0.5' }),
      [
        'Capital edited',
        'From the start: USD 100,000.00 in 100,000 shares of USD 1.00 → USD 100,000.00 in 200,000 shares of USD 0.50',
      ],
    ],
    [
      deleteDistribution('d'),
      [
        'Dividend deleted',
        'USD 101.00 to 2 recipients, record date 31 Dec 2024',
        'Payment date = 31 Jan 2025',
        'Entered = 2024-01-01',
      ],
    ],
  ].map(([command, words]) => [words.slice(0, 3).join(', '), command, words]),
)('%s', async (_name, command, words) => {
  expect(await wordsAfter(command)).toEqual([words]);
});

test('figures take the phone’s marks', async () => {
  const state = await stateAfter([editEntry('t0', { ...SAMPLE.transactions[0], quantity: 2500 })]);
  expect(textOf(state.corrections[0], state, GERMAN)).toContain('Quantity 1.000 → 2.500');
});

test('long text is named in the line, and kept whole in the details', async () => {
  const [first, second] = ['a', 'b'].map((end) => 'x'.repeat(200) + end);
  const words = await wordsAfter(
    ...[first, second].map((notes) => saveShareholder({ ...DEE, notes }, 'Dee')),
  );
  expect(words.map((item) => item.slice(2))).toEqual([
    ['Notes added', `Notes after = ${first}`],
    ['Notes changed', `Notes before = ${first}`, `Notes after = ${second}`],
  ]);
});

test('an edit of a holder who was deleted later says why it shows nothing', async () => {
  const [edit] = await wordsAfter(
    saveShareholder({ ...DEE, email: 'd@example.com' }, 'Dee'),
    deleteShareholder('Dee'),
  );
  expect(edit).toEqual([
    'Shareholder edited',
    'Dee · RN-4',
    'Their details were erased when the shareholder was deleted',
  ]);
});

test('a merge belongs to the holder who stays, with the duplicate’s corrections, and to its entries', async () => {
  const rename = saveShareholder({ name: 'Benn', registrationNumber: 'RN-2' }, 'Ben');
  const state = await stateAfter([rename, setArchived('Dee', true), mergeHolders('Ben', 'Ada')]);
  const { corrections, shareholders } = state;
  const kindsOf = (id) => findCorrections(corrections, shareholders, id).map(({ kind }) => kind);
  expect(kindsOf('Ada')).toEqual(['holders-merged', 'holder-edited']);
  expect(kindsOf('t1')).toEqual(['holders-merged']);
  expect(kindsOf('t0')).toEqual([]);
});

test('an entry’s items are found by any of its values, and by a party who was deleted or renamed', async () => {
  const state = await stateAfter([
    editEntry('t2', { ...SALE, toShareholderId: 'Cy', quantity: 1000, pricePerShare: '1.5' }),
    deleteEntry('t2'),
    deleteShareholder('Cy'),
    saveShareholder({ name: 'Benedict', registrationNumber: 'RN-2' }, 'Ben'),
  ]);
  const found = (query) =>
    finished(
      filtering(state.corrections, query, { state, marks: ENGLISH }, correctionHoldsIn(state, notation)),
    ).map(({ kind }) => kind);
  for (const query of ['1,000', '1.50', 'deed', '2024-02', 'transfer'])
    expect(found(query)).toEqual(['entry-edited', 'entry-deleted']);
  expect(found('cy')).toEqual(['entry-edited', 'entry-deleted', 'holder-deleted']);
  expect(found('benedict')).toEqual(['entry-edited', 'holder-edited']);
});

test('a merge is found by the duplicate’s number, and by the reference of a transfer that it dropped', async () => {
  const state = await stateAfter([mergeHolders('Ada', 'Ben')]);
  for (const query of ['RN-1', 'deed 4'])
    expect(
      finished(
        filtering(state.corrections, query, { state, marks: ENGLISH }, correctionHoldsIn(state, notation)),
      ),
    ).toHaveLength(1);
});

test('records that were lost are listed', async () => {
  const item = { kind: 'records-lost', losses: ['3 transactions', '1 shareholder'] };
  expect(textOf(item, await stateAfter([]))).toEqual(['Records lost', '3 transactions', '1 shareholder']);
});

test('an entry that is put back says so', async () => {
  const { register } = await openSample(SAMPLE);
  await register.run(deleteEntry('t2'));
  const { state } = await register.run(putBack(register.current().corrections[0]));
  expect(textOf(state.corrections[1], state)[0]).toBe('Transaction put back');
});

describe('the question before a batch is removed', () => {
  const batch = { batchId: 'b' };

  test('counts only the dividends whose holdings the batch as a whole changes', async () => {
    const entries = [
      issue('2020-01-01', 'A', 10),
      transfer('2021-01-01', 'A', 'B', 5, batch),
      transfer('2021-06-01', 'B', 'A', 5, batch),
      transfer('2023-01-01', 'A', 'B', 1, batch),
    ];
    const distributions = ['2023-01-01', '2020-12-31', '2021-12-31'].map((date) =>
      distributionOf(date, date, [['A', 10, 10]]),
    );
    const state = await stateAfter([], company({ entries, distributions }));
    expect(describeBatchRemoval(state, 'b', notation).notice).toMatch('for 1 saved dividend.');
  });

  test('names the first ten who stay, and is not offered again for them alone', async () => {
    const holders = times(13, (index) => ({ name: `H${10 + index}`, ...batch }));
    const collections = company({
      holders,
      entries: holders.slice(1).map(({ name }) => issue('2020-01-01', name, 1)),
    });
    const state = await stateAfter([], collections);
    expect(hasAnythingToRemove(state, 'b')).toBe(true);
    expect(describeBatchRemoval(state, 'b', notation).text).toMatch(
      /^This removes 1 shareholder,.*12 shareholders will stay.*H20 · RN-11 and 2 others\./s,
    );
    expect(hasAnythingToRemove(await stateAfter([removeBatch('b')], collections), 'b')).toBe(false);
  });
});
