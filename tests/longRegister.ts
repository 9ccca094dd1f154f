import { company, distributionOf, issue, times, transfer } from './samples';

const NAMES = times(400, (index) => `Member ${String(index).padStart(3, '0')}`);
const dayOf = (index) => new Date(Date.UTC(2020, 0, 1 + index)).toISOString().slice(0, 10);
const linesOf = (names) => names.map((name) => [name, 10, 100]);

/**
 * A register in which every list takes several parts, and the last dividend takes several alone.
 * The stored fixtures hold exactly this, so it must not change.
 */
export const LONG_REGISTER = company({
  holders: NAMES,
  entries: [
    ...NAMES.map((name, index) => issue(dayOf(index), name, 10)),
    ...NAMES.map((name, index) => transfer(dayOf(400 + index), name, NAMES[(index + 1) % 400], 10)),
  ],
  distributions: [
    distributionOf('d0', '2022-06-30', linesOf(NAMES), { createdAt: '2022-07-01T00:00:00.000Z' }),
    distributionOf('d1', '2023-06-30', linesOf(NAMES), { createdAt: '2023-07-01T00:00:00.000Z' }),
    distributionOf('d2', '2024-06-30', linesOf(NAMES), { createdAt: '2024-07-01T00:00:00.000Z' }),
  ].map(({ basis: _addedLater, ...distribution }, index) =>
    index < 2
      ? distribution
      : {
          ...distribution,
          lines: distribution.lines.map((line) => ({
            ...line,
            nameAtTime: line.nameAtTime + '𠮷'.repeat(120),
          })),
        },
  ),
});

export const LONG_LOG = times(300, (index) => ({
  id: `c${index}`,
  at: `${dayOf(900 + index)}T12:00:00.000Z`,
  kind: 'entry-deleted',
  before: { ...LONG_REGISTER.transactions[index], id: `gone${index}` },
}));
