import {
  compareText,
  registrationSortKey,
  type CapitalProfile,
  type Compare,
  type Distribution,
  type Ledger,
  type Position,
  type Postings,
  type Shareholder,
} from '@/services/rules';
import type { Collection } from '@/services/storage/repository';

import type { Refusal } from './refusal';

/** The whole register. A change makes a new state, which shares all that did not change. */
export type RegisterState = Readonly<{
  capital?: CapitalProfile;
  /** In name order. */
  shareholders: readonly Shareholder[];
  transactions: Ledger;
  /** Of those same transactions. */
  postings: Postings;
  /** In the order in which they were confirmed. */
  distributions: readonly Distribution[];
  authorized: number;
  /** After the whole ledger. */
  position: Position;
}>;

/** What the register needs from the phone. */
export type Phone = { now(): Date; newId(): string; compareNames: Compare<string> };

export type Change = { ok: true; collection: Collection; state: RegisterState; recordId: string };
export type Refused = { ok: false; refusal: Refusal };

/** Works out the next state, which differs in one collection, or refuses. It stores nothing. */
export type Command = (state: RegisterState, phone: Phone) => Change | Refused;

export const refuse = (refusal: Refusal): Refused => ({ ok: false, refusal });

export const refuseField = (field: string, { message }: { message: string }): Refused =>
  refuse({ rule: 'invalid-field', field, message });

export function byName({ compareNames }: Phone): Compare<Shareholder> {
  return (a, b) =>
    compareNames(a.name, b.name) ||
    compareText(registrationSortKey(a.registrationNumber), registrationSortKey(b.registrationNumber));
}
