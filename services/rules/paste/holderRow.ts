import { shareholderReaders } from '../holders/fields';
import { Cells } from './cells';
import { priceIn, quantityIn } from './figures';
import type { RowValues } from './paste';
import { isBlank } from './sheet';

export const NO_NAME = 'The row has no name';
const PLAIN_NOTES = /^(notes?|comments?|remarks?|memo|)$/i;

export function readHolderRow(cells: Cells): RowValues {
  const { source, columns, placesOf, mayBeCompany } = cells.layout;
  const { name, note } = cells.holderName();
  const party = cells.party('name', 'registrationNumber', name);
  if (!party) cells.problems.push({ cause: NO_NAME });
  const answer = party && source.treasury[party.key];
  const treasury = answer || mayBeCompany(name) ? party : undefined;
  const quantity = quantityIn(cells);
  if (quantity < 0) cells.refuse('shares', 'A holding cannot be below 0');
  const date = cells.date();

  const notes = note ? [note] : [];
  placesOf.notes?.forEach((place) => {
    const [{ heading }, cell] = [columns[place], cells.cells[place]];
    if (!isBlank(cell))
      notes.push(PLAIN_NOTES.test(heading) ? cell : `${heading.replace(/:$/, '')}: ${cell}`);
  });
  const detail = (meaning: 'email' | 'address' | 'notes', text = cells.text(meaning)): string | undefined =>
    text ? cells.take(meaning, shareholderReaders[meaning](text, {} as never)) : undefined;
  const [email, address] = [detail('email'), detail('address')];
  const to = treasury && answer !== 'no' ? undefined : party;
  const price = priceIn(cells, date, quantity);
  return { to, treasury, quantity, date, price, email, address, notes: detail('notes', notes.join('\n')) };
}
