import { StorageError } from './repository';

/** SHA-256 of the text's UTF-8, in hex. */
export type Sha256 = (text: string) => Promise<string>;

/** The records themselves, or for each run of records the digests of the parts that its JSON is cut into. */
export type Content = { records: unknown[] } | { runs: string[][] };

const FORMAT = 1;
// Every format keeps this envelope, so that any release can tell a newer document from a damaged one.
const ENVELOPE = /^\{"format":(\d+),"digest":"(\w+)","content":(.*)\}\s*$/s;
// iOS keeps values of up to 1,024 characters in a shared manifest, where a failed write lingers, and it
// deletes a longer value before it stores a short one. A padded document always has a file of its own.
const LEAST_LENGTH = 1025;
const MOST_LENGTH = 1_000_000;

export const digestOf = async (text: string, sha256: Sha256): Promise<string> =>
  (await sha256(text)).slice(0, 24);

/** `content` is the JSON of a `Content`. The digest also covers the format and the collection's name. */
export async function sealDocument(
  collection: string,
  content: string,
  sha256: Sha256,
  format = FORMAT,
): Promise<string> {
  const digest = await digestOf(`${format} ${collection} ${content}`, sha256);
  const text = `{"format":${format},"digest":"${digest}","content":${content}}`.padEnd(LEAST_LENGTH);
  if (text.length > MOST_LENGTH)
    throw new RangeError(`${collection} has more parts than a document can list`);
  return text;
}

/** The first intact copy. Throws if there is none, or if a newer release wrote one. */
export async function unsealDocument(
  collection: string,
  copies: readonly string[],
  sha256: Sha256,
): Promise<{ text: string; content: Content }> {
  let first: { text: string; content: string } | undefined;
  for (const copy of new Set(copies)) {
    const [, format, , content] = ENVELOPE.exec(copy) ?? [];
    if (!content || copy.length > MOST_LENGTH) continue;
    const text = await sealDocument(collection, content, sha256, Number(format));
    if (text.trimEnd() !== copy.trimEnd()) continue;
    if (Number(format) > FORMAT) throw new StorageError('newer-format');
    first ??= { text, content };
  }
  if (first) return { text: first.text, content: JSON.parse(first.content) };

  const claimsNewer = copies.some((copy) => Number(/"format":\s*(\d+)/.exec(copy)?.[1]) > FORMAT);
  throw new StorageError(claimsNewer ? 'newer-format' : 'unreadable');
}
