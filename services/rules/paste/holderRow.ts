import type { Reading } from '../input/reading';
import { readEmail, readNotes, readOptional } from '../input/textFields';
import { LIMITS } from '../limits';
import { Cells } from './cells';
import { priceIn, quantityIn } from './figures';
import type { RowValues } from './paste';
import { isBlank } from './sheet';

export const NO_NAME = 'The row has no name';
const PLAIN_NOTES = /^(notes?|comments?|remarks?|memo|)$/i;

const readAddress = (text: string): Reading<string | undefined> =>
  readOptional(text, 'Address', LIMITS.addressLength);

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
  const email = cells.optional('email', readEmail);
  const address = cells.optional('address', readAddress);
  const to = treasury && answer !== 'no' ? undefined : party;
  const kept = cells.optional('notes', readNotes, notes.join('\n'));
  const price = priceIn(cells, date, quantity);
  return { to, treasury, quantity, date, price, email, address, notes: kept };
}
