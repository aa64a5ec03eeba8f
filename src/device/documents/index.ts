import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from './types';

/** Both folders hold copies, so the last one is dropped when the next is made. */
function discardCached(folder: 'exports' | 'DocumentPicker'): void {
  const directory = new Directory(Paths.cache, folder);
  if (directory.exists) directory.delete();
}

export const documents: Documents = {
  async pick() {
    discardCached('DocumentPicker');
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return {
      size: file.size,
      async read(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    };
  },
  create(name, mimeType) {
    // Not after sharing: on Android the receiving app may still be reading when the sheet closes.
    discardCached('exports');
    const file = new File(Paths.cache, 'exports', name);
    file.create({ intermediates: true });
    return {
      append: (text) => file.write(text, { append: true }),
      deliver: () => shareAsync(file.uri, { mimeType }),
    };
  },
};
