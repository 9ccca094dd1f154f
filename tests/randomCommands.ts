// Seeded runs of every kind of command, for properties of the whole service.
import * as fc from 'fast-check';

import * as service from '@/services/register';

import { company, issue } from './samples';

const NAMES = ['A', 'B', 'C', 'D'];
const DATES = ['2024-01-01', '2024-01-02', '2024-01-03'];

export const STARTING_COMPANY = company({
  holders: NAMES,
  entries: NAMES.slice(0, 3).map((name) => issue(DATES[0], name, 6)),
});

const oneOf = (list, pick) => list[pick % list.length];

const detailsFrom = ({ shareholders }, { pick, other, date, quantity, type }) => ({
  type,
  date,
  quantity,
  fromShareholderId: oneOf(shareholders, pick)?.id,
  toShareholderId: oneOf(shareholders, other)?.id,
});

const MAKERS = {
  add: (state, step) => service.addEntry(detailsFrom(state, step)),
  edit: (state, step, entry) => service.editEntry(entry.id, detailsFrom(state, step)),
  resize: (_state, { quantity }, entry) => service.editEntry(entry.id, { ...entry, quantity }),
  redate: (_state, { date }, entry) => service.editEntry(entry.id, { ...entry, date }),
  move: (_state, { other }, entry) => service.moveEntry(entry.id, other % 2 ? 'earlier' : 'later'),
  remove: (_state, _step, entry) => service.deleteEntry(entry.id),
  putBack: ({ corrections }, { pick }) => service.putBack(oneOf(corrections, pick) ?? {}),
  pay: (state, { date, pick }) =>
    service.confirmDistribution(
      service.previewDistribution(state, { recordDate: date, poolMinor: 1 + (pick % 997) }),
    ),
  rename: (_state, { other }, _entry, holder) =>
    service.saveShareholder({ name: `N${other % 9}`, registrationNumber: `${other}` }, holder.id),
  merge: ({ shareholders }, { other }, _entry, holder) =>
    service.mergeHolders(holder.id, oneOf(shareholders, other).id),
  paste: (state, step) =>
    service.asBatch({ kind: 'opening-balances' }, (batchId) =>
      service.andThen(
        service.addHolders([{ name: 'P', registrationNumber: `P${step.pick}` }], batchId),
        (added) =>
          service.addEntries(
            [{ ...detailsFrom(state, step), type: 'issue', toShareholderId: added.recordId }],
            batchId,
          ),
      ),
    ),
  unpaste: (_state, _step, entry) => service.removeBatch(entry.batchId ?? 'none'),
};

export const steps = fc.array(
  fc.record({
    kind: fc.constantFrom('add', 'add', 'pay', ...Object.keys(MAKERS)),
    type: fc.constantFrom('issue', 'transfer', 'transfer', 'buyback'),
    date: fc.constantFrom(...DATES),
    quantity: fc.integer({ min: 1, max: 4 }),
    pick: fc.nat(9999),
    other: fc.nat(9999),
  }),
  { minLength: 20, maxLength: 50 },
);

export function commandFor(state, step) {
  const entry = oneOf(state.transactions, step.pick) ?? { id: 'none' };
  return MAKERS[step.kind](state, step, entry, oneOf(state.shareholders, step.pick));
}
