// Jobs that the journeys share. Each starts and ends on the tabs, unless the app refuses it.

export async function setsUpCapital(user, capital, par) {
  await user.types('Authorized capital', capital);
  await user.types('Par value per share', par);
  await user.taps('Save');
}

export async function choosesCurrency(user, search, code) {
  await user.taps(/^Currency: /);
  await user.types('Search by code or name', search);
  await user.tapsRow(code);
}

export async function fillsHolder(user, name, number) {
  await user.types('Name', name);
  await user.types('Registration number', number);
}

export async function opensHolderForm(user) {
  await user.opensTab('Shareholders');
  await user.taps('Add shareholder');
}

export async function addsHolder(user, name, number) {
  await opensHolderForm(user);
  await fillsHolder(user, name, number);
  await user.taps('Save');
}

export async function opensHolder(user, name) {
  await user.opensTab('Shareholders');
  await user.tapsRow(name);
}

export async function picksParty(user, label, name) {
  await user.taps(new RegExp(`^${label}: `));
  await user.tapsRow(name);
}

export async function fillsEntry(user, type, { date, from, to, quantity, price }) {
  await user.taps(type);
  if (date) await user.picksDate('Date', date);
  if (from) await picksParty(user, 'From', from);
  if (to) await picksParty(user, 'To', to);
  if (quantity) await user.types('Quantity', quantity);
  if (price) await user.types('Price per share', price);
}

export async function beginsEntry(user, type, fields = {}) {
  await user.opensTab('Ledger');
  await user.taps('Add transaction');
  await fillsEntry(user, type, fields);
}

export async function records(user, type, fields) {
  await beginsEntry(user, type, fields);
  await user.taps('Save');
}

/** Opens the entry whose row shows these texts. */
export async function opensEntry(user, ...texts) {
  await user.opensTab('Ledger');
  await user.tapsRow(...texts);
}

export async function editsEntry(user, ...texts) {
  await opensEntry(user, ...texts);
  await user.taps('Edit');
}

export async function asksToDeleteEntry(user, ...texts) {
  await opensEntry(user, ...texts);
  await tapsMore(user, 'Delete transaction');
}

export async function deletesEntry(user, ...texts) {
  await asksToDeleteEntry(user, ...texts);
  await user.taps('Delete');
}

export async function previews(user, pool, date) {
  await user.opensTab('Dividends');
  await user.taps('New distribution');
  if (date) await user.picksDate('Record date', date);
  await user.types('Pool amount', pool);
}

export async function distributes(user, pool, date) {
  await previews(user, pool, date);
  await user.sees('Total');
  await user.taps('Confirm');
}

export async function seesRegister(user, facts, rows) {
  await user.opensTab('Register');
  await user.seesFacts(facts);
  await user.seesRows(rows);
}

export async function beginsMerge(user, name) {
  await opensHolder(user, name);
  await tapsMore(user, 'Merge into another');
}

/** An action in the ⋯ menu. */
export async function tapsMore(user, action) {
  await user.taps('More');
  await user.taps(action);
}

/** A small chooser is named by its label and its choice. One that is a row starts with its label. */
const chooserNamed = (label) => new RegExp(`^${label.replace(/[^\w ]/g, '\\$&')}`);

export async function chooses(user, label, option) {
  await user.taps(chooserNamed(label));
  await user.taps(option);
}

export async function choosesDate(user, label, date) {
  await user.taps(chooserNamed(label));
  await user.picksDate('Choose a date', date);
  await user.taps('Done');
}
