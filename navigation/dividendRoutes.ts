import type { SettlementKind } from '@/services/rules';

export type DividendRoutes = {
  NewDistribution: undefined;
  PreviewedPayout: { payee: string; working: readonly string[] };
  DistributionForm: { id: string };
  DeclareAgain: { id: string };
  /** `among`: the holders that the list showed, in its order, for going on to the next. */
  Payout: { distributionId: string; shareholderId: string; among?: readonly string[] };
  AccountItem: { distributionId: string; shareholderId: string };
  /** Without `holderIds`, it is for everyone. */
  SettleAll: { distributionId: string; kind: SettlementKind; holderIds?: readonly string[] };
};
