// The settings and the four questions, in words.
import { describeSheetRow, excerpt, groupedBy, type Paste, type SettingKey } from '@/services/rules';

import { countOf } from '../base/wording';
import { nameAndNumber, numberLabel } from '../holders/wording';
import { TYPE_LABELS } from '../ledger/wording';
import { sharesAre } from './holders';
import { PastePlan, type Doubt, type Topic } from './plan';

/** The label of each value that can be chosen. */
export type PasteChoices = Readonly<Record<string, string>>;
type Words = readonly [text: string, choices?: PasteChoices];

/** Without `choices`, it is a date. `example` is a row that needs it. */
type Setting = { key: SettingKey; text: string; choices?: PasteChoices; example: string; value?: string };
type DoubtWords = { title: string; line: string; choices: PasteChoices };
export type PasteQuestion = { text: string; choices: PasteChoices; doubts: readonly Doubt[] };

// More than this many come from a column that was taken for the wrong thing.
const MOST_SETTINGS = 30;

const SETTINGS: Partial<Record<SettingKey, Words>> = {
  dateOrder: ['Dates are written', { day: 'Day first', month: 'Month first' }],
  marks: ['Numbers are written', { '.': '1,234.56', ',': '1.234,56' }],
  pricePaid: ['The price is for', { each: 'One share', all: 'All the row’s shares' }],
  holder: ['The shares are held by', { company: 'The company', person: 'The person' }],
  noShares: ['No column is set to Shares', { yes: 'This list has no shares' }],
  sharesAre: ['These shares are', { opening: 'Opening balances', issued: 'New issues' }],
};

function settingWords(plan: PastePlan, key: SettingKey): Words {
  if (key === 'heldOn') return [`These shares were ${sharesAre(plan) === 'opening' ? 'held' : 'issued'} on`];
  const [then, now] = [key.slice(-3), plan.state.capital!.currency];
  if (key.startsWith('currency')) return [`Prices of the ${then} years are in`, { [then]: then, [now]: now }];
  const [, sign, word] = /^type ([+-])([^]*)$/.exec(key) ?? [];
  if (!sign) return SETTINGS[key]!;
  const subject = word ? `“${excerpt(word)}”` : 'A row with one name';
  const types = word ? TYPE_LABELS : { issue: 'Issue', buyback: 'Buyback' };
  return [`${subject}${sign === '-' ? ' and a minus sign' : ''} means`, { ...types, none: 'Leave out' }];
}

/** Those that the list needs, and those that the user has set for its cells. */
export function settingsOf(plan: PastePlan): Setting[] {
  const set = Object.keys(plan.paste.settings).filter((key) => !/^(heldOn|noShares|sharesAre)$/.test(key));
  const examples = new Map([...set, ...plan.settings].map((key) => [key as SettingKey, '']));
  for (const [row, problems] of plan.problems)
    for (const { setting } of problems)
      if (setting && !examples.has(setting)) examples.set(setting, describeSheetRow(row));
  const keys = [...examples.keys()].slice(0, set.length + MOST_SETTINGS);
  const values: Paste['settings'] = { ...plan.paste.settings, sharesAre: sharesAre(plan) };
  return keys.sort().map((key) => {
    const [text, choices] = settingWords(plan, key);
    return { key, text, choices, example: examples.get(key)!, value: values[key] };
  });
}

const SAME_OR_NEW = { same: 'The same shareholder', new: 'A new shareholder' };
const ONE_HOLDER = { sum: 'Add the rows up', latest: 'The latest row counts' };
const OTHER_NUMBER: Words = [
  'Are these the shareholders of the same names? Their numbers differ.',
  { renumber: 'Yes, take the list’s numbers', same: 'Yes, keep their numbers', new: 'No, new shareholders' },
];

// In the order in which they are asked, since one answer can settle later questions.
const QUESTIONS: Record<Topic, Words> = {
  treasury: [
    'Is this the company itself? Shares that it holds are treasury shares, and get no dividends.',
    { yes: 'The company', no: 'A shareholder', untick: 'Untick' },
  ],
  'same-number': ['What do several rows of one shareholder mean?', ONE_HOLDER],
  'same-name': ['What do several rows of one name mean?', { ...ONE_HOLDER, apart: 'Different people' }],
  'other-number': OTHER_NUMBER,
  crossed: OTHER_NUMBER,
  'other-name': ['This number is known under another name. Who is it?', SAME_OR_NEW],
  'similar-name': ['This name is very like another. Who is it?', SAME_OR_NEW],
  several: ['More than one shareholder could be meant. Who is it?', { new: SAME_OR_NEW.new }],
  'unknown-number': ['No shareholder has this number. Who is it?', { untick: 'Untick' }],
  openings: [
    'Does this history replace the opening balances? They may include its transactions already.',
    { replace: 'Replace them', add: 'Add it on top' },
  ],
};

/** One answer settles all the cases of a question. */
export function questionsOf({ doubts }: PastePlan): PasteQuestion[] {
  const byText = groupedBy(doubts, ({ topic }) => QUESTIONS[topic][0]);
  return [...new Set(Object.values(QUESTIONS))].flatMap(([text, choices = {}]) =>
    byText.has(text) ? { text, choices, doubts: byText.get(text)! } : [],
  );
}

/** One case, with the choices that it has on its own. */
export function describeDoubt(plan: PastePlan, doubt: Doubt): DoubtWords {
  const { topic, party, rows, candidates = [], answer = '' } = doubt;
  const names = candidates.map(nameAndNumber);
  const choices: Record<string, string> = {};
  if (candidates.length > 1 || topic === 'several')
    candidates.forEach(({ id }, place) => (choices[`holder ${id}`] = names[place]));
  if (answer.startsWith('named ')) choices[answer] = answer.slice('named '.length);
  const numbers = rows.slice(0, 3).map(({ number }) => number);
  const where = `Row${rows.length > 1 ? 's' : ''} ${numbers.join(', ')}${rows.length > 3 ? '…' : ''}`;
  const title = [party?.name, party?.number && numberLabel(party.number)].filter(Boolean).join(' · ');
  return {
    title: title || countOf(rows.length, 'earlier transaction', plan.marks),
    line: names.length > 0 ? `${where} · may be ${names.join(' or ')}` : where,
    choices: { ...choices, ...QUESTIONS[topic][1] },
  };
}

/** What keeps the user from going on from a step, counted from 0. */
export function obstacleAt(step: number, plan: PastePlan): string | undefined {
  const unset = settingsOf(plan).find(({ value }) => !value);
  if (plan.list.fault || unset) return plan.list.fault ?? `Still to choose: ${unset!.text}…`;
  if (step === 0 || plan.position) return undefined;
  if (plan.doubts.some(({ answer }) => !answer)) return 'Answer the question above the rows.';
  return plan.fault ?? `Mend or untick ${countOf(plan.problems.size, 'row', plan.marks)} at the top.`;
}
