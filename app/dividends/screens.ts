import { DeclareAgainScreen } from './DeclareAgainScreen';
import { DistributionFormScreen } from './DistributionFormScreen';
import { NewDistributionScreen } from './NewDistributionScreen';
import { PayoutScreen } from './PayoutScreen';
import { SettleScreen } from './SettleScreen';

export const DIVIDEND_SCREENS = [
  ['NewDistribution', NewDistributionScreen],
  ['DistributionForm', DistributionFormScreen],
  ['DeclareAgain', DeclareAgainScreen],
  ['Payout', PayoutScreen],
  ['Settle', SettleScreen],
] as const;
