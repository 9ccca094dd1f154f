import { DistributionFormScreen } from './DistributionFormScreen';
import { NewDistributionScreen } from './NewDistributionScreen';
import { OwedScreen } from './OwedScreen';
import { PayoutScreen } from './PayoutScreen';
import { PreviewedPayoutScreen } from './PreviewedPayoutScreen';
import { SettleScreen } from './SettleScreen';

export const DIVIDEND_SCREENS = [
  ['NewDistribution', NewDistributionScreen],
  ['PreviewedPayout', PreviewedPayoutScreen],
  ['DistributionForm', DistributionFormScreen],
  ['Payout', PayoutScreen],
  ['Settle', SettleScreen],
  ['Owed', OwedScreen],
] as const;
