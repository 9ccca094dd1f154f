import type { SettlementKind } from '@/services/rules';

export type DividendRoutes = {
  NewDistribution: undefined;
  DistributionForm: { id: string };
  DeclareAgain: { id: string };
  /** `among`: the holders that the list showed, in its order, for going on to the next. */
  Payout: { distributionId: string; shareholderId: string; among?: readonly string[] };
  /** With `all`, for all that is open to these holders. Otherwise for one holder. */
  Settle: { distributionId: string; holderIds: readonly string[]; all?: SettlementKind };
};
