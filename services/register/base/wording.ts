// What the wording of every subject shares.
import { formatCount, type Marks } from '@/services/rules';

export const countOf = (count: number, noun: string, marks: Marks): string =>
  `${formatCount(count, marks)} ${noun}${Math.abs(count) === 1 ? '' : 's'}`;

/** Keeps a right-to-left name from pulling the figures beside it out of order. */
export const isolated = (text: string): string =>
  /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufefc]/.test(text) ? `\u2068${text}\u2069` : text;

/** What a question says, and a consequence to weigh before answering it. */
export type Consequence = Readonly<{ text: string; notice?: string }>;

/** How this phone writes figures, and a moment given as an ISO datetime. */
export type Notation = Readonly<{
  marks: Marks;
  moment(at: string): string;
  /** As YYYY-MM-DD. */ day(at: string): string;
}>;
