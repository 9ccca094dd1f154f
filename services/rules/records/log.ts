import type { BatchAlteration } from './batches';
import type { CapitalAlteration } from './capital';
import type { DividendAlteration } from './dividends';
import type { HolderIdentity, LoggedHolder } from './holders';
import type { ShareTransaction } from './ledger';
import type { LossAlteration } from './losses';

/** What one item of the log says was changed. */
export type Alteration = Readonly<{
  /** The item that this one puts back. */
  undoes?: string;
  /** Shared by the items of one paste. */
  pasteId?: string;
}> &
  Readonly<
    | { kind: 'entry-edited'; before: ShareTransaction; after: ShareTransaction }
    /** The places count from 1, within the entry's date. */
    | {
        kind: 'entry-moved';
        before: ShareTransaction;
        after: ShareTransaction;
        places: readonly [number, number];
        /** The entry that it changed places with. */
        passedId?: string;
      }
    /** Format 3 gave a `gapId` to an entry that it set aside after a loss. */
    | { kind: 'entry-deleted'; before: ShareTransaction; gapId?: string }
    | { kind: 'entry-restored'; after: ShareTransaction }
    | { kind: 'holder-edited'; before: LoggedHolder; after: LoggedHolder }
    | { kind: 'holder-deleted'; before: HolderIdentity }
    | {
        kind: 'holders-merged';
        duplicate: LoggedHolder;
        /** The holder who stays. */
        before: LoggedHolder;
        after: LoggedHolder;
        movedEntryIds: readonly string[];
        droppedEntries: readonly ShareTransaction[];
      }
    | CapitalAlteration
    | DividendAlteration
    | BatchAlteration
    | LossAlteration
  >;

/** An item of the log. `at` is an ISO datetime. */
export type Correction = Alteration & Readonly<{ id: string; at: string; reason?: string }>;
