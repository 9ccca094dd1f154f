import type { PastedParty } from './draft';
import type { PastePlan } from './plan';

/** The title of a section, a party, or the place of a line. */
export type PreviewItem = string | PastedParty | number;

/** What needs the user comes first. */
export function previewItems({ rows, parties, lines, paste }: PastePlan): PreviewItem[] {
  const sections: [string, readonly PreviewItem[]][] = [
    ['Rows to mend', rows.problem],
    ['Names to choose for', parties.filter(({ ref }) => ref === undefined)],
    [
      'New names, and names pointed at a holder',
      parties.filter(({ ref, isMatched }) => ref !== undefined && !isMatched),
    ],
    ['Left out', rows['left-out']],
    [
      'Passed over',
      rows['passed-over'].filter((index) => lines[index].row.number !== paste.list.layout.heading?.number),
    ],
    ['To be added', rows.added],
    ['In the register already', rows.already],
  ];
  return sections.flatMap(([title, items]) => (items.length > 0 ? [title, ...items] : []));
}
