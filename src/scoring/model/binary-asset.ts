import { decode, encode } from '@msgpack/msgpack';
import { err, ok, Result } from 'neverthrow';
import { z } from 'zod';

/** The model and the references are MessagePack documents, with their numbers held as little-endian bytes. */

export const float32Bytes = z
  .instanceof(Uint8Array)
  .refine((bytes) => bytes.length % 4 === 0)
  // Copied, because a Float32Array must begin on a multiple of four bytes.
  .transform((bytes) => new Float32Array(new Uint8Array(bytes).buffer));

export const int8Bytes = z
  .instanceof(Uint8Array)
  .transform((bytes) => new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length));

export const writeAsset = (document: object): Uint8Array => encode(document, { forceFloat32: true });

export function readAsset<Schema extends z.ZodType>(
  bytes: Uint8Array,
  schema: Schema,
  name: string,
): Result<z.output<Schema>, string> {
  const document = Result.fromThrowable(decode<undefined>)(bytes, {
    maxArrayLength: bytes.length,
    maxMapLength: bytes.length,
  });
  if (document.isErr()) return err(`the ${name} file is damaged`);
  const parsed = schema.safeParse(document.value);
  return parsed.success ? ok(parsed.data) : err(`the ${name} file is damaged or of another version`);
}
