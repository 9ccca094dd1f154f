// Who the parties of pasted transactions are.
import { comparable, registrationKey, type ShareholderDetails } from '@/services/rules';

import { holderById, holderWithNumber, namesakesOf } from '../holders/directory';
import type { Holders } from '../state';
import { NEW_HOLDER, type HolderRef, type PastedParty } from './draft';
import type { Former } from './former';

/** Each party of a list once, however its rows space or capitalize it. */
export class Parties {
  private readonly byKey = new Map<string, PastedParty>();
  private readonly byText = new Map<string, PastedParty>();

  constructor(
    private readonly stored: Holders,
    private readonly former: Former,
  ) {}

  named(name: string, number?: string): PastedParty {
    const text = number ? `${name}\n${number}` : name;
    let party = this.byText.get(text);
    if (party) return party;
    const key = `${comparable(name)}\n${registrationKey(number ?? '')}`;
    party = this.byKey.get(key) ?? {
      key,
      name,
      number,
      namesakes: namesakesOf(this.stored, name),
      isMatched: false,
    };
    this.byKey.set(key, party);
    this.byText.set(text, party);
    return party;
  }

  /** Says who each party is, where that is certain or chosen, and gives the holders who would be new. */
  resolve(choices: ReadonlyMap<string, string>): { parties: PastedParty[]; holders: ShareholderDetails[] } {
    const { stored, former } = this;
    const parties = [...this.byKey.values()];
    const holders: ShareholderDetails[] = [];
    // The list's own numbered parties, by their number and by their name.
    const numbered = new Map<string, PastedParty[]>();
    const numberedAs = (text: string): PastedParty[] => numbered.get(comparable(text)) ?? [];
    for (const party of parties) {
      if (!party.number) continue;
      for (const text of new Set([party.number, party.name].map(comparable))) {
        numbered.set(text, [...(numbered.get(text) ?? []), party]);
      }
    }

    function asNew({ name, number = '' }: PastedParty): HolderRef {
      const isTaken = holderWithNumber(stored, number) || (number && numberedAs(number).length > 1);
      return holders.push({ name, registrationNumber: isTaken ? '' : number }) - 1;
    }

    function settle(
      party: PastedParty,
      certain: HolderRef | undefined,
      likely: () => HolderRef | undefined,
    ): void {
      const choice = choices.get(party.key);
      party.isMatched = certain !== undefined && choice === undefined;
      party.ref =
        choice === NEW_HOLDER ? asNew(party) : (holderById(stored, choice)?.id ?? certain ?? likely());
    }

    for (const party of parties) {
      const { name, number, namesakes } = party;
      if (!number) continue;
      const owner = holderWithNumber(stored, number);
      const fits = owner && (name === number || former.isKnownAs(owner, name));
      settle(party, fits ? owner.id : undefined, () => {
        if (owner || numberedAs(number).length > 1) return undefined;
        const once = former
          .numbered(number)
          .find((holder) => name === number || former.isKnownAs(holder, name));
        if (once) return once.id;
        if (namesakes.length === 0) return asNew(party);
        return namesakes.length === 1 && numberedAs(name).length === 1 ? namesakes[0].id : undefined;
      });
    }
    for (const party of parties) {
      const { name, number, namesakes } = party;
      if (number) continue;
      const others = numberedAs(name);
      const known =
        holderWithNumber(stored, name) ??
        (namesakes.length === 1 && others.length < 2 ? namesakes[0] : undefined);
      const sameAs = namesakes.length === 0 && others.length === 1 ? others[0].ref : undefined;
      settle(party, known?.id ?? sameAs, () => {
        if (namesakes.length + others.length > 0) return undefined;
        const once = [...new Set([...former.numbered(name), ...former.named(name)])];
        return once.length > 1 ? undefined : (once[0]?.id ?? asNew(party));
      });
    }
    return { parties, holders };
  }
}
