type Results<Key, Result> = { get(key: Key): Result | undefined; set(key: Key, result: Result): unknown };

function cachedIn<Key, Result>(results: Results<Key, Result>, compute: (key: Key) => Result): typeof compute {
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(key)));
    return result;
  };
}

/** Computes once for each source, and keeps the result as long as the source lives. Sources never change. */
export const cachedBy = <Source extends object, Result>(
  compute: (source: Source) => Result,
): typeof compute => cachedIn(new WeakMap<Source, Result>(), compute);

/** Computes once for each text, and keeps the results as long as the function lives. */
export const cachedByText = <Result>(compute: (text: string) => Result): ((text: string) => Result) =>
  cachedIn(new Map(), compute);
