export type Shareholder = Readonly<{
  id: string;
  name: string;
  email?: string;
  registrationNumber: string;
  address?: string;
  formerNames?: readonly string[];
  /** From a renumbering or a merge. */
  formerNumbers?: readonly string[];
  notes?: string;
  archived: boolean;
  /** The duplicates merged into this holder. Those payout lines count as theirs. */
  mergedIds?: readonly string[];
  /** Stands for the unknown sellers of an opening treasury holding, and is counted nowhere as a holder. */
  isStandIn?: true;
  batchId?: string;
  createdAt: string;
  updatedAt: string;
}>;

/** All that the log keeps of a holder who was deleted. */
export type HolderIdentity = Pick<Shareholder, 'id' | 'name' | 'registrationNumber'>;

export type LoggedHolder = HolderIdentity & Partial<Shareholder>;
