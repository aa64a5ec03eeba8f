declare module 'audio-type' {
  /** The format that a file's first bytes show. Reads the view's whole buffer. */
  export default function audioType(head: Uint8Array): string | undefined;
}
