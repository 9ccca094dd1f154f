// The one place that interprets what older versions stored. A step leaves a collection as it is if it is current.
import type { Environment } from '../../base/environment';
import type { RegisterState } from '../../base/state';
import { upgradeBatches } from './batches';
import { upgradeCapital } from './capital';
import { upgradeDividends, upgradeLoggedDividends } from './dividends';
import { upgradeGaps } from './gaps';
import { upgradeFormerNumbers, upgradeLog } from './log';

type Step = (state: RegisterState, environment: Environment) => RegisterState;

const STEPS: readonly Step[] = [
  upgradeLog,
  upgradeFormerNumbers,
  upgradeBatches,
  upgradeGaps,
  upgradeCapital,
  upgradeDividends,
  upgradeLoggedDividends,
];

export const upgraded: Step = (stored, environment) =>
  STEPS.reduce((state, step) => step(state, environment), stored);
