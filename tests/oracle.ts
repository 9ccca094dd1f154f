// The rules as the specification words them, with no thought for speed and no code shared with the app.

/** Replays entries in the order given. */
export function slowReplay(entries, authorized) {
  const total = (list) => list.reduce((sum, entry) => sum + BigInt(entry.quantity), 0n);
  const balanceIn = (list, id) =>
    total(list.filter((entry) => entry.toShareholderId === id)) -
    total(list.filter((entry) => entry.fromShareholderId === id));
  const totalOf = (list, type) => total(list.filter((entry) => entry.type === type));

  const failing = entries.find((entry, index) => {
    if (!Number.isInteger(entry.quantity) || entry.quantity < 1) return true;
    if (entry.fromShareholderId === entry.toShareholderId) return true;
    const soFar = entries.slice(0, index + 1);
    if (entry.type === 'issue') return totalOf(soFar, 'issue') > authorized;
    return balanceIn(soFar, entry.fromShareholderId) < 0;
  });
  if (failing) return { failing };
  return {
    balance: (id) => Number(balanceIn(entries, id)),
    issued: Number(totalOf(entries, 'issue')),
    treasury: Number(totalOf(entries, 'buyback')),
  };
}

/** Holders are numbered RN-0, RN-1 and so on, so the last tie goes to the lowest index. */
export function slowSplit(pool, shares) {
  const outstanding = shares.reduce((sum, count) => sum + BigInt(count), 0n);
  const lines = shares.map((count, index) => {
    const product = BigInt(pool) * BigInt(count);
    return { index, count, amount: product / outstanding, remainder: product % outstanding };
  });
  const leftover = BigInt(pool) - lines.reduce((sum, line) => sum + line.amount, 0n);
  [...lines]
    .sort((a, b) => Number(b.remainder - a.remainder) || b.count - a.count || a.index - b.index)
    .slice(0, Number(leftover))
    .forEach((line) => line.amount++);
  return lines.map((line) => Number(line.amount));
}
