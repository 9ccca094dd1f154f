import { AccountItemScreen } from './AccountItemScreen';
import { DeclareAgainScreen } from './DeclareAgainScreen';
import { DistributionFormScreen } from './DistributionFormScreen';
import { NewDistributionScreen } from './NewDistributionScreen';
import { PayoutScreen } from './PayoutScreen';
import { PreviewedPayoutScreen } from './PreviewedPayoutScreen';
import { SettleAllScreen } from './SettleAllScreen';

export const DIVIDEND_SCREENS = [
  ['NewDistribution', NewDistributionScreen],
  ['PreviewedPayout', PreviewedPayoutScreen],
  ['DistributionForm', DistributionFormScreen],
  ['DeclareAgain', DeclareAgainScreen],
  ['Payout', PayoutScreen],
  ['AccountItem', AccountItemScreen],
  ['SettleAll', SettleAllScreen],
] as const;
