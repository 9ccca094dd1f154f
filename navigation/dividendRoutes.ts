import type { Declaration } from '@/services/register';
import type { Derivation, PayoutLine } from '@/services/rules';

export type DividendRoutes = {
  NewDistribution: undefined;
  PreviewedPayout: { line: PayoutLine; terms: Declaration; derivation: Derivation };
  DistributionForm: { id: string };
  /** `shareholderId` is as the line has it, which may be from before a merge. */
  Payout: { distributionId: string; shareholderId: string };
  /** Without a holder, all differences. `returned`: the amount, in minor units, of a payment that came back. */
  Settle: { distributionId: string; shareholderId?: string; returned?: number };
  Owed: undefined;
};
