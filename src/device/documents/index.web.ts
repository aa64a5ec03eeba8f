import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from './types';

/** The browser reads the address only once the learner has chosen where to save. */
const DOWNLOAD_GRACE_MS = 5 * 60_000;

export const documents: Documents = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    if (!file) return null;
    return {
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
  create(name, mimeType) {
    // Blobs live outside the page's heap, and the browser moves large ones to disk.
    const parts: Blob[] = [];
    return {
      append: (text) => void parts.push(new Blob([text])),
      async deliver() {
        const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
      },
    };
  },
};
