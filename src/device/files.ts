export interface FileType {
  mimeType: string;
  /** The Uniform Type Identifier, by which iOS chooses the apps in the share sheet. */
  uti: string;
}

/** A file that the user picked, or opened from another app. */
export interface IncomingFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, if any. The original is never touched. */
  dispose(): void;
}

/** A temporary file on its way to the share sheet. */
export interface OutgoingFile {
  /** Appends `text` as UTF-8. */
  append(text: string): void;
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  share(): Promise<void>;
}

export interface Files {
  /** Resolves to an empty list if the user cancels. */
  pickFiles(): Promise<IncomingFile[]>;
  openFile(uri: string): IncomingFile;
  /** Reports each file that another app hands over, including the one that launched the app. */
  subscribeToOpenedFiles(listener: (uri: string) => void): () => void;
  createFile(name: string, type: FileType): OutgoingFile;
  deleteOutgoingFiles(): void;
}
