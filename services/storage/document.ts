import { digestOf, LEAST_LENGTH, type Copy, type Sha256 } from './disk';
import { StorageError } from './repository';

const FORMAT = 4;
// Every format keeps this envelope, so that any release can tell a newer document from a damaged one.
const ENVELOPE = /^\{"format":(\d+),"digest":"(\w+)","content":(.*)\}\s*$/s;
const MOST_LENGTH = 1_000_000;

export type Unsealed<Content> = { text: string; format: number; content: Content };

/** `content` is JSON. The digest also covers the format and the name, so no document can pass for another. */
export async function sealDocument(
  name: string,
  content: string,
  sha256: Sha256,
  format = FORMAT,
): Promise<string> {
  const digest = await digestOf(`${format} ${name} ${content}`, sha256);
  const text = `{"format":${format},"digest":"${digest}","content":${content}}`.padEnd(LEAST_LENGTH);
  if (text.length > MOST_LENGTH) throw new RangeError(`${name} has more parts than a document can list`);
  return text;
}

async function unseal<Content>(
  name: string,
  copy: Copy,
  sha256: Sha256,
): Promise<Unsealed<Content> | undefined> {
  if (typeof copy !== 'string' || copy.length > MOST_LENGTH) return undefined;
  const [, written, , content] = ENVELOPE.exec(copy) ?? [];
  if (!content) return undefined;
  const format = Number(written);
  const text = await sealDocument(name, content, sha256, format);
  if (text.trimEnd() !== copy.trimEnd()) return undefined;
  if (format > FORMAT) throw new StorageError('newer-format');
  return { text, format, content: JSON.parse(content) as Content };
}

const claimsNewerFormat = (copy: Copy): boolean =>
  typeof copy === 'string' && Number(/"format":\s*(\d+)/.exec(copy)?.[1]) > FORMAT;

/** For each copy, what it holds if it is intact. Throws if a newer release wrote one. */
export async function unsealCopies<Content>(
  name: string,
  copies: readonly Copy[],
  sha256: Sha256,
): Promise<(Unsealed<Content> | undefined)[]> {
  const distinct = [...new Set(copies)];
  const unsealed = await Promise.all(distinct.map((copy) => unseal<Content>(name, copy, sha256)));
  if (!unsealed.some(Boolean) && copies.some(claimsNewerFormat)) throw new StorageError('newer-format');
  return copies.map((copy) => unsealed[distinct.indexOf(copy)]);
}
