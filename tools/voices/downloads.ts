import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import ky, { HTTPError } from 'ky';

import { describeError } from '../describe-error';
import { sha256Of } from './checksum';

const MAX_FILE_BYTES = 20 * 2 ** 20;
const TIME_LIMIT_MS = 120_000;
/** After this many in a row the network is taken to be down. */
const MAX_FAILURES = 5;

export interface DownloadPlaces {
  server: string;
  /** Files are kept here, so that an interrupted run resumes. */
  cache: string;
  /** The SHA-256 of each file when it was first accepted, by its path on the server. */
  checksums: string;
}

async function bodyOf(response: Response): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_FILE_BYTES) throw new Error('the file is too large to be one recording');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export class Downloads {
  private readonly checksums: Record<string, string>;
  private failuresInARow = 0;

  constructor(private readonly places: DownloadPlaces) {
    this.checksums = existsSync(places.checksums) ? JSON.parse(readFileSync(places.checksums, 'utf8')) : {};
    mkdirSync(places.cache, { recursive: true });
  }

  /** Gives `check` a local copy of the file, whose checksum is recorded unless `check` rejects it. */
  async withFile<Checked>(path: string, check: (file: string) => Promise<Checked>): Promise<Checked> {
    const file = join(this.places.cache, sha256Of(path));
    const recorded: string | undefined = this.checksums[path];
    if (existsSync(file) && sha256Of(readFileSync(file)) === recorded) return check(file);

    const bytes = await this.download(path);
    if (recorded && sha256Of(bytes) !== recorded)
      throw new Error('it has changed since its checksum was recorded');
    writeFileSync(file, bytes);
    const checked = await check(file);
    this.record(path, sha256Of(bytes));
    return checked;
  }

  private async download(path: string): Promise<Uint8Array> {
    if (this.failuresInARow >= MAX_FAILURES)
      throw new Error('the server stopped answering, so it was not tried');
    try {
      const url = `${this.places.server.replace(/\/$/, '')}/${path}`;
      const bytes = await bodyOf(
        await ky(url, { signal: AbortSignal.timeout(TIME_LIMIT_MS), timeout: 30_000 }),
      );
      this.failuresInARow = 0;
      return bytes;
    } catch (error) {
      if (error instanceof HTTPError) throw new Error(`the server answered ${error.response.status}`);
      this.failuresInARow += 1;
      throw new Error(`its download failed: ${describeError((error as Error).cause ?? error)}`);
    }
  }

  private record(path: string, sha256: string): void {
    this.checksums[path] = sha256;
    mkdirSync(dirname(this.places.checksums), { recursive: true });
    writeFileSync(this.places.checksums, `${JSON.stringify(this.checksums, null, 2)}\n`);
  }
}
