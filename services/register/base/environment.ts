import { compareText, registrationSortKey, type Compare, type Shareholder } from '@/services/rules';

/** What the register needs from the device. `today` is YYYY-MM-DD in its current zone. */
export type Environment = { now(): Date; today(): string; newId(): string; compareNames: Compare<string> };

export function inNameOrder({ compareNames }: Environment): Compare<Shareholder> {
  return (a, b) =>
    compareNames(a.name, b.name) ||
    compareText(registrationSortKey(a.registrationNumber), registrationSortKey(b.registrationNumber));
}
