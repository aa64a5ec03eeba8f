import { Directory, File, Paths } from 'expo-file-system';
import type { RecordingFiles } from './types';

const FOLDER = 'recordings';

const fileNamed = (name: string): File => new File(Paths.document, FOLDER, name);

export const recordingFiles: RecordingFiles = {
  async write(name, bytes) {
    const file = fileNamed(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async read(name) {
    const file = fileNamed(name);
    return file.exists ? file.bytes() : null;
  },
  async remove(name) {
    const target = name.endsWith('/') ? new Directory(Paths.document, FOLDER, name) : fileNamed(name);
    if (target.exists) target.delete();
  },
};
