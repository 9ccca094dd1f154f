import { createContext, useContext } from 'react';

export type Question = {
  title: string;
  text: string;
  /** A consequence to weigh before answering. */
  notice?: string;
  /** Offers a field for the reason that the corrections log keeps. */
  takesReason?: boolean;
  /** What that field starts with. */
  reason?: string;
  yes: string;
  no?: string;
  dangerous?: boolean;
};
/** The question before a logged change that takes something away. */
export function askTo(verb: string, what: string, words: Pick<Question, 'text' | 'notice'>): Question {
  return { title: `${verb} ${what}?`, ...words, takesReason: true, yes: verb, dangerous: true };
}

export type Consent = { reason?: string };
/** Gives nothing where the answer is no. */
export type Confirm = (question: Question) => Promise<Consent | undefined>;

export const ConfirmContext = createContext<Confirm>(async () => undefined);

export const useConfirm = (): Confirm => useContext(ConfirmContext);
