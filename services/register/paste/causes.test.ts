import { registerToPasteInto } from '@/tests/pasting';
import { issue } from '@/tests/samples';

const ROWS = ['Ada,70,A,,1,', 'Ben,20,B,2026-01-05,2,', 'Cy,20,A,,4,', 'Di,9,B,,8,', 'Eve,6,C,,16,Pending'];
const TEXT = ['Name,Shares,Class,Ceased,Extra,Status', ...ROWS].join('\n');

test.each([
  [49, 3, '70 shares and 1 shareholder more', 'row 2: Ada', 'Untick that row'],
  [
    90,
    2,
    '29 shares and 2 shareholders more',
    'the 2 rows whose “Class” is “B”: Ben, Di',
    'Untick those rows',
  ],
  [
    20,
    1,
    '99 shares and 3 shareholders more',
    'the 3 rows with no “Ceased”: Ada, Cy, Di',
    'Untick those rows',
  ],
  [125, 5, '6 shares and 1 shareholder fewer', 'unticked row 6: Eve', 'Tick that row'],
  [134, 4, '15 shares fewer', 'the column “Extra”', 'Count that column too'],
  [15, 4, '104 shares more', 'the difference if “Extra” alone is the shares', 'Count only that column'],
])(
  'against %i shares and %i holders, one cause is named and mended',
  async (shares, count, gap, cause, action) => {
    const paste = (await registerToPasteInto()).holders(TEXT).set('held on', '2026-01-01');
    expect(paste.mismatch(shares, count)).toMatchObject({
      text: `The ticked rows have ${gap}.`,
      detail: `That is exactly ${cause}.`,
      remedy: { action },
    });
    expect(paste.takeCause(shares, count).canSave(shares, count)).toBe(true);
  },
);

test('where several causes fit, or none, nothing is offered', async () => {
  const paste = (await registerToPasteInto()).holders(TEXT).set('held on', '2026-01-01');
  expect(paste.mismatch(99, 3)).toEqual({
    text: 'The ticked rows have 20 shares and 1 shareholder more.',
    detail: 'Any of these would explain it:\n• the row with a “Ceased”: Ben\n• row 4: Cy',
  });
  expect(paste.mismatch(120, 3)).toEqual({
    text: 'The ticked rows have 1 share fewer and 1 shareholder more.',
    detail: expect.stringMatching(/^No one row/),
  });
  expect(paste.mismatch(119, 4)).toBeUndefined();
});

test('a transfer that adds a holder is found, and the figures are the whole register’s', async () => {
  const { entries } = await registerToPasteInto({ holders: ['A'], entries: [issue('2020-01-01', 'A', 50)] });
  const paste = entries('Date,From,To,Shares\n2021-01-01,A,B,10\n2021-01-02,A,C,5\n2021-01-03,A,B,1');
  expect(paste.mismatch(50, 2)).toMatchObject({
    text: 'The register would have 1 shareholder more.',
    detail: expect.stringContaining('row 3: A → C'),
  });
});
