/** Names are relative ("en/….wav"), since a phone moves the app's folder between installs. */
export interface RecordingFiles {
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  read(name: string): Promise<Uint8Array | null>;
  /** A name ending in "/" is a whole folder. What is already gone is no error. */
  remove(name: string): Promise<void>;
}
