// A paste without its screens: what it asks, the user's answers, and what it saves.
import {
  answerForHolder,
  answerForName,
  editsForLikeCells,
  planPaste,
  resultItems,
  savePaste,
} from '@/services/register';
import { finished, isOpen, openList, withAnswer, withCells } from '@/services/rules';

import { openSample } from './openSample';
import { company, ENGLISH } from './samples';

export function pasteInto(register, kind, text, marks) {
  let list = openList(kind, text, marks).value;
  const paste = {
    plan: () => finished(planPaste(register.current(), list, { marks, today: '2026-06-15' })),
    open: () => paste.plan().questions.filter(isOpen),
    /** Each open case, after its question. */
    asks: () =>
      paste
        .open()
        .flatMap(({ text: question, cases }) =>
          cases
            .filter(({ answer }) => !answer)
            .map(({ subject }) => `${question} ${subject.describe().replace(/\n/g, ' | ')}`),
        ),
    change(how) {
      list = how(list);
      return paste;
    },
    /** `choice` is a label, `{ name }`, `{ id }` or `{ date }`. `about` narrows the cases by their words. */
    answer(words, choice, about = '') {
      const question = paste.plan().questions.find((each) => each.text.includes(words));
      if (!question) throw new Error(`Nothing asks “${words}”, but: ${paste.asks().join('\n')}`);
      const cases = question.cases.filter(({ subject }) => subject.describe().includes(about));
      const choices = Object.entries({ ...question.choices, ...cases[0].subject.choices });
      const answer = choice.name
        ? answerForName(choice.name)
        : choice.id
          ? answerForHolder(choice.id)
          : (choice.date ?? choices.find(([, label]) => label === choice)[0]);
      return paste.change((each) =>
        withAnswer(
          each,
          cases.map(({ key }) => key),
          answer,
        ),
      );
    },
    line: (number) => paste.plan().lines.find(({ row }) => row.number === number),
    /** Mends a row, and the cells like its own. `edits` has the new texts by column. */
    mend(number, edits) {
      const plan = paste.plan();
      const line = plan.lines.find(({ row }) => row.number === number);
      const byColumn = new Map(Object.entries(edits).map(([column, cell]) => [Number(column), cell]));
      return paste.change((each) => withCells(each, editsForLikeCells(plan, line, byColumn)));
    },
    /** The result as the preview lists it. */
    result: () =>
      resultItems(paste.plan()).map((item) => {
        if (typeof item === 'string') return item;
        const { title, lines, figure } = item.describe();
        return [title, ...lines, figure].filter(Boolean).join(' | ');
      }),
    async save() {
      expect(paste.asks()).toEqual([]);
      expect((await register.run(savePaste(paste.plan()))).refusal).toBeUndefined();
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
