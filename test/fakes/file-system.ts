import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

// expo-file-system on real files. Like it, this throws on creating what exists, on creating in a missing
// folder, and on deleting or opening what is not there.

const root = fs.mkdtempSync(join(tmpdir(), 'phone-'));
export const Paths = { document: join(root, 'Documents'), cache: join(root, 'Caches') };
export const FileMode = { ReadOnly: 'r', Append: 'wa' };

export class Directory {
  readonly uri: string;
  constructor(...parts: string[]) {
    this.uri = join(...parts);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class File extends Directory {
  get size() {
    return fs.statSync(this.uri).size;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content: Uint8Array) {
    fs.writeFileSync(this.uri, content);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }
  rename(name: string) {
    fs.renameSync(this.uri, join(dirname(this.uri), name));
  }
  open(mode: string) {
    const descriptor = fs.openSync(this.uri, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: mode === FileMode.Append ? this.size : 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes: Uint8Array) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}
