// A paste without its screens: what it asks, what the user does about it, and what it saves.
import * as service from '@/services/register';
import { finished, isTicked, newPaste, readList, readSheet } from '@/services/rules';

import { openSample } from './openSample';
import { company, ENGLISH } from './samples';

export function pasteInto(register, kind, text, marks = ENGLISH, today = '2026-06-15') {
  let data = newPaste(kind, text);
  let last;
  const rowsNumbered = (numbers) => paste.plan().list.rows.filter(({ number }) => numbers.includes(number));
  const valueOf = (choices, label) =>
    Object.keys(choices ?? {}).find((key) => choices[key] === label) ?? label;

  const paste = {
    plan() {
      const state = register.current();
      if (last?.paste === data && last.state === state) return last;
      const options = service.pasteOptionsOf(state, marks, today);
      const list = finished(readList(readSheet(kind, data.parts).value, data, options));
      return (last = finished(service.planPaste(state, list, data)));
    },
    /** The state goes through JSON, as a draft does. */
    change(how) {
      data = JSON.parse(JSON.stringify(how(data, paste.plan().list)));
      return paste;
    },
    /** All that keeps the user from Check: open settings and questions, and rows that cannot be saved. */
    asks() {
      const plan = paste.plan();
      const settings = service.settingsOf(plan).flatMap(({ text: words, value }) => (value ? [] : words));
      const questions = service
        .questionsOf(plan)
        .flatMap(({ text: words, doubts }) =>
          doubts
            .filter(({ answer }) => !answer)
            .map((each) => `${words} ${service.describeDoubt(plan, each).title}`),
        );
      const problems = [...plan.problems].flatMap(([row, each]) =>
        each.flatMap(({ cause, setting }) => (setting ? [] : `Row ${row.number}: ${cause}`)),
      );
      return [...settings, ...questions, ...problems, plan.fault, plan.list.fault].filter(Boolean);
    },
    column: (name, meaning) =>
      paste.change((old, list) =>
        service.withMeaning(
          old,
          list,
          list.columns.findIndex((each) => each.name === name),
          meaning,
        ),
      ),
    /** `choice` is a label or a date. */
    set(words, choice) {
      const setting = service.settingsOf(paste.plan()).find((each) => each.text.includes(words));
      if (!setting) throw new Error(`No setting says “${words}”, but: ${paste.asks().join('\n')}`);
      const value = valueOf(setting.choices, choice);
      return paste.change((old) => ({ ...old, settings: { ...old.settings, [setting.key]: value } }));
    },
    /** `choice` is a label, or `named …`. `about` narrows the cases by their titles. */
    answer(words, choice, about = '') {
      const plan = paste.plan();
      const question = service.questionsOf(plan).find((each) => each.text.includes(words));
      if (!question) throw new Error(`Nothing asks “${words}”, but: ${paste.asks().join('\n')}`);
      const doubts = question.doubts.filter((each) =>
        service.describeDoubt(plan, each).title.includes(about),
      );
      const value = valueOf(service.describeDoubt(plan, doubts[0]).choices, choice);
      return paste.change((old) => service.withAnswer(old, doubts, value));
    },
    untick: (...numbers) => paste.change((old) => service.withTicks(old, rowsNumbered(numbers), false)),
    tick: (...numbers) => paste.change((old) => service.withTicks(old, rowsNumbered(numbers), true)),
    unticked: () => paste.plan().list.rows.flatMap((row) => (isTicked(row, data.ticks) ? [] : row.number)),
    /** `texts` is by column, from 0. */
    mend(number, texts) {
      const [row] = rowsNumbered([number]);
      return paste.change((old) => service.withMend(old, row, Object.assign([...row.cells], texts)));
    },
    join: () => paste.change(service.joinedToAbove),
    rest: (more) => paste.change((old, list) => service.withRest(old, list, more)),
    update: (...details) =>
      paste.change((old) => ({ ...old, updates: Object.fromEntries(details.map((each) => [each, true])) })),
    mismatch: (shares, holders) => service.mismatchOf(paste.plan(), { shares, holders }),
    /** Takes the one tap that Check offers. */
    takeCause: (shares, holders) => paste.change(paste.mismatch(shares, holders).remedy.mend),
    /** What Check lists. */
    lines: () =>
      service
        .checkLinesOf(paste.plan())
        .map(({ title, line, figure }) => [title, line, figure].filter(Boolean).join(' | ')),
    canSave: (shares, holders) => service.canSave(paste.plan(), { shares, holders }),
    /** Without figures, it takes those that the list comes to. */
    async save(shares, holders) {
      expect(paste.asks()).toEqual([]);
      const typed = shares === undefined ? service.figuresOf(paste.plan().position) : { shares, holders };
      expect((await register.run(service.savePaste(paste.plan(), typed))).refusal).toBeUndefined();
    },
  };
  return paste;
}

/** A register, which is empty unless `contents` has holders. */
export async function registerToPasteInto(contents, marks = ENGLISH) {
  const { register } = await openSample(company({ holders: [], ...contents }));
  const balances = () => {
    const { shareholders, position } = register.current();
    return shareholders.map((holder) => ({ ...holder, shares: position.balances.get(holder.id) ?? 0 }));
  };
  return {
    register,
    holders: (text) => pasteInto(register, 'holders', text, marks),
    entries: (text) => pasteInto(register, 'entries', text, marks),
    /** Everyone's shares, by name and number. */
    holdings: () =>
      Object.fromEntries(
        balances().map(({ name, registrationNumber, shares }) => [`${name} ${registrationNumber}`, shares]),
      ),
    /** Sorted pairs of name and shares, for those who have any. */
    capTable: () =>
      balances()
        .flatMap(({ name, shares }) => (shares > 0 ? [[name, shares]] : []))
        .sort(),
  };
}
