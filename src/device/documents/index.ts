import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from './types';

/** Both folders hold copies, so the last one is dropped when the next is made. */
function discardCached(folder: 'exports' | 'DocumentPicker'): void {
  const directory = new Directory(Paths.cache, folder);
  if (directory.exists) directory.delete();
}

function withHandle<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const documents: Documents = {
  async pick() {
    discardCached('DocumentPicker');
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return {
      size: file.size,
      read: async (offset, length) =>
        withHandle(file, FileMode.ReadOnly, (handle) => {
          handle.offset = offset;
          return handle.readBytes(length);
        }),
    };
  },
  create(name, mimeType) {
    // Not after sharing: on Android the receiving app may still be reading when the sheet closes.
    discardCached('exports');
    const file = new File(Paths.cache, 'exports', name);
    file.create({ intermediates: true });
    return {
      // Not File.write with `append`: on iOS that uses a call that crashes the app when the disk is full.
      append: (text) =>
        withHandle(file, FileMode.Append, (handle) => handle.writeBytes(new TextEncoder().encode(text))),
      deliver: () => shareAsync(file.uri, { mimeType }),
    };
  },
};
