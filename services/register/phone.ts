import { compareText, registrationSortKey, type Compare, type Shareholder } from '@/services/rules';

/** What the register needs from the phone. `today` is YYYY-MM-DD in its current zone. */
export type Phone = { now(): Date; today(): string; newId(): string; compareNames: Compare<string> };

export function inNameOrder({ compareNames }: Phone): Compare<Shareholder> {
  return (a, b) =>
    compareNames(a.name, b.name) ||
    compareText(registrationSortKey(a.registrationNumber), registrationSortKey(b.registrationNumber));
}
