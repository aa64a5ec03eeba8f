/** A file that the learner chose. */
export interface IncomingDocument {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

interface OutgoingDocument {
  append(text: string): void;
  /** Hands the finished file over: the share sheet on a phone, a download on the web. */
  deliver(): Promise<void>;
}

export interface Documents {
  /** Null when the learner cancels. */
  pick(): Promise<IncomingDocument | null>;
  create(name: string, mimeType: string): OutgoingDocument;
}
