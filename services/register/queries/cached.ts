/** Computes once for each source, and keeps the result as long as the source lives. Sources never change. */
export function cachedBy<Source extends object, Result>(
  compute: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    let result = results.get(source);
    if (result === undefined) results.set(source, (result = compute(source)));
    return result;
  };
}

export function cachedByPair<First extends object, Second extends object, Result>(
  compute: (first: First, second: Second) => Result,
): (first: First, second: Second) => Result {
  const resultsFor = cachedBy((first: First) => cachedBy((second: Second) => compute(first, second)));
  return (first, second) => resultsFor(first)(second);
}

/** As `cachedBy`, with one result for each key of a source. */
export function cachedByKey<Source extends object, Key extends string, Result>(
  compute: (source: Source, key: Key) => Result,
): (source: Source, key: Key) => Result {
  const resultsFor = cachedBy((_source: Source) => new Map<Key, Result>());
  return (source, key) => {
    const results = resultsFor(source);
    if (!results.has(key)) results.set(key, compute(source, key));
    return results.get(key)!;
  };
}
