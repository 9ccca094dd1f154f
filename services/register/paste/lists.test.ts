// lists.json is model-labelled. An answer is a question's words, the choice, and which of its cases are meant.
import { registerToPasteInto } from '@/tests/pasting';

import lists from './lists.json';

test.each(lists)('$name', async ({ company, pastes, holdings, treasury = 0 }) => {
  const into = await registerToPasteInto({ capital: { companyName: company } });
  for (const { kind, text, answers } of pastes) {
    const paste = into[kind](text);
    for (const answer of answers) {
      expect(paste.plan().canSave).toBe(false);
      paste.answer(...answer);
    }
    await paste.save();
  }
  expect(into.capTable()).toEqual(holdings.slice().sort());
  expect(into.register.current().position.treasury).toBe(treasury);
});
