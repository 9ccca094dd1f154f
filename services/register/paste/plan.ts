// All that the three steps show, and that Confirm saves. `planPaste` fills it in.
import type {
  Detail,
  HolderIdentity,
  ListedParty,
  ListRow,
  Paste,
  PastedList,
  Position,
  QuestionKind,
  RowProblem,
  SettingKey,
  Shareholder,
  ShareholderDetails,
  ShareTransaction,
  Unplaced,
} from '@/services/rules';

import type { RegisterState } from '../base/state';
import { describeRefusal } from '../corrections/refusalWording';
import { holderById } from '../holders/directory';
import type { IdentityDoubt } from '../holders/identity';
import { hasLedgerGap } from '../ledger/waiting';

export type Topic = IdentityDoubt | 'same-number' | 'same-name' | 'treasury' | 'openings';

/** One case of one of the four questions. Its answer is kept in the paste, under `kind` and `key`. */
export type Doubt = Readonly<{
  kind: QuestionKind;
  topic: Topic;
  key: string;
  rows: readonly ListRow[];
  party?: ListedParty;
  candidates?: readonly HolderIdentity[];
  answer?: string;
}>;

export type DetailUpdate = Readonly<{ holder: Shareholder; detail: Detail; value: string }>;

/** What a row does to the holdings. */
export type RowMovement = Readonly<{ row: ListRow; from?: string; to?: string; quantity: number }>;

export const STAND_IN = { id: 'stand-in', name: 'Former holders', registrationNumber: 'FORMER' };

export class PastePlan {
  /** Of the ticked rows that have any. */
  readonly problems = new Map<ListRow, readonly RowProblem[]>();
  /** The settings that are needed, beside those that the problems name. */
  readonly settings = new Set<SettingKey>();
  readonly doubts: Doubt[] = [];
  /** Holdings that the list and the register disagree on. The id '' is treasury's. */
  readonly differences: { id: string; listed?: number; held: number }[] = [];
  /** By an id that stands in for the one that they get when they are saved. */
  newHolders = new Map<string, ShareholderDetails & { id: string }>();
  /** Every detail that differs, whether or not the user has ticked it. */
  updates: DetailUpdate[] = [];
  storedRows = new Set<ListRow>();
  movements: RowMovement[] = [];
  /** Each has its row's number for an id. */
  entries: Unplaced[] = [];
  /** The opening balances that a history replaces, and the day up to which they counted. */
  replaced?: { entries: ShareTransaction[]; until: string };
  /** After the paste. It is there once every ticked row is read, all is answered and the ledger is valid. */
  position?: Position;
  /** What no one row is to blame for. */
  fault?: string;

  constructor(
    readonly state: RegisterState,
    readonly list: PastedList,
    readonly paste: Paste,
    readonly marks = list.options.marks,
  ) {}

  ask(doubt: Doubt): string | undefined {
    const answer = this.paste[doubt.kind][doubt.key];
    this.doubts.push({ ...doubt, answer });
    return answer;
  }

  refuse(row: ListRow, cause: string): void {
    this.problems.set(row, [...(this.problems.get(row) ?? []), { cause }]);
  }

  holder(id: string): HolderIdentity | undefined {
    return holderById(this.state.shareholders, id) ?? this.newHolders.get(id);
  }

  addEntry({ row, from, to, quantity }: RowMovement, date: string): void {
    const { state, marks } = this;
    const giver = holderById(state.shareholders, from);
    const holder = giver?.archived ? giver : holderById(state.shareholders, to);
    if (holder?.archived && !hasLedgerGap(state))
      return this.refuse(row, describeRefusal({ rule: 'archived-party', holder }, state, marks));
    this.entries.push({
      id: String(row.number),
      type: from ? (to ? 'transfer' : 'buyback') : 'issue',
      date,
      fromShareholderId: from,
      toShareholderId: to,
      quantity,
      pricePerShare: row.price?.amount,
      priceCurrency: row.price?.currency,
      reference: row.reference,
      createdAt: '',
    });
  }
}
